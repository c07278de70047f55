import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../common/schemas';
import {
  MAX_RETURN_DEADLINE_HOURS,
  MAX_TICKET_CAPACITY,
  MAX_TICKET_PRICE_COP,
  MIN_RETURN_DEADLINE_HOURS,
  MIN_TICKET_PRICE_COP,
} from './limits';

export const EVENT_STATUSES = ['scheduled', 'cancelled'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const TICKET_TYPE_STATUSES = ['on_sale', 'paused', 'cancelled'] as const;

export const ticketTypeSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: z.string(),
  priceCop: z.int(),
  creditCop: z.int(),
  capacity: z.int(),
  sold: z.int(),
  available: z.int().describe('Capacity that is neither sold nor held by a pending purchase'),
  returnable: z.boolean(),
  returnDeadlineHours: z.int(),
  status: z.enum(TICKET_TYPE_STATUSES),
});
export type TicketType = z.infer<typeof ticketTypeSchema>;

export const venueEventSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  title: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  genre: z.string(),
  status: z.enum(EVENT_STATUSES),
  ticketTypes: z.array(ticketTypeSchema),
});
export type VenueEvent = z.infer<typeof venueEventSchema>;

export const eventTimesSchema = z
  .object({ startsAt: timestampInputSchema, endsAt: timestampInputSchema })
  .refine(({ startsAt, endsAt }) => new Date(endsAt) > new Date(startsAt), {
    path: ['endsAt'],
    message: 'must be later than startsAt',
  });

export const createEventRequestSchema = eventTimesSchema.safeExtend({
  venueId: idSchema,
  title: createTextSchema(120).min(1),
  genre: createTextSchema(60).default(''),
});
export type CreateEventRequest = z.infer<typeof createEventRequestSchema>;

export const createTicketTypeRequestSchema = z
  .object({
    name: createTextSchema(80).min(1),
    priceCop: z
      .int()
      .max(MAX_TICKET_PRICE_COP)
      .refine(
        (priceCop) => priceCop === 0 || priceCop >= MIN_TICKET_PRICE_COP,
        `must be 0 or at least ${MIN_TICKET_PRICE_COP}`,
      ),
    creditCop: z.int().min(0),
    capacity: z.int().min(1).max(MAX_TICKET_CAPACITY),
    returnable: z.boolean(),
    returnDeadlineHours: z.int().min(MIN_RETURN_DEADLINE_HOURS).max(MAX_RETURN_DEADLINE_HOURS),
  })
  .refine(({ priceCop, creditCop }) => creditCop <= priceCop, {
    path: ['creditCop'],
    message: 'must not exceed priceCop',
  });
export type CreateTicketTypeRequest = z.infer<typeof createTicketTypeRequestSchema>;
