import { z } from 'zod';
import { createTextSchema, idSchema, pageQuerySchema } from '../common/schemas';
import { venueEventSchema } from '../events/schemas';
import { VENUE_CATEGORIES } from '../venues/categories';
import { latitudeSchema, longitudeSchema, venueSchema } from '../venues/schemas';
import { EVENT_PERIODS } from './eventPeriods';
import { MAX_SEARCH_TEXT_LENGTH } from './searchText';

function hasBothCoordinatesOrNone({ lat, lng }: { lat?: number; lng?: number }): boolean {
  return (lat === undefined) === (lng === undefined);
}

const COORDINATE_PAIR_ISSUE = { path: ['lat'], message: 'lat and lng must be given together' };

export const venueListQuerySchema = pageQuerySchema
  .extend({
    name: createTextSchema(MAX_SEARCH_TEXT_LENGTH).optional().describe('Any part of the name'),
    category: z.enum(VENUE_CATEGORIES).optional(),
    city: createTextSchema(80).optional(),
    neighborhood: createTextSchema(80).optional(),
    openNow: z.stringbool().optional(),
    acceptsReservations: z.stringbool().optional(),
    period: z.enum(EVENT_PERIODS).optional().describe('Requires an event in this period'),
    nearby: z.stringbool().optional().describe('Within 3 km of lat and lng'),
    lat: z.coerce.number().pipe(latitudeSchema).optional(),
    lng: z.coerce.number().pipe(longitudeSchema).optional(),
  })
  .refine(hasBothCoordinatesOrNone, COORDINATE_PAIR_ISSUE)
  .refine(({ nearby, lat }) => !nearby || lat !== undefined, {
    path: ['nearby'],
    message: 'requires lat and lng',
  });
export type VenueListQuery = z.infer<typeof venueListQuerySchema>;

export const eventListQuerySchema = venueListQuerySchema.safeExtend({
  venueId: idSchema.optional(),
});
export type EventListQuery = z.infer<typeof eventListQuerySchema>;

export const listedVenueSchema = venueSchema.extend({
  tonightEvent: venueEventSchema
    .pick({ id: true, title: true, startsAt: true, endsAt: true, genre: true })
    .nullable()
    .describe("The first of tonight's events that has not ended"),
});
export type ListedVenue = z.infer<typeof listedVenueSchema>;

export const listedEventSchema = venueEventSchema.extend({
  venue: venueSchema.pick({
    name: true,
    category: true,
    neighborhood: true,
    city: true,
    lat: true,
    lng: true,
    photoUrls: true,
  }),
});
export type ListedEvent = z.infer<typeof listedEventSchema>;

export const geocodeQuerySchema = z.object({
  query: createTextSchema(MAX_SEARCH_TEXT_LENGTH)
    .default('')
    .describe('A city, a neighborhood or an address. Without it, every city is returned'),
});

export const geocodeResultSchema = z.object({
  type: z.enum(['city', 'neighborhood', 'address']),
  name: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  venueCount: z.int(),
  venue: venueSchema.pick({ id: true, name: true }).optional().describe('Present for an address'),
});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

export const directionsSchema = venueSchema
  .pick({ address: true, neighborhood: true, city: true, arrivalNotes: true, lat: true, lng: true })
  .extend({ links: z.object({ googleMaps: z.url(), appleMaps: z.url(), waze: z.url() }) });
export type Directions = z.infer<typeof directionsSchema>;

export const askRequestSchema = z
  .object({
    text: createTextSchema(MAX_SEARCH_TEXT_LENGTH).min(1),
    lat: latitudeSchema.optional(),
    lng: longitudeSchema.optional(),
    city: createTextSchema(80).optional().describe('Applies when the text says nothing of where'),
  })
  .refine(hasBothCoordinatesOrNone, COORDINATE_PAIR_ISSUE);
export type AskRequest = z.infer<typeof askRequestSchema>;

const askResultSchema = z.object({
  venue: listedVenueSchema,
  reason: z.string().describe("The venue's own text that matched, or the English name of a filter"),
  reasonCode: z
    .enum([
      'name',
      'tag',
      'event',
      'description',
      'area',
      'category',
      'nearby',
      'open_now',
      'open_tonight',
    ])
    .describe('What matched; clients translate the last four'),
});
export type AskResult = z.infer<typeof askResultSchema>;

export const askResponseSchema = z.object({
  items: z.array(askResultSchema),
  needsLocation: z
    .boolean()
    .describe('The text asks for nearby places, but lat and lng are absent'),
});
export type AskResponse = z.infer<typeof askResponseSchema>;
