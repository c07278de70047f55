export const MAX_VENUE_PHOTO_COUNT = 10;
