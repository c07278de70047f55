import type { ErrorDefinitions } from '../common/errors';

export const EVENT_ERRORS = {
  event_ended: { statusCode: 409, message: 'This event has ended' },
  event_cancelled: { statusCode: 409, message: 'This event was cancelled' },
} satisfies ErrorDefinitions;
