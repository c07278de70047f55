export const PAYMENT_HOLD_MINUTES = 15;

/** The deep link to which the processor's hosted page returns the guest. */
export const PAYMENT_RETURN_URL = 'cocuyo://payment-return';

/** `wallet` is an external wallet on the processor's hosted page. */
export const PAYMENT_METHODS = ['card', 'wallet'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const ORDER_STATUSES = ['pending', 'paid', 'failed', 'refunded'] as const;

/** `unfulfillable` means that the card was charged but the order cannot be delivered. */
export const ORDER_FAILURE_CODES = [
  'declined',
  'expired',
  'cancelled',
  'replaced',
  'gateway_unavailable',
  'unfulfillable',
] as const;
export type OrderFailureCode = (typeof ORDER_FAILURE_CODES)[number];
