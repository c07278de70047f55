export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 65;
export const MIN_PHOTO_SIDE_PIXELS = 300;
export const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

export const MAX_PERIOD_DAYS = 366;

/** The time that holders get to return their tickets when an event moves to an earlier date. */
export const MIN_RESCHEDULE_NOTICE_HOURS = 24;
