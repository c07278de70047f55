import { ApiError } from '../errors';
import {
  assertWithinCoinLimit,
  calculateCoinLimit,
  calculateEarnedCoins,
  COIN_VALUE_COP,
  convertCoinsToCop,
} from '../wallet/coins';

/** How a venue payment is paid. `paidCoins` and `coinsEarned` are coin counts; the rest is COP. */
export interface VenueTenders {
  totalCop: number;
  paidCredit: number;
  paidVoucher: number;
  paidCoins: number;
  paidBalance: number;
  coinsEarned: number;
}

/** The most that each tender may contribute. */
interface OfferedFunds {
  creditCop: number;
  voucherCop: number;
  coins: number;
}

/**
 * Applies cover credit, the voucher and coins, in that order. The remainder is `paidBalance`, which
 * can exceed the guest's balance.
 */
export function allocateVenueTenders(totalCop: number, funds: OfferedFunds): VenueTenders {
  const paidCredit = Math.min(funds.creditCop, totalCop);
  const paidVoucher = Math.min(funds.voucherCop, totalCop - paidCredit);
  const remainingCop = totalCop - paidCredit - paidVoucher;
  const paidCoins = Math.min(
    funds.coins,
    calculateCoinLimit(totalCop),
    Math.floor(remainingCop / COIN_VALUE_COP),
  );
  const paidBalance = remainingCop - convertCoinsToCop(paidCoins);
  const coinsEarned = calculateEarnedCoins(paidBalance);
  return { totalCop, paidCredit, paidVoucher, paidCoins, paidBalance, coinsEarned };
}

/** Allocates the tenders, and throws unless they take exactly the amounts in `agreed`. */
export function resolveVenueTenders(
  totalCop: number,
  funds: Omit<OfferedFunds, 'coins'>,
  agreed: { paidBalance: number; paidCoins: number; paidVoucher?: number },
): VenueTenders {
  assertWithinCoinLimit(totalCop, agreed.paidCoins);
  const tenders = allocateVenueTenders(totalCop, { ...funds, coins: agreed.paidCoins });
  const isAsAgreed =
    tenders.paidBalance === agreed.paidBalance &&
    tenders.paidCoins === agreed.paidCoins &&
    (agreed.paidVoucher === undefined || tenders.paidVoucher === agreed.paidVoucher);
  if (!isAsAgreed) {
    throw new ApiError('payment_changed', { details: { ...tenders } });
  }
  return tenders;
}
