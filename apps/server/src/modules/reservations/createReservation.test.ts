import { expect, it } from 'vitest';
import { insertRestaurant } from '../../../test/fixtures/reservations';
import { createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

async function createRequest(venueOverrides) {
  const venue = await insertRestaurant(testContext, venueOverrides);
  return {
    venueId: venue.id,
    dateTime: '2027-01-09T20:00:00-05:00',
    partySize: 4,
    note: 'Terraza',
  };
}

it('lists a new reservation as pending', async () => {
  const guest = await createTestUser(testContext);

  await guest.post('/reservations', await createRequest());

  expect((await guest.get('/reservations')).body.items).toMatchObject([
    {
      status: 'pending',
      dateTime: '2027-01-10T01:00:00.000Z',
      partySize: 4,
      note: 'Terraza',
      venue: { name: 'Casa Achiote' },
    },
  ]);
});

it('creates one reservation for concurrent requests with one Idempotency-Key', async () => {
  const guest = await createTestUser(testContext);
  const request = await createRequest();
  const headers = { 'idempotency-key': 'reservation-1' };

  const responses = await Promise.all([
    guest.post('/reservations', request, headers),
    guest.post('/reservations', request, headers),
  ]);

  expect(responses.map((response) => response.status)).toEqual([201, 201]);
  expect((await guest.get('/reservations')).body.items).toHaveLength(1);
});

it("accepts 01:30 on Saturday within Friday's shift", async () => {
  const guest = await createTestUser(testContext);
  const request = await createRequest({ hours: [{ day: 5, open: '20:00', close: '03:00' }] });

  const response = await guest.post('/reservations', {
    ...request,
    dateTime: '2027-01-09T01:30:00-05:00',
  });

  expect(response.status).toBe(201);
});

it.each([
  ['2027-01-08T20:59:00-05:00', 'reservation_in_past'],
  ['2027-01-09T02:00:00-05:00', 'reservation_outside_hours'],
  ['2027-01-09T11:59:00-05:00', 'reservation_outside_hours'],
])('refuses %s with %s', async (dateTime, code) => {
  const guest = await createTestUser(testContext);

  const response = await guest.post('/reservations', { ...(await createRequest()), dateTime });

  expect(response).toMatchObject({ status: 422, body: { code } });
  expect((await guest.get('/reservations')).body.items).toEqual([]);
});

it.each([{ acceptsReservations: false }, { status: 'suspended' }])(
  'refuses a venue with %o',
  async (venueOverrides) => {
    const guest = await createTestUser(testContext);

    const response = await guest.post('/reservations', await createRequest(venueOverrides));

    expect(response).toMatchObject({ status: 422, body: { code: 'reservations_not_accepted' } });
  },
);

it.each([
  [0, 422],
  [1, 201],
  [20, 201],
  [21, 422],
])('answers a party of %i with %i', async (partySize, expectedStatus) => {
  const guest = await createTestUser(testContext);

  const response = await guest.post('/reservations', { ...(await createRequest()), partySize });

  expect(response.status).toBe(expectedStatus);
});
