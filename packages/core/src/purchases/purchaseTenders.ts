import { ApiError } from '../errors';
import {
  assertWithinCoinLimit,
  calculateCoinLimit,
  calculateEarnedCoins,
  convertCoinsToCop,
} from '../wallet/coins';
import type { SpendableFunds } from '../wallet/spendableFunds';

/** How an amount is paid. `paidCoins` is a coin count; the other fields are COP. */
export interface TenderAmounts {
  paidCoins: number;
  paidBalance: number;
  paidCard: number;
}

export interface PurchaseTenders extends TenderAmounts {
  totalCop: number;
  coinsEarned: number;
}

/** Validates the balance and coins that a guest chose, and assigns the remainder to the card. */
export function resolvePurchaseTenders(
  totalCop: number,
  { paidBalance, paidCoins }: Omit<TenderAmounts, 'paidCard'>,
): PurchaseTenders {
  assertWithinCoinLimit(totalCop, paidCoins);
  const paidCard = totalCop - convertCoinsToCop(paidCoins) - paidBalance;
  if (paidCard < 0) {
    throw new ApiError('tenders_exceed_total', { details: { totalCop } });
  }
  const coinsEarned = calculateEarnedCoins(paidBalance + paidCard);
  return { totalCop, paidCoins, paidBalance, paidCard, coinsEarned };
}

/** Applies as much of `funds` as the rules allow: coins first, then balance, then the card. */
export function allocatePurchaseTenders(totalCop: number, funds: SpendableFunds): PurchaseTenders {
  const paidCoins = Math.min(funds.coins, calculateCoinLimit(totalCop));
  const paidBalance = Math.min(funds.balanceCop, totalCop - convertCoinsToCop(paidCoins));
  return resolvePurchaseTenders(totalCop, { paidBalance, paidCoins });
}

/** Divides `tenders` among `quantity` tickets so that each share is worth exactly one price. */
export function splitTenders(tenders: PurchaseTenders, quantity: number): TenderAmounts[] {
  const priceCop = tenders.totalCop / quantity;
  const shares: TenderAmounts[] = [];
  let remainingCoins = tenders.paidCoins;
  let remainingBalance = tenders.paidBalance;

  for (let remainingCount = quantity; remainingCount > 0; remainingCount -= 1) {
    const paidCoins = Math.ceil(remainingCoins / remainingCount);
    const moneyCop = priceCop - convertCoinsToCop(paidCoins);
    const paidBalance = Math.min(moneyCop, Math.ceil(remainingBalance / remainingCount));
    shares.push({ paidCoins, paidBalance, paidCard: moneyCop - paidBalance });
    remainingCoins -= paidCoins;
    remainingBalance -= paidBalance;
  }
  return shares;
}
