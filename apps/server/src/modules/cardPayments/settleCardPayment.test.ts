import { MINUTE_MS } from '@cocuyo/core';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/createApiClient';
import { buyTickets, getTickets, postPurchase } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import { getTicketType, insertTicketType } from '../../../test/fixtures/venues';
import { getTransfers, getWallet, postTopUp } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { findCardPayment } from './findCardPayment';

const testContext = setUpTestServer();

/** Holds the only ticket, of 40,000, as 10,000 of balance, 1,000 coins and 20,000 by card. */
async function startMixedPurchase() {
  const guest = await createTestUser(testContext, { balanceCop: 10_000, coins: 1_000 });
  const ticketType = await insertTicketType(testContext, { priceCop: 40_000, capacity: 1 });
  const tenders = { paidBalance: 10_000, paidCoins: 1_000 };
  const { body: purchase } = await postPurchase(guest, ticketType, tenders);
  return { guest, ticketType, tenders, purchase };
}

async function getPurchase(guest, { id }) {
  return (await guest.get(`/purchases/${id}`)).body;
}

function approvePayment({ id }) {
  return testContext.cardProcessor.completePayment(id, 'approved');
}

function declinePayment({ id }) {
  return testContext.cardProcessor.completePayment(id, 'declined');
}

async function runJobsAfterMinutes(minuteCount) {
  testContext.clock.advanceTime(minuteCount * MINUTE_MS);
  await testContext.runJobs();
}

describe('a pending card purchase', () => {
  it('asks the processor for the card part only', async () => {
    const { purchase } = await startMixedPurchase();

    expect(testContext.cardProcessor.getPayment(purchase.id)).toMatchObject({
      amount: 20_000,
      currency: 'COP',
    });
  });

  it('holds capacity, balance and coins', async () => {
    const { guest, ticketType } = await startMixedPurchase();

    expect(await getTicketType(guest, ticketType)).toMatchObject({ sold: 0, available: 0 });
    expect(await getWallet(guest)).toMatchObject({ heldBalanceCop: 10_000, heldCoins: 1_000 });
  });

  it('releases its holds after 15 minutes, even while the processor is down', async () => {
    const { guest, ticketType, purchase } = await startMixedPurchase();
    testContext.cardProcessor.availability = 'failing';

    await runJobsAfterMinutes(15);

    expect(await getPurchase(guest, purchase)).toMatchObject({ failureCode: 'expired' });
    expect(await getTicketType(guest, ticketType)).toMatchObject({ available: 1 });
    expect(await getWallet(guest)).toMatchObject({ heldBalanceCop: 0, heldCoins: 0 });
  });

  it('is replaced by a new purchase, which can use what it held', async () => {
    const { guest, ticketType, tenders, purchase } = await startMixedPurchase();

    const response = await postPurchase(guest, ticketType, tenders);

    expect(response.body.status).toBe('pending');
    expect(await getPurchase(guest, purchase)).toMatchObject({ failureCode: 'replaced' });
  });

  it('cannot be cancelled by another user', async () => {
    const { guest, purchase } = await startMixedPurchase();
    const otherGuest = await createTestUser(testContext);

    const response = await otherGuest.post(`/purchases/${purchase.id}/cancel`);

    expect(response.status).toBe(404);
    expect(await getPurchase(guest, purchase)).toMatchObject({ status: 'pending' });
  });

  it('fails and releases its holds when the processor cannot open a checkout', async () => {
    testContext.cardProcessor.availability = 'failing';

    const { guest, purchase } = await startMixedPurchase();

    expect(purchase).toMatchObject({ status: 'failed', failureCode: 'gateway_unavailable' });
    expect(await getWallet(guest)).toMatchObject({ heldBalanceCop: 0, heldCoins: 0 });
  });
});

describe('an approval', () => {
  it("issues the ticket when the hosted page's Approve button is pressed", async () => {
    const { guest, purchase } = await startMixedPurchase();

    await fetch(`${purchase.checkoutUrl}/approve`, { method: 'POST' });

    expect(await getPurchase(guest, purchase)).toMatchObject({
      status: 'paid',
      tickets: [{ status: 'active' }],
    });
  });

  it('is found once by polling when its webhook is lost', async () => {
    const { guest, purchase } = await startMixedPurchase();
    testContext.cardProcessor.getPayment(purchase.id).status = 'approved';

    await runJobsAfterMinutes(1);
    await runJobsAfterMinutes(1);

    expect(await getTickets(guest)).toHaveLength(1);
  });

  it('is found when the guest returns from the hosted page', async () => {
    const { guest, purchase } = await startMixedPurchase();
    const payment = testContext.cardProcessor.getPayment(purchase.id);
    payment.status = 'approved';

    const response = await fetch(payment.redirectUrl, { redirect: 'manual' });

    expect(response.headers.get('location')).toBe('cocuyo://payment-return');
    expect(await getTickets(guest)).toHaveLength(1);
  });

  it.each([{ amount: 200 }, { currency: 'USD' }])('is refunded if it has %j', async (mismatch) => {
    const { guest, purchase } = await startMixedPurchase();
    Object.assign(testContext.cardProcessor.getPayment(purchase.id), mismatch);

    await approvePayment(purchase);
    await testContext.runJobs();

    expect(await getPurchase(guest, purchase)).toMatchObject({ status: 'refunded', tickets: [] });
  });

  it('is refunded if the guest had cancelled the purchase', async () => {
    const { guest, purchase } = await startMixedPurchase();
    await guest.post(`/purchases/${purchase.id}/cancel`);

    await approvePayment(purchase);
    await testContext.runJobs();

    expect(await getPurchase(guest, purchase)).toMatchObject({ status: 'refunded', tickets: [] });
  });
});

