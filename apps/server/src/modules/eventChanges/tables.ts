import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import { events } from '../events/tables';
import { tickets } from '../tickets/tables';

/** Cancelled events whose refunds are not complete. The row is deleted after the last refund. */
export const pendingCancellations = pgTable('pending_cancellations', {
  eventId: uuid()
    .primaryKey()
    .references(() => events.id),
});

/** Tickets of cancelled events whose last refund attempt failed. A success deletes the row. */
export const failedTicketRefunds = pgTable('failed_ticket_refunds', {
  ticketId: uuid()
    .primaryKey()
    .references(() => tickets.id),
  errorMessage: text().notNull(),
  lastAttemptAt: createTimestampColumn().notNull(),
});
