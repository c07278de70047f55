import { beforeEach, expect, it } from 'vitest';
import { getAuditEntries, TICKET_TYPE_REQUEST } from '../../../test/fixtures/backOffice';
import { insertStaffedVenue } from '../../../test/fixtures/payments';
import { insertEvent } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const EXPECTED_EVENT = { title: 'Viernes de salsa', startsAt: '2027-01-09T03:00:00.000Z' };

const testContext = setUpTestServer();
let venue;

beforeEach(async () => {
  venue = await insertStaffedVenue(testContext);
});

it('names a created ticket type and its event', async () => {
  const event = await insertEvent(testContext, { venueId: venue.id });

  await venue.manager.post(`/manage/events/${event.id}/ticket-types`, TICKET_TYPE_REQUEST);

  expect(await getAuditEntries(venue)).toMatchObject([
    { action: 'ticket_type_created', targetName: 'General', event: EXPECTED_EVENT },
  ]);
});

it('names a cancelled event', async () => {
  const event = await insertEvent(testContext, { venueId: venue.id });

  await venue.manager.post(`/manage/events/${event.id}/cancel`);

  expect(await getAuditEntries(venue)).toMatchObject([
    { action: 'event_cancelled', targetName: null, event: EXPECTED_EVENT },
  ]);
});

it('names a created API key', async () => {
  await venue.manager.post(`/manage/venues/${venue.id}/api-keys`, { name: 'Caja' });

  expect(await getAuditEntries(venue)).toMatchObject([
    { action: 'venue_api_key_created', targetName: 'Caja', event: null },
  ]);
});
