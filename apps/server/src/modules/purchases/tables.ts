import { ORDER_FAILURE_CODES, ORDER_STATUSES } from '@cocuyo/core';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import { users } from '../accounts/tables';

/** What a ticket purchase buys, on the terms that the guest saw. */
export interface TicketItem {
  kind: 'tickets';
  eventId: string;
  ticketTypeId: string;
  quantity: number;
  terms: {
    priceCop: number;
    creditCop: number;
    returnable: boolean;
    returnDeadlineHours: number;
    dateRevision: number;
  };
}

/** A voucher purchase adds its `totalCop` to the buyer's voucher for its `venueId`. */
interface VoucherItem {
  kind: 'voucher';
}

export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    venueId: uuid().notNull(),
    item: jsonb().$type<TicketItem | VoucherItem>().notNull(),
    totalCop: integer().notNull(),
    paidBalance: integer().notNull(),
    paidCoins: integer().notNull(),
    paidCard: integer().notNull(),
    coinsEarned: integer().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    failureCode: text({ enum: ORDER_FAILURE_CODES }),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('purchases_user_index').on(table.userId, table.id),
    uniqueIndex('purchases_one_pending_index')
      .on(table.userId, sql`(${table.item} ->> 'kind')`)
      .where(sql`${table.status} = 'pending'`),
  ],
);
export type PurchaseRow = typeof purchases.$inferSelect;
