import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allocateVenueTenders, resolveVenueTenders } from './venueTenders';

it('takes 60,000 balance for 200,000 with 30,000 credit, a 50,000 voucher and 6,000 coins', () => {
  const funds = { creditCop: 30_000, voucherCop: 50_000, coins: 6_000 };

  expect(allocateVenueTenders(200_000, funds)).toEqual({
    totalCop: 200_000,
    paidCredit: 30_000,
    paidVoucher: 50_000,
    paidCoins: 6_000,
    paidBalance: 60_000,
    coinsEarned: 60,
  });
});

it('uses up credit before the voucher, and the voucher before coins', () => {
  const funds = { creditCop: 30_000, voucherCop: 50_000, coins: 6_000 };

  expect(allocateVenueTenders(45_000, funds)).toMatchObject({
    paidCredit: 30_000,
    paidVoucher: 15_000,
    paidCoins: 0,
  });
});

it('caps coins at half of the total, not of the remainder', () => {
  const funds = { creditCop: 30_000, voucherCop: 0, coins: 9_000 };

  expect(allocateVenueTenders(100_000, funds)).toMatchObject({
    paidCoins: 5_000,
    paidBalance: 20_000,
  });
});

it('refuses agreed coins that new credit has made unnecessary', () => {
  const funds = { creditCop: 30_000, voucherCop: 0 };

  expect(() => resolveVenueTenders(30_000, funds, { paidCoins: 1_000, paidBalance: 0 })).toThrow(
    expect.objectContaining({ code: 'payment_changed' }),
  );
});

describe('for any total and funds', () => {
  const fundsArbitrary = fc.record({
    creditCop: fc.nat(100_000),
    voucherCop: fc.nat(100_000),
    coins: fc.nat(20_000),
  });

  function assertProperty(checkTenders) {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 400_000 }), fundsArbitrary, (totalCop, funds) => {
        checkTenders(allocateVenueTenders(totalCop, funds), funds);
      }),
      { seed: 1 },
    );
  }

  it('the tenders add up to the total', () => {
    assertProperty(({ totalCop, paidCredit, paidVoucher, paidCoins, paidBalance }) =>
      expect(paidCredit + paidVoucher + paidCoins * 10 + paidBalance).toBe(totalCop),
    );
  });

  it('every amount is a non-negative integer', () => {
    assertProperty((tenders) =>
      expect(
        Object.values(tenders).filter((amount) => !Number.isInteger(amount) || amount < 0),
      ).toEqual([]),
    );
  });

  it("the server accepts the app's preview", () => {
    assertProperty((tenders, funds) =>
      expect(resolveVenueTenders(tenders.totalCop, funds, tenders)).toEqual(tenders),
    );
  });
});
