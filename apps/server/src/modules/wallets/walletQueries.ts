import type { Wallet } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import { type WalletRow, wallets } from './tables';

function toWallet({ userId, confirmedCoins, updatedAt, ...amounts }: WalletRow): Wallet {
  return {
    ...amounts,
    coins: confirmedCoins + amounts.pendingCoins,
    updatedAt: updatedAt.toISOString(),
  };
}

export async function getWallet(executor: Executor, userId: string): Promise<Wallet> {
  const rows = await executor.select().from(wallets).where(eq(wallets.userId, userId));
  return toWallet(requireRow(rows));
}

/** Serializes the transactions that change what `userId` owns. Take this lock before any other. */
export async function lockWallet(transaction: Transaction, userId: string): Promise<Wallet> {
  const rows = await transaction
    .select()
    .from(wallets)
    .where(eq(wallets.userId, userId))
    .for('no key update');
  return toWallet(requireRow(rows));
}
