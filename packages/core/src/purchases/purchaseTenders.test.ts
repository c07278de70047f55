import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MIN_TICKET_PRICE_COP } from '../events/limits';
import { allocatePurchaseTenders, resolvePurchaseTenders, splitTenders } from './purchaseTenders';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1_000 };

const purchaseArbitrary = fc
  .record({
    priceCop: fc.integer({ min: MIN_TICKET_PRICE_COP, max: 300_000 }),
    quantity: fc.integer({ min: 1, max: 10 }),
    funds: fc.record({ balanceCop: fc.nat(2_000_000), coins: fc.nat(100_000) }),
  })
  .map(({ priceCop, quantity, funds }) => ({
    priceCop,
    quantity,
    tenders: allocatePurchaseTenders(priceCop * quantity, funds),
  }));

function calculateValueCop({ paidCoins, paidBalance, paidCard }) {
  return paidCoins * 10 + paidBalance + paidCard;
}

describe('resolvePurchaseTenders', () => {
  it('charges the remainder to the card and earns nothing on the coins', () => {
    const tenders = resolvePurchaseTenders(40_000, { paidBalance: 10_000, paidCoins: 1_000 });

    expect(tenders).toMatchObject({ paidCard: 20_000, coinsEarned: 30 });
  });

  it('rejects coins worth more than half of the total', () => {
    expect(() => resolvePurchaseTenders(40_000, { paidBalance: 0, paidCoins: 2_001 })).toThrow(
      expect.objectContaining({ code: 'coin_limit_exceeded' }),
    );
  });

  it('rejects balance and coins that exceed the total', () => {
    expect(() => resolvePurchaseTenders(40_000, { paidBalance: 40_000, paidCoins: 1 })).toThrow(
      expect.objectContaining({ code: 'tenders_exceed_total' }),
    );
  });
});

describe('allocatePurchaseTenders', () => {
  it('applies coins up to half of the total, then the balance, then the card', () => {
    const tenders = allocatePurchaseTenders(40_000, { balanceCop: 15_000, coins: 9_000 });

    expect(tenders).toMatchObject({ paidCoins: 2_000, paidBalance: 15_000, paidCard: 5_000 });
  });

  it('always adds up to the total', () => {
    fc.assert(
      fc.property(purchaseArbitrary, ({ tenders }) => {
        expect(calculateValueCop(tenders)).toBe(tenders.totalCop);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('splitTenders', () => {
  it('gives each ticket a share worth its price', () => {
    fc.assert(
      fc.property(purchaseArbitrary, ({ priceCop, quantity, tenders }) => {
        const shareValues = splitTenders(tenders, quantity).map(calculateValueCop);
        expect(shareValues).toEqual(Array(quantity).fill(priceCop));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(['paidCoins', 'paidBalance', 'paidCard'])(
    'divides %s into non-negative parts without losing any',
    (tender) => {
      fc.assert(
        fc.property(purchaseArbitrary, ({ quantity, tenders }) => {
          const amounts = splitTenders(tenders, quantity).map((share) => share[tender]);
          expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
          expect(amounts.reduce((sum, amount) => sum + amount)).toBe(tenders[tender]);
        }),
        PROPERTY_OPTIONS,
      );
    },
  );
});
