import type { TicketStatus } from '@cocuyo/core';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn, generateId } from '../../database/columns';
import { users } from '../accounts/tables';
import { ticketTypes } from '../events/tables';
import { purchases } from '../purchases/tables';

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    ticketTypeId: uuid()
      .notNull()
      .references(() => ticketTypes.id),
    // Copied from the ticket type, whose own foreign keys guarantee them.
    eventId: uuid().notNull(),
    venueId: uuid().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    purchaseId: uuid()
      .notNull()
      .references(() => purchases.id),
    status: text().$type<Exclude<TicketStatus, 'expired'>>().notNull().default('active'),
    qrSecret: text().notNull(),
    usedAt: createTimestampColumn(),
    creditRemainingCop: integer().notNull().default(0),

    // The terms at the time of the purchase.
    priceCop: integer().notNull(),
    creditCop: integer().notNull(),
    returnable: boolean().notNull(),
    returnDeadlineHours: integer().notNull(),
    /** The event's `dateRevision`; a later one overrides the return terms. */
    dateRevision: integer().notNull().default(0),

    // This ticket's share of each of the purchase's tenders.
    paidCoins: integer().notNull(),
    paidBalance: integer().notNull(),
    paidCard: integer().notNull(),
  },
  (table) => [
    index('tickets_owner_index').on(table.ownerId, table.id),
    index('tickets_event_index').on(table.eventId, table.id),
    index('tickets_purchase_index').on(table.purchaseId),
    index('tickets_credit_index')
      .on(table.eventId)
      .where(sql`${table.creditRemainingCop} > 0`),
    check(
      'tickets_credit_within_grant',
      sql`${table.creditRemainingCop} between 0 and ${table.creditCop}`,
    ),
  ],
);
export type TicketRow = typeof tickets.$inferSelect;

/** The secret that a ticket had when it was sent as a gift. Offline scanners reject its codes. */
export const revokedTicketSecrets = pgTable(
  'revoked_ticket_secrets',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id),
    qrSecret: text().notNull(),
  },
  (table) => [index('revoked_ticket_secrets_ticket_index').on(table.ticketId, table.id)],
);
