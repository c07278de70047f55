import { convertCoinsToCop, type TenderAmounts } from '@cocuyo/core';
import {
  CARD_PROCESSOR_ACCOUNT,
  COIN_FUNDING_ACCOUNT,
  type LedgerAccount,
  NETWORK_COINS_ACCOUNT,
} from './accounts';
import type { Transfer } from './postTransfers';

/** Returns the transfers by which `userId` pays `payee` with `tenders` and earns coins. */
export function createTenderTransfers(
  userId: string,
  payee: LedgerAccount,
  { paidCoins, paidBalance, paidCard, coinsEarned }: TenderAmounts & { coinsEarned: number },
): Transfer[] {
  const balance: LedgerAccount = { kind: 'balance', id: userId };
  const coins: LedgerAccount = { kind: 'coins', id: userId };
  const coinValueCop = convertCoinsToCop(paidCoins);

  return [
    { type: 'spend', source: coins, destination: NETWORK_COINS_ACCOUNT, amount: paidCoins },
    { type: 'pay', source: COIN_FUNDING_ACCOUNT, destination: payee, amount: coinValueCop },
    { type: 'pay', source: balance, destination: payee, amount: paidBalance },
    { type: 'pay', source: CARD_PROCESSOR_ACCOUNT, destination: payee, amount: paidCard },
    { type: 'earn', source: NETWORK_COINS_ACCOUNT, destination: coins, amount: coinsEarned },
  ];
}
