import type { ErrorDefinitions } from '../common/errors';
import { MAX_VENUE_PHOTO_COUNT } from '../venues/limits';
import { MAX_PHOTO_MEGAPIXELS, MIN_PHOTO_SIDE_PIXELS, MIN_RESCHEDULE_NOTICE_HOURS } from './limits';

export const BACK_OFFICE_ERRORS = {
  capacity_below_sold: {
    statusCode: 409,
    message: 'Capacity cannot be lower than the tickets sold or being paid for',
  },
  verified_account_not_found: {
    statusCode: 422,
    message: 'No account has verified this email. Ask them to sign up in the app and verify it.',
  },
  account_has_role: {
    statusCode: 409,
    message: 'This person already has another role in Cocuyo',
  },
  payout_exceeds_owed: { statusCode: 409, message: 'The payout is more than the venue is owed' },
  photo_unreadable: {
    statusCode: 422,
    message: 'The file is damaged, or is not a JPEG, PNG or WebP photo',
  },
  photo_resolution_too_high: {
    statusCode: 422,
    message: `The photo has more than ${MAX_PHOTO_MEGAPIXELS} megapixels`,
  },
  photo_resolution_too_low: {
    statusCode: 422,
    message: `The photo must be at least ${MIN_PHOTO_SIDE_PIXELS} pixels on each side`,
  },
  photo_limit_reached: {
    statusCode: 409,
    message: `A venue can have ${MAX_VENUE_PHOTO_COUNT} photos. Remove one first.`,
  },
  reschedule_too_soon: {
    statusCode: 422,
    message: `Ticket holders need ${MIN_RESCHEDULE_NOTICE_HOURS} hours to return their tickets before the door opens. Choose a later start, or cancel the event.`,
  },
} satisfies ErrorDefinitions;
