import { PAYMENT_METHODS } from '@cocuyo/core';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import { users } from '../accounts/tables';

/** The processor's side of an order. An `open` or `expired` payment can still be approved. */
export const cardPayments = pgTable(
  'card_payments',
  {
    /** The order's id, which is also the reference at the processor. */
    id: uuid().primaryKey(),
    orderType: text({ enum: ['purchase', 'topup'] }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    amountCop: integer().notNull(),
    paymentMethod: text({ enum: PAYMENT_METHODS }).notNull(),
    status: text({ enum: ['open', 'expired', 'fulfilled', 'refund_pending', 'refunded'] })
      .notNull()
      .default('open'),
    checkoutUrl: text(),
    expiresAt: createTimestampColumn().notNull(),
    nextPollAt: createTimestampColumn(),
    /** The error of the last refund attempt, until one succeeds. */
    refundError: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('card_payments_status_index').on(table.status, table.expiresAt),
    index('card_payments_poll_index')
      .on(table.nextPollAt)
      .where(sql`${table.nextPollAt} is not null`),
  ],
);
export type CardPaymentRow = typeof cardPayments.$inferSelect;
