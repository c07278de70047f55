import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allocateReceiptCoins } from './allocateReceiptCoins';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 1_000 };

/** Returns the coins of each receipt, which are confirmed and issued in order by default. */
function listCoins(receipts, spending = {}) {
  const completeReceipts = receipts.map((receipt, index) => ({
    cufe: String(index),
    issuedAt: new Date(index),
    isConfirmed: true,
    creditedCop: 0,
    ...receipt,
  }));
  const coinsByCufe = allocateReceiptCoins(completeReceipts, {
    settledCop: 0,
    purchaseTotalsCop: [],
    ...spending,
  });
  return completeReceipts.map(({ cufe }) => coinsByCufe.get(cufe));
}

function sumNumbers(numbers) {
  return numbers.reduce((sum, number) => sum + number, 0);
}

it('earns 40 coins on 100,000 of which 60,000 was paid in the app', () => {
  expect(listCoins([{ totalCop: 100_000 }], { settledCop: 60_000 })).toEqual([40]);
});

it('floors the combined total, not each receipt', () => {
  expect(listCoins([{ totalCop: 10_500 }, { totalCop: 10_500 }])).toEqual([10, 11]);
});

it('excludes only one of two receipts that equal one purchase', () => {
  const receipts = [{ totalCop: 40_000 }, { totalCop: 40_000 }];

  expect(listCoins(receipts, { purchaseTotalsCop: [40_000] })).toEqual([0, 40]);
});

it("does not let a credit note reduce another invoice's coins", () => {
  const receipts = [{ totalCop: 10_000, creditedCop: 50_000 }, { totalCop: 30_000 }];

  expect(listCoins(receipts)).toEqual([0, 30]);
});

it('allocates exactly the coins of the totals less the in-app payments', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(300_000)), fc.nat(600_000), (totals, settledCop) => {
      const receipts = totals.map((totalCop) => ({ totalCop }));

      expect(sumNumbers(listCoins(receipts, { settledCop }))).toBe(
        Math.floor(Math.max(0, sumNumbers(totals) - settledCop) / 1_000),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives confirmed receipts the same coins whatever pending claim is added', () => {
  const amountArbitrary = fc.constantFrom(999, 40_000, 85_500, 120_000);
  const spendingArbitrary = fc.record({
    settledCop: fc.nat(200_000),
    purchaseTotalsCop: fc.array(amountArbitrary, { maxLength: 2 }),
  });

  fc.assert(
    fc.property(
      fc.array(fc.record({ totalCop: amountArbitrary })),
      amountArbitrary,
      spendingArbitrary,
      (receipts, totalCop, spending) => {
        const pendingClaim = { totalCop, isConfirmed: false, issuedAt: new Date(-1) };

        const coins = listCoins([...receipts, pendingClaim], spending).slice(0, -1);

        expect(coins).toEqual(listCoins(receipts, spending));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
