import { LEDGER_ENTRY_TYPES, LEDGER_REF_TYPES } from '@cocuyo/core';
import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import type { AccountKind } from './accounts';

/** Append-only: a trigger rejects UPDATE, DELETE and TRUNCATE. A correction is a new transfer. */
export const ledgerTransfers = pgTable(
  'ledger_transfers',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    type: text({ enum: LEDGER_ENTRY_TYPES }).notNull(),
    unit: text({ enum: ['COP', 'coins'] }).notNull(),
    amount: integer().notNull(),
    sourceKind: text().$type<AccountKind>().notNull(),
    sourceId: uuid(),
    destinationKind: text().$type<AccountKind>().notNull(),
    destinationId: uuid(),
    userId: uuid(),
    venueId: uuid(),
    refType: text({ enum: LEDGER_REF_TYPES }).notNull(),
    refId: uuid().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('ledger_transfers_user_index').on(table.userId, table.id),
    index('ledger_transfers_venue_index').on(table.venueId, table.createdAt),
    check('ledger_transfers_positive_amount', sql`${table.amount} > 0`),
  ],
);
