import { sql } from 'drizzle-orm';
import { bigint, check, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import { users } from '../accounts/tables';

/** Only `postTransfers` changes `balanceCop`, `confirmedCoins` and `pendingCoins`. */
export const wallets = pgTable(
  'wallets',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    balanceCop: bigint({ mode: 'number' }).notNull().default(0),
    /** Negative when coins that were already spent are reversed. */
    confirmedCoins: bigint({ mode: 'number' }).notNull().default(0),
    pendingCoins: bigint({ mode: 'number' }).notNull().default(0),
    heldBalanceCop: integer().notNull().default(0),
    heldCoins: integer().notNull().default(0),
    pendingTopUpCop: integer().notNull().default(0),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    check('wallets_balance_covers_holds', sql`${table.balanceCop} >= ${table.heldBalanceCop}`),
    check(
      'wallets_not_negative',
      sql`least(${table.pendingCoins}, ${table.heldBalanceCop}, ${table.heldCoins}, ${table.pendingTopUpCop}) >= 0`,
    ),
  ],
);
export type WalletRow = typeof wallets.$inferSelect;
