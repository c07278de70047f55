import { eq, sql } from 'drizzle-orm';
import { type Placeholders, prepareStatement } from '../../database/prepareStatement';
import { runPipeline } from '../../database/runPipeline';
import type { Transaction } from '../../database/runTransaction';
import { tickets } from '../tickets/tables';
import { vouchers } from '../vouchers/tables';
import { wallets } from '../wallets/tables';
import type { AccountKind } from './accounts';
import type { Transfer } from './postTransfers';

interface WalletChange {
  userId: string;
  balanceCop: number;
  confirmedCoins: number;
  pendingCoins: number;
  updatedAt: Date;
}

const addToWallet = prepareStatement(
  'add_to_wallet',
  (executor, change: Placeholders<WalletChange>) =>
    executor
      .update(wallets)
      .set({
        balanceCop: sql`${wallets.balanceCop} + ${change.balanceCop}`,
        confirmedCoins: sql`${wallets.confirmedCoins} + ${change.confirmedCoins}`,
        pendingCoins: sql`${wallets.pendingCoins} + ${change.pendingCoins}`,
        updatedAt: change.updatedAt,
      })
      .where(eq(wallets.userId, change.userId)),
);

const addToCoverCredit = prepareStatement(
  'add_to_cover_credit',
  (executor, change: Placeholders<{ ticketId: string; creditCop: number }>) =>
    executor
      .update(tickets)
      .set({ creditRemainingCop: sql`${tickets.creditRemainingCop} + ${change.creditCop}` })
      .where(eq(tickets.id, change.ticketId)),
);

const addToVoucher = prepareStatement(
  'add_to_voucher',
  (
    executor,
    change: Placeholders<{ voucherId: string; purchasedCop: number; rewardCop: number }>,
  ) =>
    executor
      .update(vouchers)
      .set({
        purchasedCop: sql`${vouchers.purchasedCop} + ${change.purchasedCop}`,
        rewardCop: sql`${vouchers.rewardCop} + ${change.rewardCop}`,
      })
      .where(eq(vouchers.id, change.voucherId)),
);

/** Returns, in lock order, the ids of the accounts of `kinds` that `transfers` touch. */
function listAccountIds(transfers: Transfer[], kinds: AccountKind[]): string[] {
  const ids = new Set<string>();
  for (const { source, destination } of transfers) {
    if (source.id && kinds.includes(source.kind)) ids.add(source.id);
    if (destination.id && kinds.includes(destination.kind)) ids.add(destination.id);
  }
  return [...ids].sort();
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
  const userIds = listAccountIds(transfers, ['balance', 'coins', 'pending_coins']);
  const ticketIds = listAccountIds(transfers, ['cover_credit']);
  const voucherIds = listAccountIds(transfers, ['voucher_purchased', 'voucher_reward']);

  await runPipeline(transaction, () => [
    ...userIds.map((userId) =>
      addToWallet(transaction, {
        userId,
        balanceCop: calculateNetChange(transfers, 'balance', userId),
        confirmedCoins: calculateNetChange(transfers, 'coins', userId),
        pendingCoins: calculateNetChange(transfers, 'pending_coins', userId),
        updatedAt: now,
      }),
    ),
    ...ticketIds.map((ticketId) =>
      addToCoverCredit(transaction, {
        ticketId,
        creditCop: calculateNetChange(transfers, 'cover_credit', ticketId),
      }),
    ),
    ...voucherIds.map((voucherId) =>
      addToVoucher(transaction, {
        voucherId,
        purchasedCop: calculateNetChange(transfers, 'voucher_purchased', voucherId),
        rewardCop: calculateNetChange(transfers, 'voucher_reward', voucherId),
      }),
    ),
  ]);
}
