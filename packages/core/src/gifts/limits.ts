export const GIFT_LIFETIME_DAYS = 7;
