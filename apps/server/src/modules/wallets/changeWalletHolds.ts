import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { type WalletRow, wallets } from './tables';

type HoldChanges = Partial<Pick<WalletRow, 'heldBalanceCop' | 'heldCoins' | 'pendingTopUpCop'>>;

/** Adds signed amounts to the holds of a locked wallet. A hold is not a ledger entry. */
export async function changeWalletHolds(
  transaction: Transaction,
  userId: string,
  { heldBalanceCop = 0, heldCoins = 0, pendingTopUpCop = 0 }: HoldChanges,
): Promise<void> {
  await transaction
    .update(wallets)
    .set({
      heldBalanceCop: sql`${wallets.heldBalanceCop} + ${heldBalanceCop}`,
      heldCoins: sql`${wallets.heldCoins} + ${heldCoins}`,
      pendingTopUpCop: sql`${wallets.pendingTopUpCop} + ${pendingTopUpCop}`,
    })
    .where(eq(wallets.userId, userId));
}
