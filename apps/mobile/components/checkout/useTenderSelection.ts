import { allocatePurchaseTenders, type PurchaseTenders, type SpendableFunds } from '@cocuyo/core';
import { useState } from 'react';

export interface TenderSelection {
  funds: SpendableFunds;
  isUsingBalance: boolean;
  isUsingCoins: boolean;
  setIsUsingBalance: (isUsingBalance: boolean) => void;
  setIsUsingCoins: (isUsingCoins: boolean) => void;
  allocateTenders: (totalCop: number) => PurchaseTenders;
}

/** Splits a total among the funds that the guest has switched on. The card pays the rest. */
export function useTenderSelection(funds: SpendableFunds): TenderSelection {
  const [isUsingBalance, setIsUsingBalance] = useState(true);
  const [isUsingCoins, setIsUsingCoins] = useState(false);

  function allocateTenders(totalCop: number): PurchaseTenders {
    return allocatePurchaseTenders(totalCop, {
      balanceCop: isUsingBalance ? funds.balanceCop : 0,
      coins: isUsingCoins ? funds.coins : 0,
    });
  }

  return {
    funds,
    isUsingBalance,
    isUsingCoins,
    setIsUsingBalance,
    setIsUsingCoins,
    allocateTenders,
  };
}
