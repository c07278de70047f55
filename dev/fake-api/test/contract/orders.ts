import { beforeEach, describe, expect, it } from 'vitest';
import { getTickets, postPurchase } from '../../../../apps/server/test/fixtures/tickets';
import { getTicketType } from '../../../../apps/server/test/fixtures/venues';
import { getWallet } from '../../../../apps/server/test/fixtures/wallets';
import { expectError } from './expectError';

const KEY_HEADERS = { 'idempotency-key': 'first-attempt' };

function submitCheckout({ checkoutUrl }, decision) {
  return fetch(`${checkoutUrl}/${decision}`, { method: 'POST', redirect: 'manual' });
}

function postTopUp(guest, amountCop) {
  return guest.post('/topups', { amountCop, paymentMethod: 'card' });
}

export function describeOrderRoutes(driver) {
  describe('GET /wallet', () => {
    it('returns the balance and coins', async () => {
      const guest = await driver.createUser({ balanceCop: 50_000, coins: 12 });

      expect(await getWallet(guest)).toEqual({
        balanceCop: 50_000,
        coins: 12,
        pendingCoins: 0,
        heldBalanceCop: 0,
        heldCoins: 0,
        pendingTopUpCop: 0,
        updatedAt: expect.any(String),
      });
    });
  });

  describe('POST /topups', () => {
    it('opens a checkout for 15 minutes', async () => {
      const { status, body } = await postTopUp(await driver.createUser(), 50_000);

      expect(status).toBe(201);
      expect(body).toEqual({
        id: expect.any(String),
        status: 'pending',
        failureCode: null,
        amountCop: 50_000,
        paymentMethod: 'card',
        checkoutUrl: expect.any(String),
        createdAt: '2027-01-09T02:00:00.000Z',
        expiresAt: '2027-01-09T02:15:00.000Z',
      });
    });

    it('adds 50,000 to the balance on approval', async () => {
      const guest = await driver.createUser();
      const { body: topUp } = await postTopUp(guest, 50_000);

      await submitCheckout(topUp, 'approve');

      expect((await guest.get(`/topups/${topUp.id}`)).body.status).toBe('paid');
      expect(await getWallet(guest)).toMatchObject({ balanceCop: 50_000, pendingTopUpCop: 0 });
    });

    it('refuses 200,000 on a balance of 4,900,000', async () => {
      const guest = await driver.createUser({ balanceCop: 4_900_000 });

      expectError(await postTopUp(guest, 200_000), 422, 'max_balance_exceeded', {
        remainingAllowanceCop: 100_000,
      });
    });

    it('refuses 9,999', async () => {
      const guest = await driver.createUser();

      expectError(await postTopUp(guest, 9_999), 422, 'invalid_input', { field: 'amountCop' });
    });
  });

  describe('POST /purchases of 40,000 tickets, with 50,000 of balance and 3,000 coins', () => {
    let guest, ticketType;

    beforeEach(async () => {
      guest = await driver.createUser({ balanceCop: 50_000, coins: 3_000 });
      ticketType = await driver.insertTicketType({ priceCop: 40_000, capacity: 2 });
    });

    it('takes 30,000 and 1,000 coins, and earns 30 coins', async () => {
      const response = await postPurchase(guest, ticketType, {
        paidBalance: 30_000,
        paidCoins: 1_000,
      });

      expect(response).toMatchObject({
        status: 201,
        body: { status: 'paid', paidCard: 0, coinsEarned: 30, tickets: [{ status: 'active' }] },
      });
      expect(await getWallet(guest)).toMatchObject({ balanceCop: 20_000, coins: 2_030 });
    });

    it('holds 10,000 of balance and one ticket while the card pays the rest', async () => {
      const { body } = await postPurchase(guest, ticketType, { paidBalance: 10_000 });

      expect(body).toMatchObject({ status: 'pending', paidCard: 30_000, tickets: [] });
      expect(await getWallet(guest)).toMatchObject({ balanceCop: 50_000, heldBalanceCop: 10_000 });
      expect(await getTicketType(guest, ticketType)).toMatchObject({ sold: 0, available: 1 });
    });

    it('issues the ticket when the card is approved', async () => {
      const { body: purchase } = await postPurchase(guest, ticketType);

      await submitCheckout(purchase, 'approve');

      expect(await getTickets(guest)).toMatchObject([{ purchaseId: purchase.id }]);
    });

    it('fails with no ticket and no charge when the card is declined', async () => {
      const { body: purchase } = await postPurchase(guest, ticketType, { paidBalance: 10_000 });

      await submitCheckout(purchase, 'decline');

      const { body } = await guest.get(`/purchases/${purchase.id}`);
      expect(body).toMatchObject({ status: 'failed', failureCode: 'declined', tickets: [] });
      expect(await getWallet(guest)).toMatchObject({ balanceCop: 50_000, heldBalanceCop: 0 });
    });

    it('replaces a pending purchase that holds the last tickets', async () => {
      await postPurchase(guest, ticketType, { quantity: 2 });

      await postPurchase(guest, ticketType, { quantity: 2 });

      const { body } = await guest.get('/purchases');
      expect(body.items).toMatchObject([{ status: 'pending' }, { failureCode: 'replaced' }]);
    });

    it('charges once for a retry with the same Idempotency-Key', async () => {
      const first = await postPurchase(guest, ticketType, { paidBalance: 40_000 }, KEY_HEADERS);

      const retry = await postPurchase(guest, ticketType, { paidBalance: 40_000 }, KEY_HEADERS);

      expect(retry.body).toEqual(first.body);
      expect(await getWallet(guest)).toMatchObject({ balanceCop: 10_000 });
    });

    it('refuses the same Idempotency-Key with another body', async () => {
      await postPurchase(guest, ticketType, { paidBalance: 40_000 }, KEY_HEADERS);

      const response = await postPurchase(guest, ticketType, { paidBalance: 0 }, KEY_HEADERS);

      expectError(response, 422, 'idempotency_key_reused');
    });

    it.each([
      [{ quantity: 3 }, 409, 'sold_out', { available: 2 }],
      [{ expectedTotalCop: 35_000 }, 409, 'price_changed', { totalCop: 40_000 }],
      [{ quantity: 2, paidBalance: 80_000 }, 422, 'insufficient_balance', { shortfallCop: 30_000 }],
      [{ paidCoins: 2_001 }, 422, 'coin_limit_exceeded', { coinLimit: 2_000 }],
      [{ quantity: 11 }, 422, 'invalid_input', { field: 'quantity' }],
    ])('refuses %j with %i %s', async (fields, status, code, details) => {
      const expectedWallet = await getWallet(guest);

      expectError(await postPurchase(guest, ticketType, fields), status, code, details);
      expect(await getWallet(guest)).toEqual(expectedWallet);
    });
  });
}
