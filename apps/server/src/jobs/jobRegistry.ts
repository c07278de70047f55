import { deleteExpiredSessionsJob } from '../modules/accounts/sessions';
import { expireCardPaymentsJob } from '../modules/cardPayments/expireCardPayments';
import { pollCardPaymentsJob } from '../modules/cardPayments/pollCardPayments';
import { refundCardPaymentJob } from '../modules/cardPayments/refundCardPayment';
import { settleCardPaymentJob } from '../modules/cardPayments/settleCardPayment';
import { deleteUndeliveredMailJob, sendMailJob } from '../modules/mail/enqueueMail';
import { deleteEndedRateLimitWindowsJob } from '../modules/rateLimits/consumeRateLimit';
import { declineOverdueReservationsJob } from '../modules/reservations/declineOverdueReservations';
import type { Job, RecurringJob } from './job';

export const QUEUED_JOBS: Job<unknown>[] = [
  sendMailJob,
  refundCardPaymentJob,
  settleCardPaymentJob,
];

export const RECURRING_JOBS: RecurringJob[] = [
  declineOverdueReservationsJob,
  deleteEndedRateLimitWindowsJob,
  deleteExpiredSessionsJob,
  deleteUndeliveredMailJob,
  expireCardPaymentsJob,
  pollCardPaymentsJob,
];
