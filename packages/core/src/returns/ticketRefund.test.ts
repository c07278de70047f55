import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allocatePurchaseTenders, splitTenders } from '../purchases/purchaseTenders';
import { calculateTicketRefund } from './ticketRefund';

describe('calculateTicketRefund', () => {
  it('refunds 35,000 and 500 coins, and reverses 35, for one of four tickets at 40,000', () => {
    const ticket = { paidCoins: 500, paidBalance: 0, paidCard: 35_000 };

    expect(calculateTicketRefund(ticket, [ticket, ticket, ticket])).toEqual({
      balanceCop: 35_000,
      coins: 500,
      reversedCoins: 35,
    });
  });

  it('reverses any purchase exactly when all of its tickets are refunded', () => {
    const purchaseArbitrary = fc.record({
      priceCop: fc.integer({ min: 100, max: 500_000 }),
      quantity: fc.integer({ min: 1, max: 10 }),
      funds: fc.record({ balanceCop: fc.nat(1_000_000), coins: fc.nat(50_000) }),
    });

    fc.assert(
      fc.property(purchaseArbitrary, ({ priceCop, quantity, funds }) => {
        const tenders = allocatePurchaseTenders(priceCop * quantity, funds);
        const refunds = splitTenders(tenders, quantity).map((ticket, index, tickets) =>
          calculateTicketRefund(ticket, tickets.slice(index + 1)),
        );
        const sumField = (field) => refunds.reduce((sum, refund) => sum + refund[field], 0);

        expect(sumField('balanceCop')).toBe(tenders.paidBalance + tenders.paidCard);
        expect(sumField('coins')).toBe(tenders.paidCoins);
        expect(sumField('reversedCoins')).toBe(tenders.coinsEarned);
      }),
      { seed: 1 },
    );
  });
});
