import { DAY_MS } from '@cocuyo/core';
import { describe, expect, it } from 'vitest';
import {
  createAcceptedGift,
  createPendingGift,
  createTicketHolder,
  getNotifications,
  insertAdvanceTicketType,
} from '../../../test/fixtures/gifts';
import { buyTickets, postPurchase } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import { getTicketType } from '../../../test/fixtures/venues';
import { getWallet, postTopUp } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

function postReturn(guest, ticket, headers = {}) {
  return guest.post(`/tickets/${ticket.id}/return`, undefined, headers);
}

async function getReturnPreview(guest, ticket) {
  return (await guest.get(`/tickets/${ticket.id}/return-preview`)).body;
}

async function buyAdvanceTicket(terms = {}) {
  return createTicketHolder(testContext, await insertAdvanceTicketType(testContext, terms));
}

describe('a return', () => {
  it('marks the ticket as returned and adds its price of 40,000 to the balance', async () => {
    const { guest, ticket } = await buyAdvanceTicket({ priceCop: 40_000 });

    const response = await postReturn(guest, ticket);

    expect(response.body.status).toBe('returned');
    expect(await getWallet(guest)).toMatchObject({ balanceCop: 40_000 });
  });

  it('restores a wallet that paid 30,000 and 1,000 coins', async () => {
    const guest = await createTestUser(testContext, { balanceCop: 30_000, coins: 1_000 });
    const ticketType = await insertAdvanceTicketType(testContext, { priceCop: 40_000 });
    const { body } = await postPurchase(guest, ticketType, {
      paidBalance: 30_000,
      paidCoins: 1_000,
    });

    await postReturn(guest, body.tickets[0]);

    expect(await getWallet(guest)).toMatchObject({ balanceCop: 30_000, coins: 1_000 });
  });

  it('refunds 33,500 and releases one unit for each of three tickets, reversing 100 coins', async () => {
    const guest = await createTestUser(testContext, { balanceCop: 100_500 });
    const ticketType = await insertAdvanceTicketType(testContext, { priceCop: 33_500 });

    const states = [];
    for (const ticket of await buyTickets(guest, ticketType, 3)) {
      await postReturn(guest, ticket);
      states.push({ ...(await getWallet(guest)), ...(await getTicketType(guest, ticketType)) });
    }

    expect(states).toMatchObject([
      { balanceCop: 33_500, coins: 67, sold: 2 },
      { balanceCop: 67_000, coins: 33, sold: 1 },
      { balanceCop: 100_500, coins: 0, sold: 0 },
    ]);
  });

  it('reverses exactly 100 coins when three tickets at 33,500 are returned at once', async () => {
    const guest = await createTestUser(testContext, { balanceCop: 100_500 });
    const ticketType = await insertAdvanceTicketType(testContext, { priceCop: 33_500 });
    const tickets = await buyTickets(guest, ticketType, 3);

    await Promise.all(tickets.map((ticket) => postReturn(guest, ticket)));

    expect(await getWallet(guest)).toMatchObject({ balanceCop: 100_500, coins: 0 });
  });

  it('makes the coin balance negative if the 40 coins earned were spent', async () => {
    const { guest, ticket } = await buyAdvanceTicket({ priceCop: 40_000 });
    const cheapType = await insertAdvanceTicketType(testContext, { priceCop: 800, creditCop: 0 });
    const { body: purchase } = await postPurchase(guest, cheapType, { paidCoins: 40 });
    await testContext.cardProcessor.completePayment(purchase.id, 'approved');

    await postReturn(guest, ticket);

    expect(await getWallet(guest)).toMatchObject({ coins: -40 });
  });

  it('marks the purchase as refunded with its last ticket', async () => {
    const { guest, ticket } = await buyAdvanceTicket();

    await postReturn(guest, ticket);

    expect((await guest.get(`/purchases/${ticket.purchaseId}`)).body.status).toBe('refunded');
  });

  it('refunds once when it is requested twice at once', async () => {
    const { guest, ticket } = await buyAdvanceTicket({ priceCop: 40_000 });

    const responses = await Promise.all([postReturn(guest, ticket), postReturn(guest, ticket)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await getWallet(guest)).toMatchObject({ balanceCop: 40_000 });
  });

  it('gives the first result to a retry with the same key', async () => {
    const { guest, ticket } = await buyAdvanceTicket();
    const headers = { 'idempotency-key': 'return-1' };
    const firstResponse = await postReturn(guest, ticket, headers);

    expect((await postReturn(guest, ticket, headers)).body).toEqual(firstResponse.body);
  });
});

describe('a return is refused', () => {
  it('for a ticket that is not returnable', async () => {
    const { guest, ticket } = await buyAdvanceTicket({ returnable: false });

    expect((await postReturn(guest, ticket)).body.code).toBe('ticket_not_returnable');
  });

  it('exactly 24 hours before an event with a 24-hour deadline', async () => {
    const { guest, ticket } = await buyAdvanceTicket({ returnDeadlineHours: 24 });
    testContext.clock.advanceTime(2 * DAY_MS);

    expect((await postReturn(guest, ticket)).body.code).toBe('return_deadline_passed');
  });

  it('while the ticket is a pending gift', async () => {
    const ticketType = await insertAdvanceTicketType(testContext);
    const { sender, ticket } = await createPendingGift(testContext, ticketType);

    expect((await postReturn(sender, ticket)).body.code).toBe('ticket_not_active');
  });

  it('for a ticket that the purchaser gave away', async () => {
    const ticketType = await insertAdvanceTicketType(testContext);
    const { sender, ticket } = await createAcceptedGift(testContext, ticketType);

    expect((await postReturn(sender, ticket)).status).toBe(404);
  });

  it('if it would take the balance and pending top-ups above 5,000,000', async () => {
    const ticketType = await insertAdvanceTicketType(testContext, { priceCop: 40_000 });
    const { guest, ticket } = await createTicketHolder(testContext, ticketType, {
      balanceCop: 5_000_000,
    });
    await postTopUp(guest, 10_000);

    const response = await postReturn(guest, ticket);

    expect(response).toMatchObject({ status: 422, body: { code: 'max_balance_exceeded' } });
    expect(await getWallet(guest)).toMatchObject({ balanceCop: 4_960_000 });
  });
});

describe('the return of a gifted ticket', () => {
  async function receiveAdvanceTicket() {
    const ticketType = await insertAdvanceTicketType(testContext, { priceCop: 40_000 });
    return createAcceptedGift(testContext, ticketType);
  }

  it('refunds the purchaser and not the holder', async () => {
    const { sender, recipient, ticket } = await receiveAdvanceTicket();

    await postReturn(recipient, ticket);

    expect(await getWallet(sender)).toMatchObject({ balanceCop: 40_000, coins: 0 });
    expect(await getWallet(recipient)).toMatchObject({ balanceCop: 0, coins: 0 });
  });

  it('notifies the purchaser', async () => {
    const { sender, recipient, ticket } = await receiveAdvanceTicket();

    await postReturn(recipient, ticket);

    const [{ content }] = await getNotifications(sender);
    expect(content).toMatchObject({ type: 'ticket_refunded', balanceCop: 40_000 });
  });

  it('names the purchaser in its preview', async () => {
    const { recipient, ticket } = await receiveAdvanceTicket();

    const { purchaser } = await getReturnPreview(recipient, ticket);

    expect(purchaser).toEqual({ name: 'Valentina Rojas' });
  });

  it("is refused at the purchaser's maximum balance without disclosing that balance", async () => {
    const { sender, recipient, ticket } = await receiveAdvanceTicket();
    for (const amountCop of [2_000_000, 2_000_000, 990_000]) {
      await postTopUp(sender, amountCop);
    }

    const { body } = await postReturn(recipient, ticket);

    expect(body).toEqual({ code: 'purchaser_max_balance_exceeded', error: expect.any(String) });
  });
});

describe('the return preview', () => {
  it('shows the deadline and the refund for one of four tickets paid by coins and card', async () => {
    const guest = await createTestUser(testContext, { coins: 2_000 });
    const ticketType = await insertAdvanceTicketType(testContext, { priceCop: 40_000 });
    const { body } = await postPurchase(guest, ticketType, { quantity: 4, paidCoins: 2_000 });
    await testContext.cardProcessor.completePayment(body.id, 'approved');
    const [ticket] = (await guest.get(`/purchases/${body.id}`)).body.tickets;

    expect(await getReturnPreview(guest, ticket)).toEqual({
      errorCode: null,
      deadline: testContext.clock.getTimeAfter(2 * DAY_MS).toISOString(),
      refund: { balanceCop: 35_000, coins: 500, reversedCoins: 35 },
      purchaser: null,
    });
  });

  it('says why a return would be refused', async () => {
    const { guest, ticket } = await buyAdvanceTicket({ returnable: false });

    expect(await getReturnPreview(guest, ticket)).toMatchObject({
      errorCode: 'ticket_not_returnable',
      deadline: null,
    });
  });
});
