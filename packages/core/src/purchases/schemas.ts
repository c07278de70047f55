import { z } from 'zod';
import { amountCopSchema, createIntegerSchema, idSchema } from '../common/schemas';
import { ticketSchema } from '../tickets/schemas';
import { cardOrderSchema, orderListQuerySchema } from './cardOrderSchemas';
import { MAX_TICKETS_PER_PURCHASE } from './ticketSale';

export const purchaseRequestSchema = z.object({
  ticketTypeId: idSchema,
  quantity: createIntegerSchema(1, MAX_TICKETS_PER_PURCHASE),
  expectedTotalCop: amountCopSchema.describe('The total that the guest saw'),
  paidBalance: amountCopSchema.default(0).describe('COP taken from the balance'),
  paidCoins: amountCopSchema.default(0).describe('Number of coins spent'),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export const purchaseSchema = cardOrderSchema.extend({
  userId: idSchema,
  venueId: idSchema,
  totalCop: z.int(),
  paidBalance: z.int(),
  paidCoins: z.int(),
  paidCard: z.int(),
  coinsEarned: z.int(),
  item: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('tickets'),
      eventId: idSchema,
      ticketTypeId: idSchema,
      quantity: z.int(),
    }),
    z.object({ kind: z.literal('voucher') }),
  ]),
  tickets: z.array(ticketSchema).describe('The issued tickets that the purchaser still owns'),
});
export type Purchase = z.infer<typeof purchaseSchema>;
export type PurchaseKind = Purchase['item']['kind'];

export const purchaseListQuerySchema = orderListQuerySchema.extend({
  kind: z.enum(['tickets', 'voucher']).optional(),
});
export type PurchaseListQuery = z.infer<typeof purchaseListQuerySchema>;
