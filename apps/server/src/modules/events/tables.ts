import { EVENT_STATUSES, TICKET_TYPE_STATUSES } from '@cocuyo/core/schemas';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn, generateId } from '../../database/columns';
import { venues } from '../venues/tables';

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    title: text().notNull(),
    startsAt: createTimestampColumn().notNull(),
    endsAt: createTimestampColumn().notNull(),
    genre: text().notNull(),
    status: text({ enum: EVENT_STATUSES }).notNull().default('scheduled'),
    /** Incremented each time the event moves to another business date. */
    dateRevision: integer().notNull().default(0),
  },
  (table) => [
    index('events_venue_index').on(table.venueId, table.endsAt),
    // With `startsAt`, a search for tonight's events skips the later ones without reading their rows.
    index('events_ends_at_index').on(table.endsAt, table.startsAt),
    index('events_start_index').on(table.startsAt, table.id),
    index('events_duration_index').on(sql`(${table.endsAt} - ${table.startsAt})`),
    check('events_end_after_start', sql`${table.endsAt} > ${table.startsAt}`),
  ],
);
export type EventRow = typeof events.$inferSelect;

export const ticketTypes = pgTable(
  'ticket_types',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    name: text().notNull(),
    priceCop: integer().notNull(),
    creditCop: integer().notNull(),
    capacity: integer().notNull(),
    sold: integer().notNull().default(0),
    /** Units reserved by pending card purchases. */
    held: integer().notNull().default(0),
    returnable: boolean().notNull(),
    returnDeadlineHours: integer().notNull(),
    /** `cancelled` mirrors the event, so that a purchase sees it under this row's lock. */
    status: text({ enum: TICKET_TYPE_STATUSES }).notNull().default('on_sale'),
  },
  (table) => [
    index('ticket_types_event_index').on(table.eventId),
    check(
      'ticket_types_credit_within_price',
      sql`${table.creditCop} between 0 and ${table.priceCop}`,
    ),
    check(
      'ticket_types_within_capacity',
      sql`${table.sold} >= 0 and ${table.held} >= 0 and ${table.sold} + ${table.held} <= ${table.capacity}`,
    ),
  ],
);
export type TicketTypeRow = typeof ticketTypes.$inferSelect;
