export const MIN_TOP_UP_COP = 10_000;
export const MAX_TOP_UP_COP = 2_000_000;
export const MAX_BALANCE_COP = 5_000_000;
