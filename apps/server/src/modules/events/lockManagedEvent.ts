import { eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import type { Actor } from '../accounts/sessions';
import { assertManagesVenue } from '../accounts/venueAccess';
import { type EventRow, events } from './tables';

/** Serializes changes to an event and its ticket types. Purchases do not wait for this lock. */
export async function lockManagedEvent(
  transaction: Transaction,
  actor: Actor,
  eventId: string,
): Promise<EventRow> {
  const event = requireRow(
    await transaction.select().from(events).where(eq(events.id, eventId)).for('no key update'),
  );
  assertManagesVenue(actor, event.venueId);
  return event;
}
