import { allocatePurchaseTenders, type PurchaseTenders, type SpendableFunds } from '@cocuyo/core';
import { useState } from 'react';

export interface TenderSelection {
  funds: SpendableFunds;
  tenders: PurchaseTenders;
  isUsingBalance: boolean;
  isUsingCoins: boolean;
  setIsUsingBalance: (isUsingBalance: boolean) => void;
  setIsUsingCoins: (isUsingCoins: boolean) => void;
}

/** Splits `totalCop` among the funds that the guest has switched on. The card pays the rest. */
export function useTenderSelection(totalCop: number, funds: SpendableFunds): TenderSelection {
  const [isUsingBalance, setIsUsingBalance] = useState(true);
  const [isUsingCoins, setIsUsingCoins] = useState(false);
  const tenders = allocatePurchaseTenders(totalCop, {
    balanceCop: isUsingBalance ? funds.balanceCop : 0,
    coins: isUsingCoins ? funds.coins : 0,
  });
  return { funds, tenders, isUsingBalance, isUsingCoins, setIsUsingBalance, setIsUsingCoins };
}
