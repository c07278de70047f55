import { z } from 'zod';
import {
  createIntegerSchema,
  createTextSchema,
  dateInputSchema,
  idSchema,
  listPeriodSchema,
  pageQuerySchema,
  timestampInputSchema,
  timestampSchema,
} from '../common/schemas';
import { venueSchema } from '../venues/schemas';
import {
  MAX_PARTY_SIZE,
  MAX_RESERVATION_NOTE_LENGTH,
  MIN_PARTY_SIZE,
  RESERVATION_STATUSES,
} from './reservationRules';

export const reservationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  venueId: idSchema,
  dateTime: timestampSchema,
  partySize: z.int(),
  note: z.string(),
  status: z.enum(RESERVATION_STATUSES),
  createdAt: timestampSchema,
  venue: venueSchema.pick({ name: true, category: true, address: true }),
});
export type Reservation = z.infer<typeof reservationSchema>;

/** A reservation with the guest's contact details, for the venue's manager. */
export const managedReservationSchema = reservationSchema.extend({
  guest: z.object({ name: z.string(), phone: z.string().nullable() }),
});
export type ManagedReservation = z.infer<typeof managedReservationSchema>;

export const reservationRequestSchema = z.object({
  venueId: idSchema,
  dateTime: timestampInputSchema,
  partySize: createIntegerSchema(MIN_PARTY_SIZE, MAX_PARTY_SIZE),
  note: createTextSchema(MAX_RESERVATION_NOTE_LENGTH).default(''),
});
export type ReservationRequest = z.infer<typeof reservationRequestSchema>;

export const reservationListQuerySchema = pageQuerySchema.extend({
  period: listPeriodSchema.optional(),
});
export type ReservationListQuery = z.infer<typeof reservationListQuerySchema>;

export const managedReservationListQuerySchema = pageQuerySchema.extend({
  venueId: idSchema,
  businessDate: dateInputSchema
    .optional()
    .describe('One night, from 06:00 to 06:00. Without it: the current night and all later ones'),
  status: z.enum(RESERVATION_STATUSES).optional(),
});
export type ManagedReservationListQuery = z.infer<typeof managedReservationListQuerySchema>;
