import { beforeEach, describe, expect, it } from 'vitest';
import { createTicketHolder, getNotifications } from '../../../test/fixtures/gifts';
import { getTickets, postPurchase, postScan } from '../../../test/fixtures/tickets';
import { createTestManager, createTestUser } from '../../../test/fixtures/users';
import { insertTicketType, insertVenue } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

const NEXT_FRIDAY = { startsAt: '2027-01-15T22:00:00-05:00', endsAt: '2027-01-16T03:00:00-05:00' };
const IN_PROGRESS = { startsAt: '2027-01-08T20:00:00-05:00', endsAt: '2027-01-08T21:01:00-05:00' };
const LATER_TONIGHT = {
  startsAt: '2027-01-09T01:00:00-05:00',
  endsAt: '2027-01-09T05:00:00-05:00',
};

/** Tickets that are not returnable, for tonight from 22:00 to 03:00. */
async function createSale() {
  const ticketType = await insertTicketType(testContext, { returnable: false, creditCop: 30_000 });
  const manager = await createTestManager(testContext, ticketType.venueId);
  const eventUrl = `/manage/events/${ticketType.eventId}`;
  const postReschedule = (schedule) => manager.post(`${eventUrl}/reschedule`, schedule);
  return { ticketType, manager, eventUrl, postReschedule };
}

describe('moving an event to another business date', () => {
  it.each([
    ['2027-01-15T19:59:00-05:00', 200],
    ['2027-01-15T20:00:00-05:00', 409],
  ])('allows returns until the door opens: one at %s gets %i', async (time, expectedStatus) => {
    const { ticketType, postReschedule } = await createSale();
    const { guest, ticket } = await createTicketHolder(testContext, ticketType);

    await postReschedule(NEXT_FRIDAY);
    testContext.clock.setTime(time);

    expect((await guest.post(`/tickets/${ticket.id}/return`)).status).toBe(expectedStatus);
  });

  it('makes a ticket returnable whose card payment was pending', async () => {
    const { ticketType, postReschedule } = await createSale();
    const guest = await createTestUser(testContext);
    const { body: purchase } = await postPurchase(guest, ticketType);

    await postReschedule(NEXT_FRIDAY);
    await testContext.cardProcessor.completePayment(purchase.id, 'approved');

    expect(await getTickets(guest)).toMatchObject([{ returnable: true, returnDeadlineHours: 2 }]);
  });

  it('keeps the terms of a ticket that is bought afterwards', async () => {
    const { ticketType, postReschedule } = await createSale();
    await postReschedule(NEXT_FRIDAY);

    const { ticket } = await createTicketHolder(testContext, ticketType);

    expect(ticket.returnable).toBe(false);
  });

  it('mails the holder the new time and the return deadline', async () => {
    const { ticketType, postReschedule } = await createSale();
    const { guest } = await createTicketHolder(testContext, ticketType);

    await postReschedule(NEXT_FRIDAY);
    await testContext.runJobs();

    const [{ text }] = testContext.mailer.getMailsTo(guest.email);
    expect(text).toContain('is now on Friday, Jan 15 · 22:00');
    expect(text).toContain('return your ticket until Friday, Jan 15 · 20:00');
  });
});

describe("moving next Friday's event to an earlier date, tonight at 21:00", () => {
  const endsAt = '2027-01-10T03:00:00-05:00';
  let ticketType, postReschedule;

  beforeEach(async () => {
    ({ ticketType, postReschedule } = await createSale());
    await postReschedule(NEXT_FRIDAY);
  });

  it('is refused for a sold ticket if the new door opens in 23 h 59 min', async () => {
    await createTicketHolder(testContext, ticketType);

    expect(await postReschedule({ startsAt: '2027-01-09T22:59:00-05:00', endsAt })).toMatchObject({
      status: 422,
      body: { code: 'reschedule_too_soon', details: { field: 'startsAt' } },
    });
  });

  it('is accepted for a sold ticket if the new door opens in 24 h', async () => {
    await createTicketHolder(testContext, ticketType);

    const response = await postReschedule({ startsAt: '2027-01-09T23:00:00-05:00', endsAt });

    expect(response.status).toBe(200);
  });

  it('cannot be followed by an earlier hour that leaves 7 h of notice', async () => {
    await createTicketHolder(testContext, ticketType);
    await postReschedule({ startsAt: '2027-01-09T23:00:00-05:00', endsAt });

    const response = await postReschedule({ startsAt: '2027-01-09T06:00:00-05:00', endsAt });

    expect(response.body.code).toBe('reschedule_too_soon');
  });

  it('is refused for a pending card payment if the new door is already open', async () => {
    await postPurchase(await createTestUser(testContext), ticketType);

    expect((await postReschedule(IN_PROGRESS)).body.code).toBe('reschedule_too_soon');
  });

  it('is accepted without tickets even if the new door is already open', async () => {
    expect((await postReschedule(IN_PROGRESS)).status).toBe(200);
  });
});

describe('rescheduling an event', () => {
  it('keeps the return terms within the same business date', async () => {
    const { ticketType, postReschedule } = await createSale();
    const { guest } = await createTicketHolder(testContext, ticketType);

    await postReschedule(LATER_TONIGHT);

    expect(await getTickets(guest)).toMatchObject([{ returnable: false }]);
  });

  it.each([
    ['2027-01-09T04:59:00-05:00', 30_000],
    ['2027-01-09T05:00:00-05:00', 0],
  ])('moves the lapse of cover credit: at %s, %i remains', async (time, creditRemainingCop) => {
    const { ticketType, manager, postReschedule } = await createSale();
    const { guest, ticket } = await createTicketHolder(testContext, ticketType);
    await postScan(testContext, manager, ticket);

    await postReschedule(LATER_TONIGHT);
    testContext.clock.setTime(time);
    await testContext.runJobs();

    expect(await getTickets(guest)).toMatchObject([{ creditRemainingCop }]);
  });

  it('notifies the holder once when the request is repeated', async () => {
    const { ticketType, postReschedule } = await createSale();
    const { guest } = await createTicketHolder(testContext, ticketType);

    await postReschedule(LATER_TONIGHT);
    await postReschedule(LATER_TONIGHT);
    await testContext.runJobs();

    expect(await getNotifications(guest)).toMatchObject([
      { content: { type: 'event_rescheduled' } },
    ]);
  });

  it('is refused for an end in the past', async () => {
    const { postReschedule } = await createSale();

    const response = await postReschedule({
      startsAt: '2027-01-01T22:00:00-05:00',
      endsAt: '2027-01-02T03:00:00-05:00',
    });

    expect(response).toMatchObject({ status: 422, body: { details: { field: 'endsAt' } } });
  });

  it('is refused for a cancelled event', async () => {
    const { manager, eventUrl, postReschedule } = await createSale();
    await manager.post(`${eventUrl}/cancel`);

    expect((await postReschedule(NEXT_FRIDAY)).body.code).toBe('event_cancelled');
  });

  it("is refused for another venue's manager", async () => {
    const { eventUrl } = await createSale();
    const otherManager = await createTestManager(testContext, (await insertVenue(testContext)).id);

    expect((await otherManager.post(`${eventUrl}/reschedule`, NEXT_FRIDAY)).status).toBe(403);
  });
});
