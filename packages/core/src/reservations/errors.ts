import type { ErrorDefinitions } from '../common/errors';

export const RESERVATION_ERRORS = {
  reservations_not_accepted: { statusCode: 422, message: 'This venue does not take reservations' },
  reservation_in_past: { statusCode: 422, message: 'That time has already passed' },
  reservation_outside_hours: { statusCode: 422, message: 'The venue is closed at that time' },
  reservation_status_conflict: {
    statusCode: 409,
    message: 'This reservation can no longer be changed in that way',
  },
  reservation_not_due: {
    statusCode: 409,
    message: "A no-show can be marked only from the reservation's time",
  },
} satisfies ErrorDefinitions;
