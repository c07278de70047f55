import { RESERVATION_STATUSES } from '@cocuyo/core';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn, generateId } from '../../database/columns';
import { users } from '../accounts/tables';
import { venues } from '../venues/tables';

export const reservations = pgTable(
  'reservations',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    dateTime: createTimestampColumn().notNull(),
    partySize: integer().notNull(),
    /** Personal data: account erasure clears it. */
    note: text().notNull(),
    status: text({ enum: RESERVATION_STATUSES }).notNull().default('pending'),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('reservations_user_index').on(table.userId, table.dateTime, table.id),
    index('reservations_venue_index').on(table.venueId, table.dateTime, table.id),
    index('reservations_pending_index')
      .on(table.dateTime)
      .where(sql`${table.status} = 'pending'`),
  ],
);
export type ReservationRow = typeof reservations.$inferSelect;
