import { expect, it } from 'vitest';
import { getSpendableFunds } from './spendableFunds';

const wallet = {
  balanceCop: 50_000,
  heldBalanceCop: 10_000,
  coins: 1_500,
  pendingCoins: 200,
  heldCoins: 1_000,
};

it('excludes held funds and pending coins', () => {
  expect(getSpendableFunds(wallet)).toEqual({ balanceCop: 40_000, coins: 300 });
});

it('includes the funds held by the purchase that is being replaced', () => {
  const funds = getSpendableFunds(wallet, { paidBalance: 10_000, paidCoins: 1_000 });

  expect(funds).toEqual({ balanceCop: 50_000, coins: 1_300 });
});

it('reports no coins when the coin balance is negative', () => {
  expect(getSpendableFunds({ ...wallet, coins: -35 }).coins).toBe(0);
});
