import type { ErrorDefinitions } from '../common/errors';

export const RETURN_ERRORS = {
  ticket_not_active: { statusCode: 409, message: 'This ticket was already used, returned or sent' },
  ticket_not_returnable: { statusCode: 409, message: 'This ticket cannot be returned' },
  return_deadline_passed: { statusCode: 409, message: 'The return deadline has passed' },
  purchaser_max_balance_exceeded: {
    statusCode: 422,
    message: "The refund would take the purchaser's balance above the maximum",
  },
} satisfies ErrorDefinitions;
