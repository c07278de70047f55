import { describe, expect, it } from 'vitest';
import { generateEmail } from '../../../test/fixtures/accounts';
import {
  createPendingGift,
  createTicketHolder,
  getGifts,
  getNotifications,
  postTicketGift,
} from '../../../test/fixtures/gifts';
import { getTickets } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

async function buyTicket(userOverrides = {}) {
  return createTicketHolder(testContext, await insertTicketType(testContext), userOverrides);
}

async function sendAndCancelGift(guest, ticket, toContact) {
  const { body: gift } = await postTicketGift(guest, ticket, toContact);
  await guest.post(`/gifts/${gift.id}/cancel`);
}

async function deliverMailsTo(address) {
  await testContext.runJobs();
  return testContext.mailer.getMailsTo(address);
}

describe('sending a ticket', () => {
  it("leaves it pending in the sender's list, without a secret", async () => {
    const { sender } = await createPendingGift(testContext, await insertTicketType(testContext));

    const [ticket] = await getTickets(sender);

    expect(ticket.status).toBe('gifted_pending');
    expect(ticket).not.toHaveProperty('qrSecret');
  });

  it('looks the same to the sender whether or not the contact has an account', async () => {
    const { guest, ticket } = await buyTicket();
    const senderViews = [];

    for (const email of [(await createTestUser(testContext)).email, generateEmail()]) {
      await postTicketGift(guest, ticket, email);
      await testContext.runJobs();
      const [{ id, toContact, ...senderView }] = await getGifts(guest);
      senderViews.push(senderView);
      await guest.post(`/gifts/${id}/cancel`);
    }

    expect(senderViews[0]).toEqual(senderViews[1]);
  });

  it('returns the same gift to a retry with the same key', async () => {
    const { guest, ticket } = await buyTicket();
    const headers = { 'idempotency-key': 'gift-1' };
    const { body: gift } = await postTicketGift(guest, ticket, '310 555 0101', headers);

    expect((await postTicketGift(guest, ticket, '310 555 0101', headers)).body).toEqual(gift);
  });

  it.each(['email', 'phone'])("is refused for the sender's own %s", async (field) => {
    const { guest, ticket } = await buyTicket();

    expect((await postTicketGift(guest, ticket, guest[field])).body.code).toBe('gift_to_self');
  });

  it('is refused for text that is neither an email address nor a phone number', async () => {
    const { guest, ticket } = await buyTicket();

    const response = await postTicketGift(guest, ticket, 'a@example.com\nBcc: b@example.com');

    expect(response).toMatchObject({ status: 422, body: { details: { field: 'toContact' } } });
  });

  it("is refused for another user's ticket", async () => {
    const { ticket } = await buyTicket();
    const otherGuest = await createTestUser(testContext);

    expect((await postTicketGift(otherGuest, ticket, generateEmail())).status).toBe(404);
  });

  it('is refused while the ticket is already a pending gift', async () => {
    const { guest, ticket } = await buyTicket();
    await postTicketGift(guest, ticket, generateEmail());

    expect((await postTicketGift(guest, ticket, generateEmail())).body.code).toBe(
      'ticket_not_active',
    );
  });

  it('is refused once the event has ended', async () => {
    const { guest, ticket } = await buyTicket();
    testContext.clock.setTime(ticket.event.endsAt);

    expect((await postTicketGift(guest, ticket, generateEmail())).body.code).toBe('event_ended');
  });

  it('is refused after 50 gifts in a day', async () => {
    const { guest, ticket } = await buyTicket();
    for (let giftCount = 0; giftCount < 50; giftCount += 1) {
      await sendAndCancelGift(guest, ticket, '310 555 0101');
    }

    expect((await postTicketGift(guest, ticket, generateEmail())).status).toBe(429);
  });
});

describe('the delivery of an email gift', () => {
  it('notifies a recipient who has an account', async () => {
    const { recipient } = await createPendingGift(testContext, await insertTicketType(testContext));

    await testContext.runJobs();

    expect(await getNotifications(recipient)).toMatchObject([
      { actorName: 'Valentina Rojas', content: { type: 'gift_received' } },
    ]);
  });

  it('tells a contact with no account how to get the gift', async () => {
    const { guest, ticket } = await buyTicket();
    const email = generateEmail();

    await postTicketGift(guest, ticket, email);

    const [mail] = await deliverMailsTo(email);
    expect(mail.text).toContain('sign up with this email address and verify it');
  });

  it.each([
    ['en', 'Friday, Jan 15 · 22:00'],
    ['es', 'viernes 15 de ene · 22:00'],
  ])("gives Bogotá time in the recipient's language, %s", async (language, expectedTime) => {
    const event = await insertEvent(testContext, { startsAt: '2027-01-16T03:00:00Z' });
    const ticketType = await insertTicketType(testContext, { event });
    const { guest, ticket } = await createTicketHolder(testContext, ticketType);
    const recipient = await createTestUser(testContext, { language });

    await postTicketGift(guest, ticket, recipient.email);

    const [mail] = await deliverMailsTo(recipient.email);
    expect(mail.text).toContain(expectedTime);
  });

  it("keeps the sender's name out of the subject and on one line of the text", async () => {
    const { guest, ticket } = await buyTicket({ name: '<b>Ana</b>\r\nBcc: b@example.com' });
    const email = generateEmail();

    await postTicketGift(guest, ticket, email);

    const [mail] = await deliverMailsTo(email);
    expect(mail.subject).toBe('You have a gift · Cocuyo');
    expect(mail.text).toContain('<b>Ana</b> Bcc: b@example.com sent you a ticket');
  });

  it('sends at most 10 mails a day to one address', async () => {
    const email = generateEmail();
    for (let giftCount = 0; giftCount < 11; giftCount += 1) {
      const { guest, ticket } = await buyTicket();
      await postTicketGift(guest, ticket, email);
    }

    expect(await deliverMailsTo(email)).toHaveLength(10);
  });

  it('sends nothing for a gift that was cancelled first', async () => {
    const { guest, ticket } = await buyTicket();
    const email = generateEmail();

    await sendAndCancelGift(guest, ticket, email);

    expect(await deliverMailsTo(email)).toEqual([]);
  });
});
