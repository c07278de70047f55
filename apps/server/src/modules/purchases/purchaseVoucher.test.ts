import { MINUTE_MS } from '@cocuyo/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { getVoucher, postVoucherPurchase } from '../../../test/fixtures/payments';
import { postPurchase } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import { insertTicketType, insertVenue, suspendVenue } from '../../../test/fixtures/venues';
import { getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
let venue;
let guest;

beforeEach(async () => {
  venue = await insertVenue(testContext);
  guest = await createTestUser(testContext, { balanceCop: 100_000, coins: 1_000 });
});

async function getPurchase({ id }) {
  return (await guest.get(`/purchases/${id}`)).body;
}

it('loads 50,000 for 40,000 balance and 1,000 coins, and earns 40 coins', async () => {
  await postVoucherPurchase(guest, venue, 50_000, { paidBalance: 40_000, paidCoins: 1_000 });

  expect(await getVoucher(guest, venue)).toMatchObject({
    balanceCop: 50_000,
    status: 'active',
    stamps: 0,
  });
  expect(await getWallet(guest)).toMatchObject({ balanceCop: 60_000, coins: 40 });
});

it("adds a second purchase to the venue's one voucher", async () => {
  await postVoucherPurchase(guest, venue, 50_000);
  await postVoucherPurchase(guest, venue, 10_000);

  expect((await guest.get('/vouchers')).body.items).toMatchObject([{ balanceCop: 60_000 }]);
});

it.each([
  [9_999, 'invalid_input'],
  [2_000_001, 'invalid_input'],
  [100_001, 'insufficient_balance'],
])('refuses %i with %s', async (amountCop, code) => {
  expect(await postVoucherPurchase(guest, venue, amountCop)).toMatchObject({
    status: 422,
    body: { code },
  });
});

describe('with 20,000 balance and 30,000 by card', () => {
  let purchase;

  beforeEach(async () => {
    purchase = (await postVoucherPurchase(guest, venue, 50_000, { paidBalance: 20_000 })).body;
  });

  it('holds the balance and loads nothing while pending', async () => {
    expect(purchase).toMatchObject({ status: 'pending', checkoutUrl: expect.any(String) });
    expect(await getWallet(guest)).toMatchObject({ balanceCop: 100_000, heldBalanceCop: 20_000 });
    expect(await getVoucher(guest, venue)).toBeUndefined();
  });

  it('loads the voucher once for a repeated approval', async () => {
    await testContext.cardProcessor.completePayment(purchase.id, 'approved');
    await testContext.cardProcessor.sendWebhook(purchase.id);

    expect(await getVoucher(guest, venue)).toMatchObject({ balanceCop: 50_000 });
    expect(await getWallet(guest)).toMatchObject({ balanceCop: 80_000, heldBalanceCop: 0 });
  });

  it('releases the hold after 15 minutes', async () => {
    testContext.clock.advanceTime(15 * MINUTE_MS);
    await testContext.runJobs();

    expect(await getWallet(guest)).toMatchObject({ balanceCop: 100_000, heldBalanceCop: 0 });
  });

  it('refunds the card if the venue was suspended meanwhile', async () => {
    await suspendVenue(testContext, venue);

    await testContext.cardProcessor.completePayment(purchase.id, 'approved');
    await testContext.runJobs();

    expect(await getPurchase(purchase)).toMatchObject({ status: 'refunded' });
    expect(await getVoucher(guest, venue)).toBeUndefined();
  });

  it('stays pending when the guest starts a ticket purchase', async () => {
    await postPurchase(guest, await insertTicketType(testContext));

    expect(await getPurchase(purchase)).toMatchObject({ status: 'pending' });
  });

  it('is replaced by the next voucher purchase, which leaves a pending ticket purchase', async () => {
    const { body: ticketPurchase } = await postPurchase(guest, await insertTicketType(testContext));

    await postVoucherPurchase(guest, venue, 100_000);

    expect(await getPurchase(purchase)).toMatchObject({ failureCode: 'replaced' });
    expect((await guest.get('/purchases?status=pending&kind=tickets')).body.items).toMatchObject([
      { id: ticketPurchase.id },
    ]);
  });
});
