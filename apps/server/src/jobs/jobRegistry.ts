import { enqueueDueErasuresJob, eraseAccountJob } from '../modules/accountDeletion/eraseAccounts';
import { deleteExpiredSessionsJob } from '../modules/accounts/sessions';
import { refreshLiabilitiesJob } from '../modules/admin/getLiabilities';
import { deleteOldUnpaidBillsJob } from '../modules/bills/deleteOldUnpaidBills';
import { expireCardPaymentsJob } from '../modules/cardPayments/expireCardPayments';
import { pollCardPaymentsJob } from '../modules/cardPayments/pollCardPayments';
import { refundCardPaymentJob } from '../modules/cardPayments/refundCardPayment';
import { settleCardPaymentJob } from '../modules/cardPayments/settleCardPayment';
import { lapseCoverCreditJob } from '../modules/coverCredit/lapseCoverCredit';
import { issueResetCodeJob } from '../modules/credentials/resetPassword';
import { deleteExpiredEmailCodesJob, sendEmailCodeJob } from '../modules/emailCodes/issueEmailCode';
import { notifyTicketHoldersJob } from '../modules/eventChanges/notifyTicketHolders';
import {
  refundCancelledEventJob,
  resumeCancellationsJob,
} from '../modules/eventChanges/refundCancelledEvent';
import { claimWaitingGiftsJob } from '../modules/gifts/claimGiftsAtSignUp';
import { deliverGiftJob } from '../modules/gifts/deliverGift';
import { expireGiftsJob } from '../modules/gifts/expireGifts';
import { deleteOldIdempotencyKeysJob } from '../modules/idempotency/deleteOldIdempotencyKeys';
import { revokeAppleTokenJob } from '../modules/identities/unlinkIdentities';
import { deleteUndeliveredMailJob, sendMailJob } from '../modules/mail/enqueueMail';
import { deleteOldNotificationsJob } from '../modules/notifications/inbox';
import { deleteEndedRateLimitWindowsJob } from '../modules/rateLimits/consumeRateLimit';
import { settleLateVisitsJob, settleRecentVisitsJob } from '../modules/receipts/settleRecentVisits';
import { declineOverdueReservationsJob } from '../modules/reservations/declineOverdueReservations';
import { deleteEndedSearchEntriesJob } from '../modules/search/deleteEndedSearchEntries';
import { createSettlementCheckpointsJob } from '../modules/settlement/checkpoints';
import { deleteOldVoucherScansJob } from '../modules/vouchers/deleteOldVoucherScans';
import type { Job, RecurringJob } from './job';
import {
  deleteFailedJobsJob,
  limitRetryDelaysJob,
  unlockAbandonedJobsJob,
} from './queueMaintenance';

export const QUEUED_JOBS: Job<unknown>[] = [
  claimWaitingGiftsJob,
  deliverGiftJob,
  eraseAccountJob,
  issueResetCodeJob,
  notifyTicketHoldersJob,
  refundCancelledEventJob,
  refundCardPaymentJob,
  revokeAppleTokenJob,
  sendEmailCodeJob,
  sendMailJob,
  settleCardPaymentJob,
];

export const RECURRING_JOBS: RecurringJob[] = [
  createSettlementCheckpointsJob,
  declineOverdueReservationsJob,
  deleteEndedSearchEntriesJob,
  deleteEndedRateLimitWindowsJob,
  deleteExpiredEmailCodesJob,
  deleteExpiredSessionsJob,
  deleteFailedJobsJob,
  deleteOldIdempotencyKeysJob,
  deleteOldNotificationsJob,
  deleteOldUnpaidBillsJob,
  deleteOldVoucherScansJob,
  deleteUndeliveredMailJob,
  enqueueDueErasuresJob,
  expireCardPaymentsJob,
  expireGiftsJob,
  lapseCoverCreditJob,
  limitRetryDelaysJob,
  pollCardPaymentsJob,
  refreshLiabilitiesJob,
  resumeCancellationsJob,
  settleLateVisitsJob,
  settleRecentVisitsJob,
  unlockAbandonedJobsJob,
];
