import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { tickets } from '../tickets/tables';
import { vouchers } from '../vouchers/tables';
import { wallets } from '../wallets/tables';
import type { AccountKind } from './accounts';
import type { Transfer } from './postTransfers';

/** Returns, in lock order, the ids of the accounts of `kinds` that `transfers` touch. */
function listAccountIds(transfers: Transfer[], kinds: AccountKind[]): string[] {
  const ids = transfers
    .flatMap(({ source, destination }) => [source, destination])
    .flatMap(({ kind, id }) => (id !== null && kinds.includes(kind) ? [id] : []));
  return [...new Set(ids)].sort();
}

function calculateNetChange(transfers: Transfer[], kind: AccountKind, id: string): number {
  let netChange = 0;
  for (const { source, destination, amount } of transfers) {
    if (destination.kind === kind && destination.id === id) netChange += amount;
    if (source.kind === kind && source.id === id) netChange -= amount;
  }
  return netChange;
}

/** Venue and network accounts keep no running balance, so that no row is contended. */
export async function updateRunningBalances(
  transaction: Transaction,
  transfers: Transfer[],
  now: Date,
): Promise<void> {
  for (const userId of listAccountIds(transfers, ['balance', 'coins', 'pending_coins'])) {
    const balanceChange = calculateNetChange(transfers, 'balance', userId);
    const coinChange = calculateNetChange(transfers, 'coins', userId);
    const pendingCoinChange = calculateNetChange(transfers, 'pending_coins', userId);
    await transaction
      .update(wallets)
      .set({
        balanceCop: sql`${wallets.balanceCop} + ${balanceChange}`,
        confirmedCoins: sql`${wallets.confirmedCoins} + ${coinChange}`,
        pendingCoins: sql`${wallets.pendingCoins} + ${pendingCoinChange}`,
        updatedAt: now,
      })
      .where(eq(wallets.userId, userId));
  }

  for (const ticketId of listAccountIds(transfers, ['cover_credit'])) {
    const creditChange = calculateNetChange(transfers, 'cover_credit', ticketId);
    await transaction
      .update(tickets)
      .set({ creditRemainingCop: sql`${tickets.creditRemainingCop} + ${creditChange}` })
      .where(eq(tickets.id, ticketId));
  }

  for (const voucherId of listAccountIds(transfers, ['voucher_purchased', 'voucher_reward'])) {
    const purchasedChange = calculateNetChange(transfers, 'voucher_purchased', voucherId);
    const rewardChange = calculateNetChange(transfers, 'voucher_reward', voucherId);
    await transaction
      .update(vouchers)
      .set({
        purchasedCop: sql`${vouchers.purchasedCop} + ${purchasedChange}`,
        rewardCop: sql`${vouchers.rewardCop} + ${rewardChange}`,
      })
      .where(eq(vouchers.id, voucherId));
  }
}
