import { ApiError } from '../errors';
import type { Wallet } from './schemas';

export interface SpendableFunds {
  balanceCop: number;
  coins: number;
}

/**
 * Returns what `wallet` can pay now. `replacedPurchase` is the pending purchase that the new
 * payment replaces, if any: the funds that it holds become spendable.
 */
export function getSpendableFunds(
  wallet: Wallet,
  replacedPurchase: { paidBalance: number; paidCoins: number } = { paidBalance: 0, paidCoins: 0 },
): SpendableFunds {
  const coins = wallet.coins - wallet.pendingCoins - wallet.heldCoins + replacedPurchase.paidCoins;
  return {
    balanceCop: wallet.balanceCop - wallet.heldBalanceCop + replacedPurchase.paidBalance,
    coins: Math.max(0, coins),
  };
}

export function assertSufficientFunds(
  funds: SpendableFunds,
  { paidBalance, paidCoins }: { paidBalance: number; paidCoins: number },
): void {
  if (paidCoins > funds.coins) {
    throw new ApiError('insufficient_coins', { details: { spendableCoins: funds.coins } });
  }
  if (paidBalance > funds.balanceCop) {
    const shortfallCop = paidBalance - funds.balanceCop;
    throw new ApiError('insufficient_balance', { details: { shortfallCop } });
  }
}
