import { z } from 'zod';
import { idSchema, listPeriodSchema, pageQuerySchema, timestampSchema } from '../common/schemas';
import { venueEventSchema } from '../events/schemas';
import { venueSchema } from '../venues/schemas';
import { TICKET_STATUSES } from './ticketStatus';

/** A ticket with everything that its pass shows offline. */
export const ticketSchema = z.object({
  id: idSchema,
  ticketTypeId: idSchema,
  eventId: idSchema,
  venueId: idSchema,
  ownerId: idSchema,
  purchaseId: idSchema,
  status: z.enum(TICKET_STATUSES),
  qrSecret: z.string().optional().describe('Present only while the ticket is active'),
  usedAt: timestampSchema.nullable(),
  ticketTypeName: z.string(),
  priceCop: z.int(),
  creditCop: z.int(),
  creditRemainingCop: z.int(),
  returnable: z.boolean(),
  returnDeadlineHours: z.int(),
  event: venueEventSchema.pick({ title: true, startsAt: true, endsAt: true, status: true }),
  venue: venueSchema.pick({ name: true, category: true, address: true }),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketListQuerySchema = pageQuerySchema.extend({
  period: listPeriodSchema.optional(),
});
export type TicketListQuery = z.infer<typeof ticketListQuerySchema>;
