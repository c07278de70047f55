import type { ErrorDefinitions } from '../common/errors';

export const VOUCHER_ERRORS = {
  voucher_code_expired: {
    statusCode: 409,
    message: 'This code has expired. Scan the current one.',
  },
  voucher_code_used: {
    statusCode: 409,
    message: 'This code was already redeemed. Scan the next one.',
  },
  voucher_code_invalid: { statusCode: 422, message: 'This is not a valid voucher code' },
  voucher_empty: { statusCode: 409, message: 'This voucher has no balance' },
  insufficient_voucher: { statusCode: 422, message: 'The voucher does not cover this amount' },
} satisfies ErrorDefinitions;
