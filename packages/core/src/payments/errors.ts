import type { ErrorDefinitions } from '../common/errors';

export const PAYMENT_ERRORS = {
  venue_not_accepting_payments: { statusCode: 409, message: 'This venue is not taking payments' },
  payment_changed: {
    statusCode: 409,
    message: 'Your credit or voucher has changed. Check the amounts and pay again.',
  },
  payment_not_received: {
    statusCode: 409,
    message: 'Your last payment did not go through. Nothing was charged.',
  },
  payment_already_voided: { statusCode: 409, message: 'This payment was already voided' },
  bill_already_paid: { statusCode: 409, message: 'This bill is already paid' },
  bill_expired: { statusCode: 409, message: 'This bill has expired. Ask for a new one.' },
  bill_cancelled: { statusCode: 409, message: 'This bill was cancelled. Ask for a new one.' },
  code_for_other_venue: { statusCode: 409, message: 'This code is for another venue' },
} satisfies ErrorDefinitions;
