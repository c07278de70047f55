export const MAX_NAME_LENGTH = 100;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

/** A deletion request can be cancelled for this long. */
export const DELETION_GRACE_DAYS = 7;
