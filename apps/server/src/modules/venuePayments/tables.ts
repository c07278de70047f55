import { VENUE_PAYMENT_KINDS, VENUE_PAYMENT_STATUSES } from '@cocuyo/core/schemas';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import { users } from '../accounts/tables';
import { bills } from '../bills/tables';
import { venues } from '../venues/tables';

/** Everything that guests settle through the app inside a venue, voucher redemptions included. */
export const venuePayments = pgTable(
  'venue_payments',
  {
    id: uuid().primaryKey(),
    kind: text({ enum: VENUE_PAYMENT_KINDS }).notNull(),
    status: text({ enum: VENUE_PAYMENT_STATUSES }).notNull().default('paid'),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    billId: uuid().references(() => bills.id),
    businessDate: date().notNull(),

    totalCop: integer().notNull(),
    paidCredit: integer().notNull(),
    paidVoucher: integer().notNull(),
    paidCoins: integer().notNull(),
    paidBalance: integer().notNull(),
    coinsEarned: integer().notNull(),

    /** Against the venue's minimum at the time. Such a payment keeps its business date's stamp. */
    meetsStampMinimum: boolean().notNull(),
    stampEarned: boolean().notNull(),
    stampRewardCop: integer().notNull(),

    verifiedAt: createTimestampColumn(),
    /** The operation that verified a typed amount, so that its retry gets the same result. */
    verificationId: uuid(),
    voidedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('venue_payments_user_index').on(table.userId, table.id),
    index('venue_payments_venue_index').on(table.venueId, table.id),
    index('venue_payments_date_index').on(table.venueId, table.businessDate, table.id),
    uniqueIndex('venue_payments_bill_index').on(table.billId),
  ],
);
export type VenuePaymentRow = typeof venuePayments.$inferSelect;
