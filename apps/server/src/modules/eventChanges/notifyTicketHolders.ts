import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../database/connectDatabase';
import { runTransaction } from '../../database/runTransaction';
import type { Job } from '../../jobs/job';
import { type NewNotification, notifyUser } from '../notifications/notifyUser';
import { tickets } from '../tickets/tables';

interface HolderNotification extends Pick<NewNotification, 'content'> {
  eventId: string;
  deduplicationKey: string;
}

/** Notifies each user who holds a ticket of the event once, however often it is called. */
export async function notifyTicketHolders(
  database: Database,
  { eventId, ...notification }: HolderNotification,
  now: Date,
): Promise<void> {
  const holders = await database
    .selectDistinct({ userId: tickets.ownerId })
    .from(tickets)
    .where(and(eq(tickets.eventId, eventId), ne(tickets.status, 'returned')));

  for (const { userId } of holders) {
    await runTransaction(database, (transaction) =>
      notifyUser(transaction, { ...notification, userId, createdAt: now }),
    );
  }
}

export const notifyTicketHoldersJob: Job<HolderNotification> = {
  name: 'notifyTicketHolders',
  run: ({ database, clock }, notification) =>
    notifyTicketHolders(database, notification, clock.getNow()),
};
