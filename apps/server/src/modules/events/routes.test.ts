import { describe, expect, it } from 'vitest';
import { createTestManager, createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertVenue } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

const EVENT_REQUEST = {
  title: 'Viernes de salsa',
  genre: 'salsa',
  startsAt: '2027-01-08T22:00:00-05:00',
  endsAt: '2027-01-09T03:00:00-05:00',
};
const TICKET_TYPE_REQUEST = {
  name: 'General',
  priceCop: 40_000,
  creditCop: 30_000,
  capacity: 200,
  returnable: true,
  returnDeadlineHours: 24,
};

async function createManagerOfNewVenue() {
  return createTestManager(testContext, (await insertVenue(testContext)).id);
}

it("lists a manager's new event with its ticket type", async () => {
  const manager = await createManagerOfNewVenue();
  const venueId = manager.staffVenueId;
  const { body: event } = await manager.post('/manage/events', { ...EVENT_REQUEST, venueId });
  await manager.post(`/manage/events/${event.id}/ticket-types`, TICKET_TYPE_REQUEST);

  const { body } = await manager.get(`/events?venueId=${venueId}`);

  expect(body.items).toMatchObject([
    { id: event.id, ticketTypes: [{ priceCop: 40_000, available: 200, status: 'on_sale' }] },
  ]);
});

it.each([
  ['2027-01-09T02:59:00-05:00', 1],
  ['2027-01-09T03:00:00-05:00', 0],
])('at %s lists %i events that end at 03:00', async (time, expectedCount) => {
  const guest = await createTestUser(testContext);
  const event = await insertEvent(testContext, EVENT_REQUEST);
  testContext.clock.setTime(time);

  const { body } = await guest.get(`/events?venueId=${event.venueId}`);

  expect(body.items).toHaveLength(expectedCount);
});

describe('POST /manage/events', () => {
  it("refuses another venue's manager", async () => {
    const manager = await createManagerOfNewVenue();
    const { id: venueId } = await insertVenue(testContext);

    expect((await manager.post('/manage/events', { ...EVENT_REQUEST, venueId })).status).toBe(403);
  });

  it('refuses an end before the start', async () => {
    const manager = await createManagerOfNewVenue();

    const response = await manager.post('/manage/events', {
      ...EVENT_REQUEST,
      venueId: manager.staffVenueId,
      endsAt: '2027-01-08T21:30:00-05:00',
    });

    expect(response).toMatchObject({ status: 422, body: { details: { field: 'endsAt' } } });
  });
});

describe('POST /manage/events/:id/ticket-types', () => {
  it.each([
    ['creditCop', 40_001],
    ['returnDeadlineHours', 1],
  ])('refuses a %s of %i', async (field, value) => {
    const event = await insertEvent(testContext);
    const manager = await createTestManager(testContext, event.venueId);

    const response = await manager.post(`/manage/events/${event.id}/ticket-types`, {
      ...TICKET_TYPE_REQUEST,
      [field]: value,
    });

    expect(response).toMatchObject({ status: 422, body: { details: { field } } });
  });

  it("refuses another venue's manager", async () => {
    const event = await insertEvent(testContext);
    const manager = await createManagerOfNewVenue();

    const response = await manager.post(
      `/manage/events/${event.id}/ticket-types`,
      TICKET_TYPE_REQUEST,
    );

    expect(response.status).toBe(403);
  });
});
