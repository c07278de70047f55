import { z } from 'zod';
import { parseNit } from '../accounts/idNumber';
import {
  createParsedTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common/schemas';
import { VENUE_CATEGORIES } from './categories';
import { MAX_VENUE_PHOTO_COUNT } from './limits';

export const VENUE_STATUSES = ['active', 'suspended'] as const;

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');

/** One shift. `day` 0 is Sunday; a `close` at or before `open` falls on the next day. */
const openingHoursSchema = z.object({
  day: z.int().min(0).max(6),
  open: timeOfDaySchema,
  close: timeOfDaySchema,
});
export type OpeningHours = z.infer<typeof openingHoursSchema>;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const taxIdSchema = createParsedTextSchema(
  parseNit,
  'must be a NIT, with a correct check digit if it has one',
);

export const venueSchema = z.object({
  id: idSchema,
  name: z.string(),
  category: z.enum(VENUE_CATEGORIES),
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  neighborhood: z.string(),
  city: z.string(),
  hours: z.array(openingHoursSchema),
  tags: z.array(z.string()),
  description: z.string(),
  arrivalNotes: z.string(),
  photoUrls: z.array(z.string()).describe('Absolute URLs, or paths relative to the API address'),
  acceptsReservations: z.boolean(),
  stampGoal: z.int(),
  stampMinimumCop: z.int(),
  stampRewardCop: z.int(),
});
export type Venue = z.infer<typeof venueSchema>;

/** A venue with the fields that only its manager and the admin see. */
export const managedVenueSchema = venueSchema.extend({
  taxId: z.string(),
  commissionBasisPoints: z.int(),
  status: z.enum(VENUE_STATUSES),
  createdAt: timestampSchema,
});
export type ManagedVenue = z.infer<typeof managedVenueSchema>;

export const createVenueRequestSchema = z.object({
  name: createTextSchema(80).min(1),
  category: z.enum(VENUE_CATEGORIES),
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: createTextSchema(200).min(1),
  neighborhood: createTextSchema(80).default(''),
  city: createTextSchema(80).min(1),
  taxId: taxIdSchema,
  hours: z.array(openingHoursSchema).max(28).default([]),
  tags: z.array(createTextSchema(40).min(1)).max(30).default([]),
  description: createTextSchema(2000).default(''),
  arrivalNotes: createTextSchema(500).default(''),
  photoUrls: z
    .array(createTextSchema(500).pipe(z.url({ protocol: /^https$/ })))
    .max(MAX_VENUE_PHOTO_COUNT)
    .default([]),
  acceptsReservations: z.boolean().default(false),
  stampGoal: z.int().min(1).max(20).default(10),
  stampMinimumCop: z.int().min(0).max(2_000_000).default(20_000),
  stampRewardCop: z.int().min(0).max(2_000_000).default(20_000),
  commissionBasisPoints: z.int().min(0).max(10_000).default(0),
});
export type CreateVenueRequest = z.infer<typeof createVenueRequestSchema>;
