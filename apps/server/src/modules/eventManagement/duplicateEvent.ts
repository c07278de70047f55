import { DAY_MS, type ManagedEvent } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import { generateId } from '../../database/columns';
import { runTransaction, type Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { lockManagedEvent } from '../events/lockManagedEvent';
import { type EventRow, events, ticketTypes } from '../events/tables';
import { getManagedEvent } from './managedEventQueries';

const WEEK_MS = 7 * DAY_MS;

/** One week later; for an older event, the first future start on the same weekday and time. */
function calculateCopyTimes(event: EventRow, now: Date): Pick<EventRow, 'startsAt' | 'endsAt'> {
  const elapsedWeekCount = Math.floor((now.getTime() - event.startsAt.getTime()) / WEEK_MS);
  const offsetMs = Math.max(1, elapsedWeekCount + 1) * WEEK_MS;
  return {
    startsAt: new Date(event.startsAt.getTime() + offsetMs),
    endsAt: new Date(event.endsAt.getTime() + offsetMs),
  };
}

async function copyTicketTypes(
  transaction: Transaction,
  sourceEventId: string,
  eventId: string,
): Promise<void> {
  const sources = await transaction
    .select()
    .from(ticketTypes)
    .where(eq(ticketTypes.eventId, sourceEventId))
    .orderBy(ticketTypes.id);

  for (const { id, sold, held, status, ...terms } of sources) {
    await transaction
      .insert(ticketTypes)
      .values({ ...terms, eventId, status: status === 'paused' ? 'paused' : 'on_sale' });
  }
}

/** If the copy already exists it is returned, so that a repeated request creates nothing. */
export function duplicateEvent(
  { database, clock }: Dependencies,
  actor: Actor,
  sourceEventId: string,
): Promise<ManagedEvent> {
  const now = clock.getNow();

  return runTransaction(database, async (transaction) => {
    const source = await lockManagedEvent(transaction, actor, sourceEventId);
    const { venueId, title, genre } = source;
    const { startsAt, endsAt } = calculateCopyTimes(source, now);

    const [existingCopy] = await transaction
      .select()
      .from(events)
      .where(
        and(
          eq(events.venueId, venueId),
          eq(events.title, title),
          eq(events.startsAt, startsAt),
          eq(events.status, 'scheduled'),
        ),
      );
    if (existingCopy) {
      return getManagedEvent(transaction, actor, existingCopy.id);
    }

    const id = generateId();
    await transaction.insert(events).values({ id, venueId, title, genre, startsAt, endsAt });
    await copyTicketTypes(transaction, sourceEventId, id);
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      action: 'event_duplicated',
      venueId,
      targetId: id,
      details: { sourceEventId },
      createdAt: now,
    });
    return getManagedEvent(transaction, actor, id);
  });
}
