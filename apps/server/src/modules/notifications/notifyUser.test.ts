import { DAY_MS, MINUTE_MS } from '@cocuyo/core';
import { describe, expect, it } from 'vitest';
import { createTicketHolder, getNotifications } from '../../../test/fixtures/gifts';
import { insertReservation } from '../../../test/fixtures/reservations';
import { postPurchase } from '../../../test/fixtures/tickets';
import { createTestManager, createTestUser } from '../../../test/fixtures/users';
import { insertTicketType } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

/** The venue decides on a reservation for Friday at 22:00 in Bogotá, which is Saturday in UTC. */
async function decideReservation(guest, action = 'confirm') {
  const reservation = await insertReservation(testContext, guest, {
    dateTime: '2027-01-16T03:00:00Z',
  });
  const manager = await createTestManager(testContext, reservation.venueId);
  await manager.post(`/manage/reservations/${reservation.id}/${action}`);
  await testContext.runJobs();
}

describe('a reservation decision', () => {
  it.each([
    ['confirm', 'Reservation confirmed · Cocuyo'],
    ['decline', 'Reservation declined · Cocuyo'],
  ])('to %s is mailed in Bogotá time', async (action, subject) => {
    const guest = await createTestUser(testContext);

    await decideReservation(guest, action);

    expect(testContext.mailer.getMailsTo(guest.email)).toMatchObject([
      { subject, text: expect.stringContaining('Friday, Jan 15 · 22:00') },
    ]);
  });

  it('reaches only the inbox of a guest whose address is unverified', async () => {
    const guest = await createTestUser(testContext, { emailVerifiedAt: null });

    await decideReservation(guest);

    expect(await getNotifications(guest)).toHaveLength(1);
    expect(testContext.mailer.getMailsTo(guest.email)).toEqual([]);
  });

  it('is reported as declined when the venue never answers', async () => {
    const guest = await createTestUser(testContext);
    const reservation = await insertReservation(testContext, guest);
    testContext.clock.setTime(reservation.dateTime);

    await testContext.runJobs();

    expect(await getNotifications(guest)).toMatchObject([
      { content: { type: 'reservation_declined' } },
    ]);
  });
});

it('reports one refund of 40,000 for an approval that arrives twice after a sell-out', async () => {
  const guest = await createTestUser(testContext);
  const ticketType = await insertTicketType(testContext, { priceCop: 40_000, capacity: 1 });
  const { body: purchase } = await postPurchase(guest, ticketType);
  testContext.clock.advanceTime(45 * MINUTE_MS);
  await testContext.runJobs();
  await createTicketHolder(testContext, ticketType);

  await testContext.cardProcessor.completePayment(purchase.id, 'approved');
  await testContext.cardProcessor.sendWebhook(purchase.id);
  await testContext.runJobs();

  expect(await getNotifications(guest)).toMatchObject([
    { content: { type: 'card_refunded', amountCop: 40_000 } },
  ]);
});

describe('the inbox', () => {
  it('leaves a notification unread that is newer than newestId', async () => {
    const guest = await createTestUser(testContext);
    await decideReservation(guest);
    const [{ id: newestId }] = await getNotifications(guest);
    await decideReservation(guest);

    await guest.post('/notifications/read', { newestId });

    expect(await getNotifications(guest)).toMatchObject([
      { readAt: null },
      { readAt: expect.any(String) },
    ]);
  });

  it('cannot be marked as read by another user', async () => {
    const guest = await createTestUser(testContext);
    await decideReservation(guest);
    const [{ id: newestId }] = await getNotifications(guest);

    await (await createTestUser(testContext)).post('/notifications/read', { newestId });

    expect(await getNotifications(guest)).toMatchObject([{ readAt: null }]);
  });

  it('drops a notification after 90 days', async () => {
    const guest = await createTestUser(testContext);
    await decideReservation(guest);
    testContext.clock.advanceTime(89 * DAY_MS);
    await testContext.runJobs();
    expect(await getNotifications(guest)).toHaveLength(1);

    testContext.clock.advanceTime(DAY_MS);
    await testContext.runJobs();

    expect(await getNotifications(guest)).toEqual([]);
  });
});
