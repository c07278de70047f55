import { expect, it } from 'vitest';
import { eraseAccount, findTablesContaining } from '../../../test/fixtures/accounts';
import { insertReservation } from '../../../test/fixtures/reservations';
import { createTestManager, createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

it("erases a reservation's note with the account", async () => {
  const guest = await createTestUser(testContext);
  await insertReservation(testContext, guest, { note: 'Alergia al maní' });

  await eraseAccount(testContext, guest);

  expect(await findTablesContaining(testContext, 'Alergia al maní')).toEqual([]);
});

it("cancels an erased guest's future reservation", async () => {
  const guest = await createTestUser(testContext);
  const { venueId } = await insertReservation(testContext, guest, {
    status: 'confirmed',
    dateTime: '2027-02-01T20:00:00-05:00',
  });
  const manager = await createTestManager(testContext, venueId);

  await eraseAccount(testContext, guest);

  const { body } = await manager.get(`/manage/reservations?venueId=${venueId}`);
  expect(body.items).toMatchObject([{ status: 'cancelled', guest: { name: '', phone: null } }]);
});
