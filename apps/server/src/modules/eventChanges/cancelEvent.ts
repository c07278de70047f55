import { assertEventOpen, type CancellationPreview, type VenueEvent } from '@cocuyo/core';
import { count, countDistinct, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { runTransaction, type Transaction } from '../../database/runTransaction';
import { sumOrZero } from '../../database/sumOrZero';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import type { Actor } from '../accounts/sessions';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { getEvent, getManagedEventRow } from '../events/eventQueries';
import { lockManagedEvent } from '../events/lockManagedEvent';
import { events, ticketTypes } from '../events/tables';
import { tickets } from '../tickets/tables';
import { isUnusedTicketOf, refundCancelledEventJob } from './refundCancelledEvent';
import { pendingCancellations } from './tables';

async function sumUnusedTickets(executor: Executor, eventId: string): Promise<CancellationPreview> {
  return requireRow(
    await executor
      .select({
        ticketCount: count(),
        holderCount: countDistinct(tickets.ownerId),
        refundTotalCop: sumOrZero(tickets.priceCop),
      })
      .from(tickets)
      .where(isUnusedTicketOf(eventId)),
  );
}

export async function previewCancellation(
  executor: Executor,
  actor: Actor,
  eventId: string,
): Promise<CancellationPreview> {
  await getManagedEventRow(executor, actor, eventId);
  return sumUnusedTickets(executor, eventId);
}

/**
 * A purchase takes its capacity under the ticket type's lock, so it either commits before this
 * update, and is refunded, or sees the new status and fails.
 */
async function stopSales(transaction: Transaction, eventId: string): Promise<void> {
  const isOfThisEvent = eq(ticketTypes.eventId, eventId);
  await transaction
    .select({ id: ticketTypes.id })
    .from(ticketTypes)
    .where(isOfThisEvent)
    .orderBy(ticketTypes.id)
    .for('no key update');
  await transaction.update(ticketTypes).set({ status: 'cancelled' }).where(isOfThisEvent);
}

/** Stops sales and admission at once, and enqueues the refunds. Cancelling again does nothing. */
export function cancelEvent(
  { database, clock }: Dependencies,
  actor: Actor,
  eventId: string,
): Promise<VenueEvent> {
  const now = clock.getNow();

  return runTransaction(database, async (transaction) => {
    const event = await lockManagedEvent(transaction, actor, eventId);
    if (event.status === 'cancelled') {
      return getEvent(transaction, eventId);
    }
    assertEventOpen(event, now);

    await transaction.update(events).set({ status: 'cancelled' }).where(eq(events.id, eventId));
    await stopSales(transaction, eventId);
    await transaction.insert(pendingCancellations).values({ eventId });
    await enqueueJob(transaction, refundCancelledEventJob, { eventId }, eventId);
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      action: 'event_cancelled',
      venueId: event.venueId,
      targetId: eventId,
      details: await sumUnusedTickets(transaction, eventId),
      createdAt: now,
    });
    return getEvent(transaction, eventId);
  });
}
