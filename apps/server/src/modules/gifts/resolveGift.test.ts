import { DAY_MS } from '@cocuyo/core';
import { describe, expect, it } from 'vitest';
import {
  createAcceptedGift,
  createPendingGift,
  getGifts,
  getNotifications,
  postTicketGift,
} from '../../../test/fixtures/gifts';
import { buyTickets, getTickets, postPurchase, postScan } from '../../../test/fixtures/tickets';
import { createTestStaff, createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

async function sendTicket(eventOverrides = {}) {
  const event = await insertEvent(testContext, eventOverrides);
  return createPendingGift(testContext, await insertTicketType(testContext, { event }));
}

async function getScanResult(ticket) {
  const staff = await createTestStaff(testContext, ticket.venueId);
  return (await postScan(testContext, staff, ticket)).body.result;
}

async function expectTicketRestored(sender, originalTicket) {
  const [ticket] = await getTickets(sender);
  expect(ticket.status).toBe('active');
  expect(ticket.qrSecret).not.toBe(originalTicket.qrSecret);
}

describe('accepting a gift', () => {
  it("moves the ticket from the sender's list to the recipient's, where it admits", async () => {
    const { sender, recipient, gift } = await sendTicket();

    await recipient.post(`/gifts/${gift.id}/accept`);

    expect(await getTickets(sender)).toEqual([]);
    expect(await getScanResult((await getTickets(recipient))[0])).toBe('ADMIT');
  });

  it('notifies the sender once, however often it is repeated', async () => {
    const { sender, recipient, gift } = await sendTicket();
    await recipient.post(`/gifts/${gift.id}/accept`);

    const response = await recipient.post(`/gifts/${gift.id}/accept`);

    expect(response.body.status).toBe('claimed');
    expect(await getNotifications(sender)).toMatchObject([
      { actorName: 'Mateo Gil', content: { type: 'gift_accepted' } },
    ]);
  });

  it("removes the ticket from the sender's purchase and from its replay", async () => {
    const sender = await createTestUser(testContext, { balanceCop: 40_000 });
    const recipient = await createTestUser(testContext);
    const ticketType = await insertTicketType(testContext);
    const sendPurchase = () =>
      postPurchase(sender, ticketType, { paidBalance: 40_000 }, { 'idempotency-key': 'key-1' });
    const { body: purchase } = await sendPurchase();
    const { body: gift } = await postTicketGift(sender, purchase.tickets[0], recipient.email);

    await recipient.post(`/gifts/${gift.id}/accept`);

    expect((await sender.get('/purchases')).body.items).toMatchObject([{ tickets: [] }]);
    expect((await sendPurchase()).body.tickets).toEqual([]);
  });

  it('lets the recipient send the ticket on', async () => {
    const ticketType = await insertTicketType(testContext);
    const { sender, recipient, ticket } = await createAcceptedGift(testContext, ticketType);

    expect((await postTicketGift(recipient, ticket, sender.email)).status).toBe(201);
  });

  it('is refused for a user to whom the gift was not sent', async () => {
    const { gift } = await sendTicket();
    const otherGuest = await createTestUser(testContext);

    expect((await otherGuest.post(`/gifts/${gift.id}/accept`)).status).toBe(404);
  });

  it('is refused after 7 days, before the expiry job has run', async () => {
    const { recipient, gift } = await sendTicket({ startsAt: '2027-02-01T22:00:00-05:00' });
    testContext.clock.advanceTime(7 * DAY_MS);

    expect((await recipient.post(`/gifts/${gift.id}/accept`)).body.code).toBe('gift_not_pending');
  });

  it('and cancelling it at once lets exactly one succeed', async () => {
    const { sender, recipient, gift } = await sendTicket();

    const responses = await Promise.all([
      recipient.post(`/gifts/${gift.id}/accept`),
      sender.post(`/gifts/${gift.id}/cancel`),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("does not deadlock when two users accept each other's gifts at once", async () => {
    const ticketType = await insertTicketType(testContext, { priceCop: 40_000 });
    const firstGuest = await createTestUser(testContext, { balanceCop: 160_000 });
    const secondGuest = await createTestUser(testContext, { balanceCop: 160_000 });
    const pendingGifts = [];
    for (const [sender, recipient] of [
      [firstGuest, secondGuest],
      [secondGuest, firstGuest],
    ]) {
      for (const ticket of await buyTickets(sender, ticketType, 4)) {
        const { body: gift } = await postTicketGift(sender, ticket, recipient.email);
        pendingGifts.push({ recipient, gift });
      }
    }

    const responses = await Promise.all(
      pendingGifts.map(({ recipient, gift }) => recipient.post(`/gifts/${gift.id}/accept`)),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
  });
});

describe("the sender's cached secret", () => {
  it('is rejected while the gift is pending', async () => {
    const { ticket } = await sendTicket();

    expect(await getScanResult(ticket)).toBe('REJECT');
  });

  it('is rejected after the gift is accepted', async () => {
    const { ticket } = await createAcceptedGift(testContext, await insertTicketType(testContext));

    expect(await getScanResult(ticket)).toBe('REJECT');
  });

  it('still admits another ticket of the same purchase', async () => {
    const sender = await createTestUser(testContext, { balanceCop: 80_000 });
    const [sentTicket, keptTicket] = await buyTickets(
      sender,
      await insertTicketType(testContext),
      2,
    );

    await postTicketGift(sender, sentTicket, 'friend@example.com');

    expect(await getScanResult(keptTicket)).toBe('ADMIT');
  });
});

describe('declining a gift', () => {
  it('gives the ticket back with a new secret', async () => {
    const { sender, recipient, ticket, gift } = await sendTicket();

    await recipient.post(`/gifts/${gift.id}/decline`);

    await expectTicketRestored(sender, ticket);
  });

  it('notifies the sender without identifying the recipient', async () => {
    const { sender, recipient, gift } = await sendTicket();

    await recipient.post(`/gifts/${gift.id}/decline`);

    expect(await getNotifications(sender)).toMatchObject([
      { actorName: null, content: { type: 'gift_declined' } },
    ]);
    expect((await getGifts(sender))[0]).not.toHaveProperty('toUserId');
  });
});

describe('cancelling a gift', () => {
  it('gives the ticket back with a new secret', async () => {
    const { sender, ticket, gift } = await sendTicket();

    await sender.post(`/gifts/${gift.id}/cancel`);

    await expectTicketRestored(sender, ticket);
  });

  it('is refused for the recipient', async () => {
    const { recipient, gift } = await sendTicket();

    expect((await recipient.post(`/gifts/${gift.id}/cancel`)).status).toBe(404);
  });
});

describe('a gift that nobody accepts', () => {
  it('is still pending just before 7 days have passed', async () => {
    const { sender } = await sendTicket({ startsAt: '2027-02-01T22:00:00-05:00' });
    testContext.clock.advanceTime(7 * DAY_MS - 1);

    await testContext.runJobs();

    expect(await getGifts(sender)).toMatchObject([{ status: 'sent' }]);
  });

  it('goes back to the sender after 7 days, with a new secret and a notification', async () => {
    const { sender, ticket } = await sendTicket({ startsAt: '2027-02-01T22:00:00-05:00' });
    testContext.clock.advanceTime(7 * DAY_MS);

    await testContext.runJobs();

    await expectTicketRestored(sender, ticket);
    expect(await getNotifications(sender)).toMatchObject([{ content: { type: 'gift_expired' } }]);
  });

  it('expires when its event ends', async () => {
    const { sender, ticket } = await sendTicket();
    testContext.clock.setTime(ticket.event.endsAt);

    await testContext.runJobs();

    expect(await getGifts(sender)).toMatchObject([{ status: 'expired' }]);
  });
});
