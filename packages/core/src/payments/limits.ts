export const MIN_PAYMENT_COP = 1;
export const MAX_PAYMENT_COP = 20_000_000;
export const BILL_LIFETIME_MINUTES = 15;
