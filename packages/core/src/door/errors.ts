import type { ErrorDefinitions } from '../common/errors';

export const DOOR_ERRORS = {
  ticket_not_admitted: { statusCode: 409, message: 'This ticket has no admission to reverse' },
  credit_already_spent: {
    statusCode: 409,
    message: "This admission cannot be reversed: the guest has spent from the ticket's credit",
  },
} satisfies ErrorDefinitions;
