import { z } from 'zod';
import { listPeriodSchema, pageQuerySchema } from '../common/schemas';
import {
  createEventRequestSchema,
  createTicketTypeRequestSchema,
  ticketTypeSchema,
  venueEventSchema,
} from '../events/schemas';

const managedTicketTypeSchema = ticketTypeSchema.extend({ admitted: z.int() });
export type ManagedTicketType = z.infer<typeof managedTicketTypeSchema>;

export const managedEventSchema = venueEventSchema.extend({
  ticketTypes: z.array(managedTicketTypeSchema),
  capacity: z.int(),
  sold: z.int(),
  admitted: z.int(),
  salesCop: z.int().describe('The prices paid for the tickets that were not refunded'),
});
export type ManagedEvent = z.infer<typeof managedEventSchema>;

export const managedEventListQuerySchema = pageQuerySchema.extend({
  period: listPeriodSchema.default('upcoming'),
});
export type ManagedEventListQuery = z.infer<typeof managedEventListQuerySchema>;

/** Times change only by rescheduling, which notifies the ticket holders. */
export const updateEventRequestSchema = z.strictObject({
  title: createEventRequestSchema.shape.title,
  genre: createEventRequestSchema.shape.genre.unwrap(),
});
export type UpdateEventRequest = z.infer<typeof updateEventRequestSchema>;

export const updateTicketTypeRequestSchema = createTicketTypeRequestSchema.safeExtend({
  status: ticketTypeSchema.shape.status.exclude(['cancelled']),
});
export type UpdateTicketTypeRequest = z.infer<typeof updateTicketTypeRequestSchema>;
