import { ApiError } from '../errors';

export const COIN_VALUE_COP = 10;
const COP_PER_EARNED_COIN = 1_000;
const MAX_COIN_SHARE = 0.5;

/** `paidCop` is the part of a payment made with balance or card. */
export function calculateEarnedCoins(paidCop: number): number {
  return Math.floor(paidCop / COP_PER_EARNED_COIN);
}

export function convertCoinsToCop(coinCount: number): number {
  return coinCount * COIN_VALUE_COP;
}

/** Returns the most coins that a payment of `totalCop` accepts. */
export function calculateCoinLimit(totalCop: number): number {
  return Math.floor((totalCop * MAX_COIN_SHARE) / COIN_VALUE_COP);
}

export function assertWithinCoinLimit(totalCop: number, paidCoins: number): void {
  const coinLimit = calculateCoinLimit(totalCop);
  if (paidCoins > coinLimit) {
    throw new ApiError('coin_limit_exceeded', { details: { coinLimit } });
  }
}
