import {
  allocateVenueTenders,
  type VenueFunds,
  type VenuePaymentRequest,
  type VenueTenders,
} from '@cocuyo/core';
import { useState } from 'react';

export interface VenueTenderSelection {
  funds: VenueFunds;
  isUsingVoucher: boolean;
  isUsingCoins: boolean;
  setIsUsingVoucher: (isUsingVoucher: boolean) => void;
  setIsUsingCoins: (isUsingCoins: boolean) => void;
  allocateTenders: (totalCop: number) => VenueTenders;
  /** Returns the fields of the request by which the guest agrees to those tenders. */
  getAgreedTenders: (totalCop: number) => VenuePaymentRequest;
}

/** Splits a total among the funds that the guest has switched on. The balance pays the rest. */
export function useVenueTenderSelection(
  funds: VenueFunds,
  initialRequest: VenuePaymentRequest | undefined,
): VenueTenderSelection {
  const [isUsingVoucher, setIsUsingVoucher] = useState(initialRequest?.useVoucher ?? true);
  const [isUsingCoins, setIsUsingCoins] = useState(Boolean(initialRequest?.paidCoins));

  function allocateTenders(totalCop: number): VenueTenders {
    return allocateVenueTenders(totalCop, {
      creditCop: funds.creditCop,
      voucherCop: isUsingVoucher ? funds.voucherCop : 0,
      coins: isUsingCoins ? funds.coins : 0,
    });
  }

  function getAgreedTenders(totalCop: number): VenuePaymentRequest {
    const { paidBalance, paidCoins, paidVoucher } = allocateTenders(totalCop);
    return { paidBalance, paidCoins, paidVoucher, useVoucher: isUsingVoucher };
  }

  return {
    funds,
    isUsingVoucher,
    isUsingCoins,
    setIsUsingVoucher,
    setIsUsingCoins,
    allocateTenders,
    getAgreedTenders,
  };
}
