import { beforeEach, describe, expect, it } from 'vitest';
import {
  createOfflineScan,
  createOpenDoor,
  postManualAdmission,
  uploadOfflineScans,
} from '../../apps/server/test/fixtures/door';
import { insertStaffedVenue } from '../../apps/server/test/fixtures/payments';
import { buyTickets } from '../../apps/server/test/fixtures/tickets';
import { createTestUser } from '../../apps/server/test/fixtures/users';
import { insertEvent, insertTicketType } from '../../apps/server/test/fixtures/venues';
import {
  clickButton,
  clickLink,
  expectText,
  fillFields,
  getTableRow,
  submitDialog,
} from './pageActions';
import { setUpBackOffice } from './setUpBackOffice';

const { testContext, openPage } = setUpBackOffice();

describe('an event on Friday at 22:00 with 3 tickets sold at 40,000', () => {
  let venue;
  let guest;
  let page;

  beforeEach(async () => {
    venue = await insertStaffedVenue(testContext);
    guest = await createTestUser(testContext, { balanceCop: 120_000 });
    const event = await insertEvent(testContext, { venueId: venue.id });
    await buyTickets(guest, await insertTicketType(testContext, { event }), 3);
    page = await openPage(`/venues/${venue.id}/events/${event.id}`, venue.manager);
  });

  it('is cancelled after its refund total is shown', async () => {
    await clickButton(page, 'Cancel event');
    await expectText(page.getByRole('dialog'), '120,000 COP');
    await submitDialog(page, 'Cancel and refund');

    await expectText(page, 'Cancelled');
  });

  it('is rescheduled in Bogotá time', async () => {
    await clickButton(page, 'Reschedule');
    await submitDialog(page, 'Reschedule', { Starts: '2027-01-08T23:30' });

    await page.getByText('Friday, Jan 8 · 23:30 – Saturday, Jan 9 · 03:00').waitFor();
  });

  it('is duplicated once by a double click', async () => {
    await clickButton(page, 'Duplicate to next week');
    await page.getByRole('button', { name: 'Duplicate', exact: true }).dblclick();

    await page.getByText('Friday, Jan 15 · 22:00').waitFor();
    expect((await guest.get(`/events?venueId=${venue.id}`)).body.items).toHaveLength(2);
  });

  it('is named in the activity log when its ticket price changes', async () => {
    await clickButton(page, 'Edit');
    await submitDialog(page, 'Save changes', { Price: '45.000' });
    await clickLink(page, 'Activity log');

    await expectText(page, 'General · Viernes de salsa (Friday, Jan 8 · 22:00)');
  });

  it('refuses a capacity of 2', async () => {
    await clickButton(page, 'Edit');
    await fillFields(page, { Capacity: '2' });
    await clickButton(page, 'Save changes');

    await expectText(page, 'Capacity cannot be lower than the 3 sold or being paid for');
  });

  it('refuses a credit of 45.000', async () => {
    await clickButton(page, 'Edit');
    await fillFields(page, { Credit: '45.000' });
    await clickButton(page, 'Save changes');

    await expectText(page, 'The credit cannot exceed the price');
  });
});

it("shows a ticket that was admitted at two doors on its event's page", async () => {
  const { staff, manager, event, ticket } = await createOpenDoor(testContext);
  await postManualAdmission(manager, ticket);
  await uploadOfflineScans(staff, [createOfflineScan(staff, ticket, '2027-01-08T20:30:00-05:00')]);

  const page = await openPage(`/venues/${event.venueId}/events/${event.id}`, manager);

  await expectText(getTableRow(page, 'Sara Gil'), 'Admitted twice');
});
