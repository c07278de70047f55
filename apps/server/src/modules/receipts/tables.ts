import { CLAIM_REJECTION_CODES, CLAIM_STATUSES } from '@cocuyo/core/schemas';
import { sql } from 'drizzle-orm';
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
import { createTimestampColumn, generateId } from '../../database/columns';
import { users } from '../accounts/tables';
import { venues } from '../venues/tables';

/** A user's claim to an invoice. A rejected claim stays as history and no longer holds its CUFE. */
export const receipts = pgTable(
  'receipts',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    cufe: text().notNull(),
    invoiceNumber: text(),
    issuerTaxId: text().notNull(),
    /** The user's ID number at the time of the claim; null once the account is erased. */
    buyerId: text(),
    issuedAt: createTimestampColumn().notNull(),
    hasIssueTime: boolean().notNull(),
    businessDate: date().notNull(),
    totalCop: integer().notNull(),

    claimStatus: text({ enum: CLAIM_STATUSES }).notNull(),
    claimedByScan: boolean().notNull(),
    claimedAt: createTimestampColumn().notNull(),
    rejectionCode: text({ enum: CLAIM_REJECTION_CODES }),
    rejectedAt: createTimestampColumn(),

    // What the ledger holds for this receipt. Only `reconcileReceiptCoins` changes these two.
    coinsAwarded: integer().notNull().default(0),
    /** Null while the coins are pending. */
    fundingVenueId: uuid(),
  },
  (table) => [
    uniqueIndex('receipts_held_cufe_index')
      .on(table.cufe)
      .where(sql`${table.claimStatus} <> 'rejected'`),
    index('receipts_rejected_cufe_index')
      .on(table.cufe)
      .where(sql`${table.claimStatus} = 'rejected'`),
    index('receipts_user_index').on(table.userId, table.issuedAt, table.id),
    index('receipts_venue_index').on(table.venueId, table.claimStatus, table.id),
    index('receipts_status_index').on(table.claimStatus, table.id),
    index('receipts_business_date_index').on(table.businessDate, table.userId),
  ],
);
export type ReceiptRow = typeof receipts.$inferSelect;
