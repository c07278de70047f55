import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn, generateId } from '../../database/columns';
import { users } from '../accounts/tables';
import { generateQrSecret } from '../tickets/qrSecrets';

/** The terms on which a stamp card was completed. Revoking a stamp can reopen the card. */
export interface CompletedCard {
  stampCount: number;
  rewardCop: number;
}

/**
 * A guest's stored value and stamp card at one venue. The card's state is in this row, so that a
 * stamp takes one statement and one lock.
 */
export const vouchers = pgTable(
  'vouchers',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    // No foreign key: every first admission would share-lock the same venue row.
    venueId: uuid().notNull(),
    qrSecret: text().notNull().$defaultFn(generateQrSecret),

    // Only `postTransfers` changes these two.
    purchasedCop: bigint({ mode: 'number' }).notNull().default(0),
    rewardCop: bigint({ mode: 'number' }).notNull().default(0),

    /** The stamps on the current card. */
    stamps: integer().notNull().default(0),
    /** Every business date that has a stamp, on the current card or a completed one. */
    stampDates: text().array().notNull().default([]),
    /** Oldest first. */
    completedCards: jsonb().$type<CompletedCard[]>().notNull().default([]),
    /** Reward that was spent before its stamp was revoked. It is deducted from the next reward. */
    unrecoveredRewardCop: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('vouchers_owner_venue_index').on(table.ownerId, table.venueId),
    check(
      'vouchers_not_negative',
      sql`least(${table.purchasedCop}, ${table.rewardCop}, ${table.stamps}, ${table.unrecoveredRewardCop}) >= 0`,
    ),
  ],
);
export type VoucherRow = typeof vouchers.$inferSelect;

/** A voucher code that staff scanned while it was current. It authorizes one redemption. */
export const voucherScans = pgTable(
  'voucher_scans',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    voucherId: uuid()
      .notNull()
      .references(() => vouchers.id),
    timeStep: integer().notNull(),
    expiresAt: createTimestampColumn().notNull(),
    redeemedAt: createTimestampColumn(),
  },
  (table) => [uniqueIndex('voucher_scans_code_index').on(table.voucherId, table.timeStep)],
);
