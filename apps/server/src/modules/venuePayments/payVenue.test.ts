import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  admitGuest,
  getVenueFunds,
  getVoucher,
  insertStaffedVenue,
  postPayment,
  postVoucherPurchase,
} from '../../../test/fixtures/payments';
import { postPurchase } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import { insertTicketType } from '../../../test/fixtures/venues';
import { getTransfers, getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
let venue;

beforeEach(async () => {
  venue = await insertStaffedVenue(testContext);
});

describe('a bill of 200,000 with 30,000 credit, a 50,000 voucher and 6,000 coins', () => {
  async function payWithEveryTender() {
    const guest = await createTestUser(testContext, { balanceCop: 190_000, coins: 5_910 });
    await admitGuest(testContext, guest, venue, { creditCop: 30_000 });
    await postVoucherPurchase(guest, venue, 50_000);
    const tenders = { paidBalance: 60_000, paidCoins: 6_000, useVoucher: true };
    return { guest, payment: (await postPayment(guest, venue, 200_000, tenders)).body };
  }

  it('takes 60,000 from the balance and earns 60 coins', async () => {
    const { guest, payment } = await payWithEveryTender();

    expect(payment).toMatchObject({
      paidCredit: 30_000,
      paidVoucher: 50_000,
      paidCoins: 6_000,
      paidBalance: 60_000,
      coinsEarned: 60,
    });
    expect(await getVenueFunds(guest, venue)).toMatchObject({
      creditCop: 0,
      voucherCop: 0,
      coins: 60,
      balanceCop: 40_000,
    });
  });

  it('owes the venue 170,000, which is everything but the credit', async () => {
    const { guest } = await payWithEveryTender();

    const transfers = await getTransfers(testContext, guest);
    const sales = transfers.filter(({ destinationKind }) => destinationKind === 'venue_sales');
    expect(sales.map(({ amount }) => amount)).toEqual([50_000, 60_000, 60_000]);
  });
});

it('earns 85 coins for 85,500 from the balance', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 100_000 });

  await postPayment(guest, venue, 85_500);

  expect(await getWallet(guest)).toMatchObject({ balanceCop: 14_500, coins: 85 });
});

it('leaves the voucher untouched when the guest switches it off', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 100_000 });
  await postVoucherPurchase(guest, venue, 50_000);

  await postPayment(guest, venue, 30_000, { useVoucher: false });

  expect(await getVenueFunds(guest, venue)).toMatchObject({
    voucherCop: 50_000,
    balanceCop: 20_000,
  });
});

it("uses neither another venue's credit nor its voucher", async () => {
  const otherVenue = await insertStaffedVenue(testContext);
  const guest = await createTestUser(testContext, { balanceCop: 200_000 });
  await admitGuest(testContext, guest, otherVenue);
  await postVoucherPurchase(guest, otherVenue, 50_000);

  const { body } = await postPayment(guest, venue, 30_000);

  expect(body).toMatchObject({ paidCredit: 0, paidVoucher: 0, paidBalance: 30_000 });
});

it.each([
  ['insufficient_balance', 422, 100_001, {}],
  ['insufficient_coins', 422, 40_000, { paidCoins: 1_001, paidBalance: 29_990 }],
  ['coin_limit_exceeded', 422, 10_000, { paidCoins: 501, paidBalance: 4_990 }],
  ['payment_changed', 409, 40_000, { paidBalance: 39_999 }],
  ['invalid_input', 422, 0, {}],
  ['invalid_input', 422, 20_000_001, {}],
  ['invalid_input', 422, 40_000, { billId: randomUUID() }],
  ['not_found', 404, 40_000, { venueId: randomUUID() }],
])(
  'refuses with %s (%i) for a total of %i and changes nothing',
  async (code, status, totalCop, overrides) => {
    const guest = await createTestUser(testContext, { balanceCop: 100_000, coins: 1_000 });

    const response = await postPayment(guest, venue, totalCop, overrides);

    expect(response).toMatchObject({ status, body: { code } });
    expect(await getWallet(guest)).toMatchObject({ balanceCop: 100_000, coins: 1_000 });
  },
);

it('refuses a payment to a suspended venue', async () => {
  const suspendedVenue = await insertStaffedVenue(testContext, { status: 'suspended' });
  const guest = await createTestUser(testContext, { balanceCop: 100_000 });

  const { body } = await postPayment(guest, suspendedVenue, 30_000);

  expect(body.code).toBe('venue_not_accepting_payments');
});

it('does not spend balance that a pending purchase holds', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 30_000 });
  await postPurchase(guest, await insertTicketType(testContext), { paidBalance: 25_000 });

  const { body } = await postPayment(guest, venue, 10_000);

  expect(body).toMatchObject({ code: 'insufficient_balance', details: { shortfallCop: 5_000 } });
});

it('does not spend pending coins', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 30_000 });
  await testContext.database.$client.query(
    'update wallets set pending_coins = 500 where user_id = $1',
    [guest.id],
  );

  const { body } = await postPayment(guest, venue, 10_000, { paidCoins: 500, paidBalance: 5_000 });

  expect(body.code).toBe('insufficient_coins');
});

it('charges once when a payment is retried with its key', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 100_000 });
  const headers = { 'idempotency-key': 'retry' };

  const firstResponse = await postPayment(guest, venue, 30_000, {}, headers);
  const retryResponse = await postPayment(guest, venue, 30_000, {}, headers);

  expect(retryResponse.body).toEqual(firstResponse.body);
  expect(await getWallet(guest)).toMatchObject({ balanceCop: 70_000 });
});

it('shows a payment only to its payer', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 100_000 });
  const otherGuest = await createTestUser(testContext);
  const { body: payment } = await postPayment(guest, venue, 30_000);

  expect((await guest.get(`/payments/${payment.id}`)).body).toEqual(payment);
  expect((await otherGuest.get(`/payments/${payment.id}`)).status).toBe(404);
  expect((await otherGuest.get('/payments')).body.items).toEqual([]);
});

describe('two phones at once', () => {
  async function payTwiceAtOnce(guest, totalCop, overrides) {
    const responses = await Promise.all([
      postPayment(guest, venue, totalCop, overrides),
      postPayment(guest, venue, totalCop, overrides),
    ]);
    return responses.map(({ body }) => body.code ?? body.status).sort();
  }

  it('spend one balance once', async () => {
    const guest = await createTestUser(testContext, { balanceCop: 50_000 });

    expect(await payTwiceAtOnce(guest, 30_000)).toEqual(['insufficient_balance', 'paid']);
    expect(await getWallet(guest)).toMatchObject({ balanceCop: 20_000 });
  });

  it('spend one cover credit once', async () => {
    const guest = await createTestUser(testContext, { balanceCop: 140_000 });
    await admitGuest(testContext, guest, venue, { creditCop: 30_000 });

    expect(await payTwiceAtOnce(guest, 20_000, { paidBalance: 0 })).toEqual([
      'paid',
      'payment_changed',
    ]);
    expect(await getVenueFunds(guest, venue)).toMatchObject({
      creditCop: 10_000,
      balanceCop: 100_000,
    });
  });

  it('spend one voucher once', async () => {
    const guest = await createTestUser(testContext, { balanceCop: 150_000 });
    await postVoucherPurchase(guest, venue, 50_000);

    expect(await payTwiceAtOnce(guest, 30_000, { paidBalance: 0 })).toEqual([
      'paid',
      'payment_changed',
    ]);
    expect(await getVoucher(guest, venue)).toMatchObject({ balanceCop: 20_000 });
  });
});
