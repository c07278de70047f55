import type { Transaction } from '../../database/runTransaction';
import { lockWallet } from './walletQueries';

/** Locks the wallets of everyone involved in an operation, in the order of their ids. */
export async function lockWallets(transaction: Transaction, userIds: string[]): Promise<void> {
  for (const userId of [...new Set(userIds)].sort()) {
    await lockWallet(transaction, userId);
  }
}
