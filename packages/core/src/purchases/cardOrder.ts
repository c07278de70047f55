import { z } from 'zod';
import { idSchema, pageQuerySchema, timestampSchema } from '../common/schemas';

export const PAYMENT_HOLD_MINUTES = 15;

/** The deep link to which the processor's hosted page returns the guest. */
export const PAYMENT_RETURN_URL = 'cocuyo://payment-return';

/** `wallet` is an external wallet on the processor's hosted page. */
export const PAYMENT_METHODS = ['card', 'wallet'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const ORDER_STATUSES = ['pending', 'paid', 'failed', 'refunded'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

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

/** The fields shared by the orders that a card can pay: purchases and top-ups. */
export const cardOrderSchema = z.object({
  id: idSchema,
  status: z.enum(ORDER_STATUSES),
  failureCode: z.enum(ORDER_FAILURE_CODES).nullable(),
  checkoutUrl: z.string().optional().describe('The hosted payment page, while pending'),
  expiresAt: timestampSchema.optional().describe('When the hold is released, while pending'),
  createdAt: timestampSchema,
});
export type CardOrder = z.infer<typeof cardOrderSchema>;

export const orderListQuerySchema = pageQuerySchema.extend({
  status: z.enum(ORDER_STATUSES).optional(),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;
