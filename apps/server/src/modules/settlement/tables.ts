import { bigint, date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import { venues } from '../venues/tables';

/** The rates that a venue had before its current one, which is `venues.commissionBasisPoints`. */
export const pastCommissionRates = pgTable(
  'past_commission_rates',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    basisPoints: integer().notNull(),
    endedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('past_commission_rates_venue_index').on(table.venueId, table.endedAt, table.id),
  ],
);

/** Bank transfers that the admin made to venues outside Cocuyo. */
export const payouts = pgTable(
  'payouts',
  {
    id: uuid().primaryKey(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    amountCop: integer().notNull(),
    reference: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
    reversedAt: createTimestampColumn(),
  },
  (table) => [index('payouts_venue_index').on(table.venueId, table.id)],
);
export type PayoutRow = typeof payouts.$inferSelect;

/** What each venue was owed at the start of a date. Derived from the ledger, so safe to delete. */
export const settlementCheckpoints = pgTable(
  'settlement_checkpoints',
  {
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    businessDate: date().notNull(),
    owedCop: bigint({ mode: 'number' }).notNull(),
    /** `owedCop` includes every transfer before this time. Advance sales put it before the date. */
    firstOpenTransferAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.venueId, table.businessDate] })],
);
export type SettlementCheckpoint = typeof settlementCheckpoints.$inferSelect;
