import { z } from 'zod';
import { idSchema, pageQuerySchema, timestampSchema } from '../common/schemas';
import { ORDER_FAILURE_CODES, ORDER_STATUSES } from './cardOrder';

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
