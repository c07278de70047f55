import { expect, it } from 'vitest';
import {
  signUpTestUser,
  signUpVerifiedUser,
  TEST_PASSWORD,
} from '../../apps/server/test/fixtures/accounts';
import { createImage } from '../../apps/server/test/fixtures/backOffice';
import { getTickets, postPurchase } from '../../apps/server/test/fixtures/tickets';
import { runCreateAdminCommand } from '../../apps/server/test/runCreateAdminCommand';
import {
  clickButton,
  clickLink,
  expectText,
  fillFields,
  signIn,
  submitDialog,
} from './pageActions';
import { setUpBackOffice } from './setUpBackOffice';

const ADMIN_EMAIL = 'admin@example.com';

// This file has one test, so that its database is empty.
const { testContext, openPage } = setUpBackOffice();

async function createVenue(page, managerEmail) {
  await expectText(page, 'The network has no venues');
  await clickButton(page, 'New venue');
  await submitDialog(page, 'Create venue', {
    Name: 'La Tumbadora',
    Address: 'Calle 63 # 9-40',
    City: 'Bogotá',
    Coordinates: '4,6486, -74,0628',
    NIT: '900.123.456-8',
    Commission: '8,5',
  });
  await clickButton(page, 'Appoint manager');
  await submitDialog(page, 'Add to the team', { Email: managerEmail });
}

async function completeVenueProfile(page) {
  await clickLink(page, 'Venue profile');
  const buffer = await createImage().jpeg().toBuffer();
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'pista.jpg', mimeType: 'image/jpeg', buffer });
  await expectText(page, 'Cover photo');
  await fillFields(page, { Reward: '25.000' });
  await page.getByRole('combobox', { name: 'Tags' }).fill('salsa');
  await clickButton(page.getByRole('group', { name: 'Saturday' }), 'Add shift');
  await fillFields(page, { Opens: '21:00' });
  await clickButton(page, 'Save changes');
  await expectText(page, 'Changes saved');
}

async function publishEvent(page) {
  await clickLink(page, 'Events');
  await clickButton(page, 'New event');
  await submitDialog(page, 'Create event', {
    Title: 'Sábado de salsa',
    Starts: '2027-01-09T22:00',
    Ends: '2027-01-10T03:00',
  });
  await clickButton(page, 'Add ticket type');
  await submitDialog(page, 'Put on sale', {
    Name: 'General',
    Capacity: '120',
    Price: '85.500',
    Credit: '$ 30.000',
  });
}

it('opens a venue on an empty database and publishes an event that a guest buys', async () => {
  await runCreateAdminCommand(testContext, [ADMIN_EMAIL, 'Camilo Duarte'], TEST_PASSWORD);
  const manager = await signUpVerifiedUser(testContext);
  const guest = await signUpTestUser(testContext);

  const adminPage = await openPage('');
  await signIn(adminPage, ADMIN_EMAIL, TEST_PASSWORD);
  await createVenue(adminPage, manager.email);

  const managerPage = await openPage('');
  await signIn(managerPage, manager.email, TEST_PASSWORD);
  await completeVenueProfile(managerPage);
  await publishEvent(managerPage);

  const [event] = (await guest.get('/events')).body.items;
  const { body: purchase } = await postPurchase(guest, event.ticketTypes[0]);
  await testContext.cardProcessor.completePayment(purchase.id, 'approved');

  expect((await guest.get(`/venues/${event.venueId}`)).body).toMatchObject({
    lat: 4.6486,
    lng: -74.0628,
    tags: ['salsa'],
    hours: [{ day: 6, open: '21:00', close: '03:00' }],
    photoUrls: [expect.stringMatching(/^\/photos\//)],
    stampRewardCop: 25_000,
  });
  expect(await getTickets(guest)).toMatchObject([
    {
      status: 'active',
      priceCop: 85_500,
      creditCop: 30_000,
      event: { title: 'Sábado de salsa', startsAt: '2027-01-10T03:00:00.000Z' },
    },
  ]);
  await expectText(managerPage.getByRole('group', { name: 'Sold' }), '1 of 120');
});
