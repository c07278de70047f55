import { calculateEarnedCoins, type ReceiptDetail } from '@cocuyo/core';

type CoinStatus =
  | 'spendable'
  | 'pending'
  | 'claimRejected'
  | 'invoiceRejected'
  | 'belowMinimum'
  | 'credited'
  | 'paidInApp';

/** Returns the state of a receipt's coins, or the reason why it has none. */
export function getCoinStatus(receipt: ReceiptDetail): CoinStatus {
  const { claimStatus, taxStatus, coinsAwarded, totalCop, creditedCop } = receipt;
  if (claimStatus === 'rejected') return 'claimRejected';
  if (taxStatus === 'rejected') return 'invoiceRejected';
  if (coinsAwarded > 0) return claimStatus === 'pending' ? 'pending' : 'spendable';
  if (calculateEarnedCoins(totalCop) === 0) return 'belowMinimum';
  return calculateEarnedCoins(totalCop - creditedCop) === 0 ? 'credited' : 'paidInApp';
}