describe('an approval 30 minutes after the hold expired', () => {
  async function startExpiredPurchaseOfSoldOutTicket() {
    const { guest, ticketType, purchase } = await startMixedPurchase();
    await runJobsAfterMinutes(45);
    await buyTickets(await createTestUser(testContext, { balanceCop: 40_000 }), ticketType);
    return { guest, purchase };
  }

  it('issues the ticket if it is still available', async () => {
    const { guest, purchase } = await startMixedPurchase();
    await runJobsAfterMinutes(45);

    await approvePayment(purchase);

    expect(await getTickets(guest)).toHaveLength(1);
  });

  it('is refunded if the account was erased meanwhile', async () => {
    const guest = await createTestUser(testContext, { erasureDueAt: testContext.clock.getNow() });
    const { body: topUp } = await postTopUp(guest, 50_000);
    await runJobsAfterMinutes(45);

    await approvePayment(topUp);
    await testContext.runJobs();

    expect(testContext.cardProcessor.getPayment(topUp.id).status).toBe('refunded');
  });

  it('is acknowledged and refunded if the ticket was sold meanwhile', async () => {
    const { guest, purchase } = await startExpiredPurchaseOfSoldOutTicket();

    const webhookResponse = await approvePayment(purchase);
    await testContext.runJobs();

    expect(webhookResponse.status).toBe(200);
    expect(testContext.cardProcessor.getPayment(purchase.id).status).toBe('refunded');
    expect(await getWallet(guest)).toMatchObject({ balanceCop: 10_000, coins: 1_000 });
  });

  it('records a refund that fails, and retries it', async () => {
    const { purchase } = await startExpiredPurchaseOfSoldOutTicket();
    await approvePayment(purchase);
    testContext.cardProcessor.availability = 'failing';
    await testContext.runJobs();
    const failedRefund = await findCardPayment(testContext.database, purchase.id);

    testContext.cardProcessor.availability = 'available';
    await testContext.skipJobBackoff();
    await testContext.runJobs();

    expect(failedRefund.refundError).toContain('503');
    expect(testContext.cardProcessor.getPayment(purchase.id).status).toBe('refunded');
  });
});

describe('a decline', () => {
  it('fails the purchase with no ticket and no ledger change', async () => {
    const { guest, purchase } = await startMixedPurchase();

    await declinePayment(purchase);

    expect(await getPurchase(guest, purchase)).toMatchObject({ status: 'failed', tickets: [] });
    const transfers = await getTransfers(testContext, guest);
    expect(transfers.filter(({ refId }) => refId === purchase.id)).toEqual([]);
  });

  it('debits each tender once and earns 30 coins when the payment is then approved', async () => {
    const { guest, purchase } = await startMixedPurchase();
    await declinePayment(purchase);

    await approvePayment(purchase);

    const transfers = await getTransfers(testContext, guest);
    expect(transfers.filter(({ refId }) => refId === purchase.id)).toMatchObject([
      { sourceKind: 'coins', amount: 1_000 },
      { sourceKind: 'network_coin_funding', amount: 10_000 },
      { sourceKind: 'balance', amount: 10_000 },
      { sourceKind: 'card_processor', amount: 20_000 },
      { type: 'earn', amount: 30 },
    ]);
  });
});

describe('the webhook', () => {
  it('refuses a wrong signature', async () => {
    const { purchase } = await startMixedPurchase();

    const response = await createApiClient(testContext).post(
      '/card-payments/webhook',
      { reference: purchase.id },
      { 'x-signature': '0'.repeat(64) },
    );

    expect(response.status).toBe(403);
  });

  it('issues nothing while the lookup says that the payment is pending', async () => {
    const { guest, purchase } = await startMixedPurchase();

    await testContext.cardProcessor.sendWebhook(purchase.id);

    expect(await getPurchase(guest, purchase)).toMatchObject({ status: 'pending', tickets: [] });
  });
});
