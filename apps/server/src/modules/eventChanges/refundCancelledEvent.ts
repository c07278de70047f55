import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { removeQueryParameters } from '../../adapters/logger';
import type { Database } from '../../database/connectDatabase';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { enqueueJob, EVERY_FIVE_MINUTES, type Job, type RecurringJob } from '../../jobs/job';
import { failCardOrder } from '../cardPayments/failCardOrder';
import { getEvent } from '../events/eventQueries';
import { cancelTicketGift } from '../gifts/giftTransitions';
import { purchases } from '../purchases/tables';
import { lockRefundableTicket, type OwnedTicketKey } from '../returns/refundableTicket';
import { refundTicket } from '../returns/refundTicket';
import { type TicketRow, tickets } from '../tickets/tables';
import { getVenueRow } from '../venues/venueQueries';
import { notifyTicketHolders } from './notifyTicketHolders';
import { failedTicketRefunds, pendingCancellations } from './tables';

const UNUSED_TICKET_STATUSES: TicketRow['status'][] = ['active', 'gifted_pending'];

/** Matches the tickets that a cancellation of `eventId` has yet to refund. */
export function isUnusedTicketOf(eventId: string): SQL | undefined {
  return and(eq(tickets.eventId, eventId), inArray(tickets.status, UNUSED_TICKET_STATUSES));
}

async function notifyCancellation(
  { database, clock }: Dependencies,
  eventId: string,
): Promise<void> {
  const { title, startsAt, venueId } = await getEvent(database, eventId);
  const venue = await getVenueRow(database, venueId);
  await notifyTicketHolders(
    database,
    {
      eventId,
      content: { type: 'event_cancelled', eventTitle: title, venueName: venue.name, startsAt },
      deduplicationKey: `event_cancelled:${eventId}`,
    },
    clock.getNow(),
  );
}

/** Releases their holds. A card payment that is approved later is refunded through the gateway. */
async function cancelPendingPurchases(database: Database, eventId: string): Promise<void> {
  const pendingPurchases = await database
    .select({ id: purchases.id, userId: purchases.userId })
    .from(purchases)
    .where(and(eq(purchases.status, 'pending'), sql`${purchases.item} ->> 'eventId' = ${eventId}`));
  for (const purchase of pendingPurchases) {
    await failCardOrder(database, { ...purchase, orderType: 'purchase' }, 'cancelled');
  }
}

function refundUnusedTicket({ database, clock }: Dependencies, key: OwnedTicketKey): Promise<void> {
  const now = clock.getNow();

  return runTransaction(database, async (transaction) => {
    const ticket = await lockRefundableTicket(transaction, key);
    await transaction.delete(failedTicketRefunds).where(eq(failedTicketRefunds.ticketId, key.id));
    if (ticket.status === 'gifted_pending') {
      await cancelTicketGift(transaction, ticket.id, now);
    }
    if (UNUSED_TICKET_STATUSES.includes(ticket.status)) {
      await refundTicket(transaction, ticket, now);
    }
  });
}

async function recordRefundFailure(
  { database, clock, logger }: Dependencies,
  ticketId: string,
  error: Error,
): Promise<void> {
  logger.error({ err: error, ticketId }, 'Ticket refund failed');
  // The admin sees the cause; a query error's own message is its whole SQL statement.
  const cause = error.cause instanceof Error ? error.cause : error;
  const failure = {
    errorMessage: removeQueryParameters(cause).message,
    lastAttemptAt: clock.getNow(),
  };
  await database
    .insert(failedTicketRefunds)
    .values({ ...failure, ticketId })
    .onConflictDoUpdate({ target: failedTicketRefunds.ticketId, set: failure });
}

/** Each ticket has its own transaction, so a failure or a restart loses no completed refund. */
export const refundCancelledEventJob: Job<{ eventId: string }> = {
  name: 'refundCancelledEvent',
  async run(dependencies, { eventId }) {
    const { database } = dependencies;
    // First, because the owner of a refunded ticket no longer counts as a holder.
    await notifyCancellation(dependencies, eventId);
    await cancelPendingPurchases(database, eventId);

    const unusedTickets = await database
      .select({ id: tickets.id, ownerId: tickets.ownerId })
      .from(tickets)
      .where(isUnusedTicketOf(eventId));
    for (const ticket of unusedTickets) {
      await refundUnusedTicket(dependencies, ticket).catch((error: Error) =>
        recordRefundFailure(dependencies, ticket.id, error),
      );
    }

    if ((await database.$count(tickets, isUnusedTicketOf(eventId))) === 0) {
      await database.delete(pendingCancellations).where(eq(pendingCancellations.eventId, eventId));
    }
  },
};

/** Retries failed refunds, and resumes a run that a stopped process left unfinished. */
export const resumeCancellationsJob: RecurringJob = {
  name: 'resumeCancellations',
  schedule: EVERY_FIVE_MINUTES,
  async run({ database }) {
    for (const { eventId } of await database.select().from(pendingCancellations)) {
      await enqueueJob(database, refundCancelledEventJob, { eventId }, eventId);
    }
  },
};
