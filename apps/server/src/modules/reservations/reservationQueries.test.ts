import { describe, expect, it } from 'vitest';
import { insertReservation, insertRestaurant } from '../../../test/fixtures/reservations';
import { createTestManager, createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

// Tests start on Friday 8 at 21:00.
const RESERVATIONS = [
  { note: 'Thursday', dateTime: '2027-01-07T20:00:00-05:00', status: 'confirmed' },
  { note: 'Friday 20:30', dateTime: '2027-01-08T20:30:00-05:00', status: 'confirmed' },
  { note: 'Saturday 01:00', dateTime: '2027-01-09T01:00:00-05:00', status: 'confirmed' },
  { note: 'Saturday 20:00', dateTime: '2027-01-09T20:00:00-05:00', status: 'pending' },
];

async function setUpReservations() {
  const guest = await createTestUser(testContext);
  const { id: venueId } = await insertRestaurant(testContext);
  for (const reservation of RESERVATIONS) {
    await insertReservation(testContext, guest, { ...reservation, venueId });
  }
  return { guest, venueId, manager: await createTestManager(testContext, venueId) };
}

async function listNotes(user, url) {
  return (await user.get(url)).body.items.map((reservation) => reservation.note);
}

describe('GET /reservations', () => {
  it.each([
    ['upcoming', ['Friday 20:30', 'Saturday 01:00', 'Saturday 20:00']],
    ['past', ['Thursday']],
  ])('lists the %s reservations', async (period, expectedNotes) => {
    const { guest } = await setUpReservations();

    expect(await listNotes(guest, `/reservations?period=${period}`)).toEqual(expectedNotes);
  });

  it.each([
    ['limit=2', ['Friday 20:30', 'Thursday']],
    ['limit=2&period=upcoming', ['Saturday 20:00']],
  ])('continues %s from the cursor', async (query, expectedNotes) => {
    const { guest } = await setUpReservations();
    const { nextCursor } = (await guest.get(`/reservations?${query}`)).body;

    const notes = await listNotes(guest, `/reservations?${query}&cursor=${nextCursor}`);

    expect(notes).toEqual(expectedNotes);
  });

  it("omits other guests' reservations", async () => {
    await setUpReservations();

    expect(await listNotes(await createTestUser(testContext), '/reservations')).toEqual([]);
  });
});

describe('GET /manage/reservations', () => {
  it.each([
    ['businessDate=2027-01-08', ['Friday 20:30', 'Saturday 01:00']],
    ['status=pending', ['Saturday 20:00']],
  ])('filters by %s', async (query, expectedNotes) => {
    const { manager, venueId } = await setUpReservations();

    const notes = await listNotes(manager, `/manage/reservations?venueId=${venueId}&${query}`);

    expect(notes).toEqual(expectedNotes);
  });

  it("includes the guest's name and phone", async () => {
    const { guest, manager, venueId } = await setUpReservations();

    const { body } = await manager.get(`/manage/reservations?venueId=${venueId}`);

    expect(body.items[0].guest).toEqual({ name: guest.name, phone: guest.phone });
  });

  it("refuses another venue's manager", async () => {
    const { manager } = await setUpReservations();
    const otherVenue = await insertRestaurant(testContext);

    expect((await manager.get(`/manage/reservations?venueId=${otherVenue.id}`)).status).toBe(403);
  });
});
