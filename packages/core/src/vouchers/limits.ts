export const MIN_VOUCHER_PURCHASE_COP = 10_000;
export const MAX_VOUCHER_PURCHASE_COP = 2_000_000;

/** The time that staff have to enter the amount after scanning a voucher's current code. */
export const VOUCHER_SCAN_LIFETIME_MINUTES = 5;
