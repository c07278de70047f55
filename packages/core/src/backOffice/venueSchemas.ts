import { z } from 'zod';
import { emailSchema, userSchema } from '../accounts/schemas';
import { createTextSchema, pageQuerySchema } from '../common/schemas';
import { createVenueRequestSchema, managedVenueSchema, VENUE_STATUSES } from '../venues/schemas';

const venueFields = createVenueRequestSchema.shape;

/** The fields that a manager edits. Defaults are unwrapped so that an omitted field is kept. */
export const updateVenueRequestSchema = z
  .strictObject({
    name: venueFields.name,
    category: venueFields.category,
    lat: venueFields.lat,
    lng: venueFields.lng,
    address: venueFields.address,
    city: venueFields.city,
    neighborhood: venueFields.neighborhood.unwrap(),
    hours: venueFields.hours.unwrap(),
    tags: venueFields.tags.unwrap(),
    description: venueFields.description.unwrap(),
    arrivalNotes: venueFields.arrivalNotes.unwrap(),
    acceptsReservations: venueFields.acceptsReservations.unwrap(),
    stampGoal: venueFields.stampGoal.unwrap(),
    stampMinimumCop: venueFields.stampMinimumCop.unwrap(),
    stampRewardCop: venueFields.stampRewardCop.unwrap(),
  })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'must have at least one field');
export type UpdateVenueRequest = z.infer<typeof updateVenueRequestSchema>;

/** The fields that only the admin edits. */
export const updateVenueTermsRequestSchema = z
  .strictObject({
    taxId: venueFields.taxId,
    commissionBasisPoints: venueFields.commissionBasisPoints.unwrap(),
    status: z.enum(VENUE_STATUSES),
  })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'must have at least one field');
export type UpdateVenueTermsRequest = z.infer<typeof updateVenueTermsRequestSchema>;

export const networkVenueListQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(80).default('').describe('Part of a name or a city, or a whole NIT'),
});
export type NetworkVenueListQuery = z.infer<typeof networkVenueListQuerySchema>;

export const networkVenueSchema = managedVenueSchema.extend({ owedCop: z.int() });
export type NetworkVenue = z.infer<typeof networkVenueSchema>;

export const venuePhotoQuerySchema = z.object({ photoUrl: createTextSchema(500) });

export const teamMemberSchema = userSchema.pick({ id: true, name: true, email: true, role: true });
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const addTeamMemberRequestSchema = z.object({ email: emailSchema });
