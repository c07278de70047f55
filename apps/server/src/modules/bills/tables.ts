import type { Bill } from '@cocuyo/core';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import { users } from '../accounts/tables';
import { venues } from '../venues/tables';

export const bills = pgTable('bills', {
  id: uuid().primaryKey(),
  venueId: uuid()
    .notNull()
    .references(() => venues.id),
  staffId: uuid()
    .notNull()
    .references(() => users.id),
  totalCop: integer().notNull(),
  /** `expired` is derived from `expiresAt`. */
  status: text().$type<Exclude<Bill['status'], 'expired'>>().notNull().default('open'),
  expiresAt: createTimestampColumn().notNull(),
});
export type BillRow = typeof bills.$inferSelect;
