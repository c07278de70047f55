import { expect, it } from 'vitest';
import { createOpenDoor } from '../../../test/fixtures/door';
import { postTicketGift } from '../../../test/fixtures/gifts';
import { buyTickets, postScan } from '../../../test/fixtures/tickets';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { runTransaction } from '../../database/runTransaction';
import { admitTicket } from './admitTicket';
import { lockDoorTicket } from './doorTicket';

const testContext = setUpTestServer();

async function getManifestEvents({ staff }) {
  return (await staff.get('/door/manifest')).body.events;
}

async function getManifestPage({ staff, event }, query = {}) {
  return (await staff.get(`/door/events/${event.id}/tickets?${new URLSearchParams(query)}`)).body;
}

it("holds the holder's name and no other personal data", async () => {
  const door = await createOpenDoor(testContext);

  const { items } = await getManifestPage(door);

  expect(items).toEqual([
    {
      id: door.ticket.id,
      eventId: door.event.id,
      ticketTypeId: door.ticketType.id,
      status: 'active',
      usedAt: null,
      qrSecret: door.ticket.qrSecret,
      revokedQrSecrets: [],
      holderName: 'Sara Gil',
      creditCop: 30_000,
    },
  ]);
});

it('stops repeating an unchanged ticket', async () => {
  const door = await createOpenDoor(testContext);

  async function listRepeatedTickets() {
    const { syncToken } = await getManifestPage(door);
    return (await getManifestPage(door, { since: syncToken })).items;
  }

  // A transaction in another database of the cluster holds the token back until it ends.
  await expect.poll(listRepeatedTickets, { timeout: 25_000 }).toEqual([]);
});

it('includes a change that began before the last refresh and committed after it', async () => {
  const door = await createOpenDoor(testContext);

  const { syncToken } = await runTransaction(testContext.database, async (transaction) => {
    const ticket = await lockDoorTicket(transaction, door.ticket.id);
    await admitTicket(transaction, ticket, testContext.clock.getNow());
    await buyTickets(door.guest, door.ticketType);
    return getManifestPage(door);
  });

  const { items } = await getManifestPage(door, { since: syncToken });
  expect(items[0]).toMatchObject({ id: door.ticket.id, status: 'used' });
});

it('includes a change to the first page that happened before the last page was read', async () => {
  const door = await createOpenDoor(testContext);
  const [secondTicket] = await buyTickets(door.guest, door.ticketType);
  const firstPage = await getManifestPage(door, { limit: 1 });
  await postScan(testContext, door.staff, door.ticket);
  const lastPage = await getManifestPage(door, { limit: 1, cursor: firstPage.nextCursor });

  const { items } = await getManifestPage(door, { since: lastPage.syncToken });

  expect(lastPage).toMatchObject({ items: [{ id: secondTicket.id }], nextCursor: null });
  expect(items[0]).toMatchObject({ id: door.ticket.id, status: 'used' });
});

it('includes the new secret of a gifted ticket', async () => {
  const door = await createOpenDoor(testContext);
  const { syncToken } = await getManifestPage(door);

  await postTicketGift(door.guest, door.ticket, 'mateo@example.com');

  const [ticket] = (await getManifestPage(door, { since: syncToken })).items;
  expect(ticket.status).toBe('gifted_pending');
  expect(ticket.qrSecret).not.toBe(door.ticket.qrSecret);
});

it("includes the sender's revoked secret of a gifted ticket", async () => {
  const door = await createOpenDoor(testContext);

  await postTicketGift(door.guest, door.ticket, 'mateo@example.com');

  const { items } = await getManifestPage(door);
  expect(items).toMatchObject([{ revokedQrSecrets: [door.ticket.qrSecret] }]);
});

it("includes a holder's new name", async () => {
  const door = await createOpenDoor(testContext);
  const { syncToken } = await getManifestPage(door);

  await door.guest.patch('/me', { name: 'Sara Gil Mora' });

  const { items } = await getManifestPage(door, { since: syncToken });
  expect(items).toMatchObject([{ holderName: 'Sara Gil Mora' }]);
});

it('lists every ticket for a token from before PostgreSQL was last started', async () => {
  const door = await createOpenDoor(testContext);
  const { syncToken } = await getManifestPage(door);
  const [startTime, transactionId] = syncToken.split('.').map(Number);

  const since = `${startTime - 3_600}.${transactionId + 1_000_000}`;
  const { items } = await getManifestPage(door, { since });

  expect(items).toHaveLength(1);
});

it('carries a cancellation', async () => {
  const door = await createOpenDoor(testContext);

  await door.manager.post(`/manage/events/${door.event.id}/cancel`);

  expect(await getManifestEvents(door)).toMatchObject([{ status: 'cancelled' }]);
});

it('includes a rescheduled event on its new night', async () => {
  const door = await createOpenDoor(testContext, { startsAt: '2027-01-15T22:00:00-05:00' });
  const schedule = { startsAt: '2027-01-10T04:30:00.000Z', endsAt: '2027-01-10T09:00:00.000Z' };

  await door.manager.post(`/manage/events/${door.event.id}/reschedule`, schedule);
  testContext.clock.setTime('2027-01-09T21:00:00-05:00');

  expect(await getManifestEvents(door)).toMatchObject([schedule]);
});

it.each([
  ['keeps an event that runs past 06:00', '2027-01-09T07:00:00-05:00', 1],
  ['drops an event that has ended', '2027-01-09T08:00:00-05:00', 0],
  ["omits the next business date's event", '2027-01-08T05:00:00-05:00', 0],
])('%s', async (_description, now, expectedCount) => {
  const door = await createOpenDoor(testContext, { endsAt: '2027-01-09T08:00:00-05:00' });

  testContext.clock.setTime(now);

  expect(await getManifestEvents(door)).toHaveLength(expectedCount);
});

it('includes an event at 07:00, whose door opens at 05:00', async () => {
  const door = await createOpenDoor(testContext, { startsAt: '2027-01-09T07:00:00-05:00' });

  expect(await getManifestEvents(door)).toHaveLength(1);
});

it("refuses the tickets of another venue's event", async () => {
  const { event } = await createOpenDoor(testContext);
  const { staff } = await createOpenDoor(testContext);

  expect(await getManifestPage({ staff, event })).toMatchObject({ code: 'not_found' });
});

it("refuses the tickets of next week's event", async () => {
  const door = await createOpenDoor(testContext, { startsAt: '2027-01-15T22:00:00-05:00' });

  expect(await getManifestPage(door)).toMatchObject({ code: 'not_found' });
});
