import type { ErrorDefinitions } from '../common/errors';

export const GIFT_ERRORS = {
  gift_not_pending: { statusCode: 409, message: 'This gift is no longer pending' },
  gift_voucher_empty: { statusCode: 409, message: 'This voucher has no balance to give' },
  gift_to_self: { statusCode: 422, message: 'You cannot send a gift to yourself' },
  invalid_claim_code: {
    statusCode: 422,
    message: 'This code does not match a gift for your phone number',
  },
} satisfies ErrorDefinitions;
