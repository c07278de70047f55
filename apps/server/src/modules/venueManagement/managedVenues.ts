import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import type { Actor } from '../accounts/sessions';
import { assertManagesVenue } from '../accounts/venueAccess';
import { type VenueRow, venues } from '../venues/tables';
import { getVenueRow } from '../venues/venueQueries';

export async function getManagedVenueRow(
  executor: Executor,
  actor: Actor,
  venueId: string,
): Promise<VenueRow> {
  assertManagesVenue(actor, venueId);
  return getVenueRow(executor, venueId);
}

/** Serializes changes to a venue, its photos and its payouts. Sales do not wait for this lock. */
export async function lockManagedVenue(
  transaction: Transaction,
  actor: Actor,
  venueId: string,
): Promise<VenueRow> {
  assertManagesVenue(actor, venueId);
  return requireRow(
    await transaction.select().from(venues).where(eq(venues.id, venueId)).for('no key update'),
  );
}

export async function updateVenueRow(
  transaction: Transaction,
  venueId: string,
  changes: Partial<typeof venues.$inferInsert>,
): Promise<VenueRow> {
  return requireRow(
    await transaction.update(venues).set(changes).where(eq(venues.id, venueId)).returning(),
  );
}
