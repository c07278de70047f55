import { describe, expect, it } from 'vitest';
import { getTickets, postPurchase } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import {
  getTicketType,
  insertEvent,
  insertTicketType,
  insertVenue,
} from '../../../test/fixtures/venues';
import { getTransfers, getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { auditLedger } from '../ledger/auditLedger';

const testContext = setUpTestServer();

function createGuests(guestCount, funds) {
  return Promise.all(Array.from({ length: guestCount }, () => createTestUser(testContext, funds)));
}

it('issues one ticket for each unit', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 120_000 });
  const ticketType = await insertTicketType(testContext, { priceCop: 40_000 });

  const { body } = await postPurchase(guest, ticketType, { quantity: 3, paidBalance: 120_000 });

  expect(body.status).toBe('paid');
  expect(new Set(body.tickets.map((ticket) => ticket.qrSecret)).size).toBe(3);
});

it('debits 30,000 and 1,000 coins for a ticket of 40,000, and earns 30 coins', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 50_000, coins: 1_000 });
  const ticketType = await insertTicketType(testContext, { priceCop: 40_000 });

  await postPurchase(guest, ticketType, { paidBalance: 30_000, paidCoins: 1_000 });

  expect(await getWallet(guest)).toMatchObject({ balanceCop: 20_000, coins: 30 });
});

it('issues a free ticket without a payment', async () => {
  const guest = await createTestUser(testContext);
  const ticketType = await insertTicketType(testContext, { priceCop: 0, creditCop: 0 });

  const { body } = await postPurchase(guest, ticketType);

  expect(body).toMatchObject({ status: 'paid', tickets: [{ status: 'active' }] });
});

it.each([
  ['insufficient_balance', 422, { paidBalance: 40_000 }],
  ['insufficient_coins', 422, { paidBalance: 38_990, paidCoins: 101 }],
  ['coin_limit_exceeded', 422, { paidCoins: 2_001 }],
  ['price_changed', 409, { expectedTotalCop: 35_000, paidBalance: 35_000 }],
  ['sold_out', 409, { quantity: 6 }],
  ['invalid_input', 422, { quantity: 11 }],
])('refuses with %s and changes nothing', async (code, status, request) => {
  const guest = await createTestUser(testContext, { balanceCop: 39_999, coins: 100 });
  const ticketType = await insertTicketType(testContext, { priceCop: 40_000, capacity: 5 });
  const walletBefore = await getWallet(guest);

  const response = await postPurchase(guest, ticketType, request);

  expect(response).toMatchObject({ status, body: { code } });
  expect(await getWallet(guest)).toEqual(walletBefore);
  expect(await getTicketType(guest, ticketType)).toMatchObject({ available: 5 });
});

it('refuses an event that has ended', async () => {
  const guest = await createTestUser(testContext);
  const event = await insertEvent(testContext);
  const ticketType = await insertTicketType(testContext, { event });
  testContext.clock.setTime(event.endsAt);

  const response = await postPurchase(guest, ticketType);

  expect(response).toMatchObject({ status: 409, body: { code: 'event_ended' } });
});

it('refuses an event of a suspended venue', async () => {
  const guest = await createTestUser(testContext);
  const venue = await insertVenue(testContext, { status: 'suspended' });
  const event = await insertEvent(testContext, { venueId: venue.id });

  const response = await postPurchase(guest, await insertTicketType(testContext, { event }));

  expect(response).toMatchObject({ status: 409, body: { code: 'not_on_sale' } });
});

it('hides a purchase from another user', async () => {
  const [buyer, otherGuest] = await createGuests(2);
  const { body: purchase } = await postPurchase(buyer, await insertTicketType(testContext));

  expect((await otherGuest.get(`/purchases/${purchase.id}`)).status).toBe(404);
});

describe('with an Idempotency-Key', () => {
  const headers = { 'idempotency-key': 'purchase-1' };

  it('charges once and returns the same tickets to every retry', async () => {
    const guest = await createTestUser(testContext, { balanceCop: 200_000 });
    const ticketType = await insertTicketType(testContext, { priceCop: 40_000 });
    const request = { quantity: 2, paidBalance: 80_000 };

    const [first, retry] = await Promise.all([
      postPurchase(guest, ticketType, request, headers),
      postPurchase(guest, ticketType, request, headers),
    ]);

    expect(retry.body).toEqual(first.body);
    expect(await getTickets(guest)).toHaveLength(2);
    expect(await getWallet(guest)).toMatchObject({ balanceCop: 120_000 });
  });

  it('returns the same checkout to the retry of a card purchase', async () => {
    const guest = await createTestUser(testContext);
    const ticketType = await insertTicketType(testContext);
    const first = await postPurchase(guest, ticketType, {}, headers);

    const retry = await postPurchase(guest, ticketType, {}, headers);

    expect(retry.body).toEqual({ ...first.body, status: 'pending' });
  });

  it('refuses the same key with another body', async () => {
    const guest = await createTestUser(testContext);
    const ticketType = await insertTicketType(testContext);
    await postPurchase(guest, ticketType, { quantity: 1 }, headers);

    const response = await postPurchase(guest, ticketType, { quantity: 2 }, headers);

    expect(response).toMatchObject({ status: 422, body: { code: 'idempotency_key_reused' } });
  });
});

describe('with simultaneous buyers', () => {
  it('sells exactly 50 tickets to 200 buyers and keeps every wallet equal to its ledger', async () => {
    const guests = await createGuests(200, { balanceCop: 40_000 });
    const ticketType = await insertTicketType(testContext, { priceCop: 40_000, capacity: 50 });

    const responses = await Promise.all(
      guests.map((guest) => postPurchase(guest, ticketType, { paidBalance: 40_000 })),
    );

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(50);
    expect(responses.filter(({ body }) => body.code === 'sold_out')).toHaveLength(150);
    expect(await getTicketType(guests[0], ticketType)).toMatchObject({ sold: 50 });
    expect(await auditLedger(testContext.database)).toEqual([]);
  });

  it('gives the last 2 tickets to one of 20 balance and card buyers, and charges no other', async () => {
    const guests = await createGuests(20, { balanceCop: 80_000 });
    const ticketType = await insertTicketType(testContext, { capacity: 10, sold: 8 });
    testContext.cardProcessor.payments.clear();

    const responses = await Promise.all(
      guests.map((guest, index) =>
        postPurchase(guest, ticketType, { quantity: 2, paidBalance: index % 2 ? 80_000 : 0 }),
      ),
    );

    const refusedGuests = guests.filter((_guest, index) => responses[index].status === 409);
    expect(refusedGuests).toHaveLength(19);
    expect(testContext.cardProcessor.payments.size).toBeLessThanOrEqual(1);
    for (const guest of refusedGuests) {
      expect(await getTransfers(testContext, guest)).toMatchObject([{ type: 'topup' }]);
    }
  });

  it('lets only one of two phones spend the same balance', async () => {
    const guest = await createTestUser(testContext, { balanceCop: 40_000 });
    const ticketType = await insertTicketType(testContext, { priceCop: 40_000 });

    const responses = await Promise.all([
      postPurchase(guest, ticketType, { paidBalance: 40_000 }),
      postPurchase(guest, ticketType, { paidBalance: 40_000 }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });
});
