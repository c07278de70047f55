import type { Liabilities } from '@cocuyo/core';
import { jsonb, pgTable } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';

export type LiabilityTotals = Omit<Liabilities, 'calculatedAt'>;

/** The newest row is current. A refresh deletes the older ones. */
export const liabilitySnapshots = pgTable('liability_snapshots', {
  calculatedAt: createTimestampColumn().primaryKey(),
  totals: jsonb().$type<LiabilityTotals>().notNull(),
});
export type LiabilitySnapshot = typeof liabilitySnapshots.$inferSelect;
