import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { insertReservation, insertRestaurant } from '../../../test/fixtures/reservations';
import { createTestManager, createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { reservations } from './tables';

const testContext = setUpTestServer();

async function setUpReservation(status) {
  const guest = await createTestUser(testContext);
  const reservation = await insertReservation(testContext, guest, { status });
  const manager = await createTestManager(testContext, reservation.venueId);
  return { guest, manager, reservation };
}

describe('the manager', () => {
  it.each([
    ['confirm', 'pending', 'confirmed'],
    ['confirm', 'confirmed', 'confirmed'],
    ['decline', 'pending', 'declined'],
    ['decline', 'confirmed', 'declined'],
  ])('can %s a %s reservation', async (action, status, expectedStatus) => {
    const { manager, reservation } = await setUpReservation(status);

    const response = await manager.post(`/manage/reservations/${reservation.id}/${action}`);

    expect(response).toMatchObject({ status: 200, body: { status: expectedStatus } });
  });

  it.each([
    ['confirm', 'cancelled', 'reservation_status_conflict'],
    ['confirm', 'declined', 'reservation_status_conflict'],
    ['no-show', 'pending', 'reservation_status_conflict'],
    ['no-show', 'confirmed', 'reservation_not_due'],
  ])('cannot %s a future %s reservation', async (action, status, code) => {
    const { manager, reservation } = await setUpReservation(status);

    const response = await manager.post(`/manage/reservations/${reservation.id}/${action}`);

    expect(response).toMatchObject({ status: 409, body: { code } });
  });

  it("marks a no-show from the reservation's time", async () => {
    const { manager, reservation } = await setUpReservation('confirmed');
    testContext.clock.setTime(reservation.dateTime);

    const response = await manager.post(`/manage/reservations/${reservation.id}/no-show`);

    expect(response.body.status).toBe('no_show');
  });

  it("cannot confirm at the reservation's time", async () => {
    const { manager, reservation } = await setUpReservation('pending');
    testContext.clock.setTime(reservation.dateTime);

    expect((await manager.post(`/manage/reservations/${reservation.id}/confirm`)).status).toBe(409);
  });

  it("cannot confirm another venue's reservation", async () => {
    const { reservation } = await setUpReservation('pending');
    const manager = await createTestManager(testContext, (await insertRestaurant(testContext)).id);

    expect((await manager.post(`/manage/reservations/${reservation.id}/confirm`)).status).toBe(403);
  });
});

describe('the guest', () => {
  it.each(['pending', 'confirmed', 'cancelled'])('can cancel a %s reservation', async (status) => {
    const { guest, reservation } = await setUpReservation(status);

    const response = await guest.post(`/reservations/${reservation.id}/cancel`);

    expect(response).toMatchObject({ status: 200, body: { status: 'cancelled' } });
  });

  it("cannot cancel at the reservation's time", async () => {
    const { guest, reservation } = await setUpReservation('confirmed');
    testContext.clock.setTime(reservation.dateTime);

    expect((await guest.post(`/reservations/${reservation.id}/cancel`)).status).toBe(409);
  });

  it("cannot cancel another guest's reservation", async () => {
    const { reservation } = await setUpReservation('pending');
    const otherGuest = await createTestUser(testContext);

    expect((await otherGuest.post(`/reservations/${reservation.id}/cancel`)).status).toBe(404);
  });

  it('cannot confirm their own reservation', async () => {
    const { guest, reservation } = await setUpReservation('pending');

    expect((await guest.post(`/manage/reservations/${reservation.id}/confirm`)).status).toBe(403);
  });
});

describe("at the reservation's time", () => {
  it('lists a pending reservation as declined before the job runs', async () => {
    const { guest, reservation } = await setUpReservation('pending');
    testContext.clock.setTime(reservation.dateTime);

    expect((await guest.get('/reservations')).body.items).toMatchObject([{ status: 'declined' }]);
  });

  it.each([
    ['pending', 'declined'],
    ['confirmed', 'confirmed'],
  ])('the job stores a %s reservation as %s', async (status, expectedStatus) => {
    const { reservation } = await setUpReservation(status);
    testContext.clock.setTime(reservation.dateTime);

    await testContext.runJobs();

    const rows = await testContext.database
      .select()
      .from(reservations)
      .where(eq(reservations.id, reservation.id));
    expect(rows).toMatchObject([{ status: expectedStatus }]);
  });
});
