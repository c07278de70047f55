import { beforeAll, expect, it } from 'vitest';
import { createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertVenue } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

// Tests start on Friday 8 at 21:00.
beforeAll(async () => {
  const bar = await insertVenue(testContext, { name: 'El Patio', category: 'bar', city: 'Cali' });
  const events = [
    { title: 'Feria', startsAt: '2026-12-25T12:00:00-05:00', endsAt: '2027-01-10T03:00:00-05:00' },
    { title: 'Ended', startsAt: '2027-01-07T22:00:00-05:00' },
    { title: 'Friday', startsAt: '2027-01-09T01:00:00-05:00', venueId: bar.id },
    { title: 'Thursday', startsAt: '2027-01-15T05:59:00-05:00' },
    { title: 'Next Friday', startsAt: '2027-01-15T06:00:00-05:00', venueId: bar.id },
  ];
  await Promise.all(events.map((event) => insertEvent(testContext, event)));
});

it.each([
  ['', ['Feria', 'Friday', 'Thursday', 'Next Friday']],
  ['period=tonight', ['Feria', 'Friday']],
  ['period=this_week', ['Feria', 'Friday', 'Thursday']],
  ['period=this_week&category=bar', ['Friday']],
  ['city=CALI', ['Friday', 'Next Friday']],
])('for "%s" lists %j', async (query, expectedTitles) => {
  const guest = await createTestUser(testContext);

  const { body } = await guest.get(`/events?${query}`);

  expect(body.items.map((event) => event.title)).toEqual(expectedTitles);
});

it("includes each event's venue", async () => {
  const guest = await createTestUser(testContext);

  const { body } = await guest.get('/events?city=Cali');

  expect(body.items[0].venue).toMatchObject({ name: 'El Patio', category: 'bar' });
});
