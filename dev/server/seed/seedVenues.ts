import { createVenueRequestSchema } from '@cocuyo/core/schemas';
import type { Dependencies } from '@cocuyo/server/dependencies';
import { venues } from '@cocuyo/server/modules/venues/tables';
import { CATALOG_VENUES } from './catalog';
import type { CatalogVenue } from './catalog/catalogVenue';
import { VENUE_KINDS } from './catalog/venueKinds';
import { getVenueId } from './seedIds';

export function createVenueRow(venue: CatalogVenue, createdAt: Date): typeof venues.$inferInsert {
  const { category, acceptsReservations, stampGoal, hours } = VENUE_KINDS[venue.kind];
  const fields = createVenueRequestSchema.parse({
    ...venue,
    category,
    acceptsReservations,
    stampGoal,
    hours: hours.days.map((day) => ({ day, open: hours.open, close: hours.close })),
  });
  return { ...fields, id: getVenueId(venue.name), createdAt };
}

export async function seedVenues({ database, clock }: Dependencies): Promise<void> {
  const rows = CATALOG_VENUES.map((venue) => createVenueRow(venue, clock.getNow()));
  await database.insert(venues).values(rows).onConflictDoNothing();
}
