import type { Wallet } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { type Placeholders, prepareStatement } from '../../database/prepareStatement';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import { type WalletRow, wallets } from './tables';

function toWallet(row: WalletRow): Wallet {
  return {
    balanceCop: row.balanceCop,
    coins: row.confirmedCoins + row.pendingCoins,
    pendingCoins: row.pendingCoins,
    heldBalanceCop: row.heldBalanceCop,
    heldCoins: row.heldCoins,
    pendingTopUpCop: row.pendingTopUpCop,
    updatedAt: row.updatedAt.toISOString(),
  };
}

export async function getWallet(executor: Executor, userId: string): Promise<Wallet> {
  const rows = await executor.select().from(wallets).where(eq(wallets.userId, userId));
  return toWallet(requireRow(rows));
}

const selectWalletForUpdate = prepareStatement(
  'select_wallet_for_update',
  (executor, { userId }: Placeholders<{ userId: string }>) =>
    executor.select().from(wallets).where(eq(wallets.userId, userId)).for('no key update'),
);

/** Serializes changes to what `userId` owns. `runTransaction` has the lock order. */
export async function lockWallet(transaction: Transaction, userId: string): Promise<Wallet> {
  return toWallet(requireRow(await selectWalletForUpdate(transaction, { userId })));
}
