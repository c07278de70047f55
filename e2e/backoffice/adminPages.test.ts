import { beforeEach, expect, it } from 'vitest';
import {
  createFailedRefund,
  getVenueBalance,
  postPayout,
} from '../../apps/server/test/fixtures/backOffice';
import { insertStaffedVenue, postPayment } from '../../apps/server/test/fixtures/payments';
import { claimInvoice, createTestSale } from '../../apps/server/test/fixtures/receipts';
import { buyTickets } from '../../apps/server/test/fixtures/tickets';
import { createTestAdmin } from '../../apps/server/test/fixtures/users';
import { insertTicketType } from '../../apps/server/test/fixtures/venues';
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
let admin;
let venue;
let guest;
let invoice;

beforeEach(async () => {
  admin = await createTestAdmin(testContext);
  ({ venue, guest, invoice } = await createTestSale(testContext));
});

it('records a payout of 30.000 once when its response is lost and it is sent again', async () => {
  await postPayment(guest, venue, 100_000);
  const page = await openPage(`/venues/${venue.id}/settlement`, admin);
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route('/admin/venues/*/payouts', dropResponse, { times: 1 });

  await clickButton(page, 'Record payout');
  await fillFields(page, { Amount: '30.000', 'Bank reference': 'TRF-1' });
  await clickButton(page.getByRole('dialog'), 'Record payout');
  await expectText(page, 'Cocuyo did not answer. Check your connection and try again.');
  await submitDialog(page, 'Record payout');

  expect(await getVenueBalance(venue)).toMatchObject({ owedCop: 70_000 });
});

it('reverses a payout', async () => {
  await postPayment(guest, venue, 100_000);
  await postPayout(admin, venue, 30_000);
  const page = await openPage(`/venues/${venue.id}/settlement`, admin);

  await clickButton(page, 'Reverse');
  await submitDialog(page, 'Reverse');

  await expectText(page.getByRole('group', { name: 'Owed now' }), '100,000 COP');
});

it('finds a venue and suspends it', async () => {
  await insertStaffedVenue(testContext, { name: 'Fogón de Niebla' });
  const page = await openPage('/', admin);

  await page.getByRole('searchbox').fill('fogon');
  await clickLink(page, 'Fogón de Niebla');
  await clickLink(page, 'Contract');
  await clickButton(page, 'Suspend venue');
  await submitDialog(page, 'Suspend venue');

  await expectText(page, 'This venue is suspended: guests cannot find it, buy or pay.');
});

it('finds a user and corrects their ID number', async () => {
  const page = await openPage('/admin/users', admin);

  await page.getByRole('searchbox').fill(guest.email);
  await clickButton(page, 'Search');
  await clickLink(page, 'Valentina Rojas');
  await clickButton(page, 'Correct ID');
  await submitDialog(page, 'Save changes', { 'ID number': '52.111.222' });

  await expectText(page, 'CC 52111222');
});

it("shows a payment of 85,500 in a user's ledger", async () => {
  await postPayment(guest, venue, 85_500);

  const page = await openPage(`/admin/users/${guest.id}`, admin);

  await expectText(getTableRow(page, 'Payment'), '-85,500 COP');
});

it('lists a claim that its venue has not confirmed', async () => {
  await claimInvoice(guest, invoice);

  const page = await openPage('/admin/claims', admin);

  await expectText(getTableRow(page, 'La Tumbadora'), '100,000 COP');
});

it('lists a failed card refund until its retry succeeds', async () => {
  const paymentId = await createFailedRefund(testContext);
  const page = await openPage('/admin/refunds', admin);

  await clickButton(getTableRow(page, paymentId), 'Retry');
  await expectText(page, 'The refund is being retried');
  await testContext.runJobs();

  await getTableRow(page, paymentId).waitFor({ state: 'detached' });
});

it("lists a cancelled event's failed refund with its cause and no SQL", async () => {
  const [ticket] = await buyTickets(guest, await insertTicketType(testContext));
  await testContext.database.$client.query(
    `alter table tickets add constraint simulated_fault check (id <> '${ticket.id}' or status <> 'returned')`,
  );
  await admin.post(`/manage/events/${ticket.eventId}/cancel`);
  await testContext.runJobs();

  const page = await openPage('/admin/refunds', admin);

  await expectText(
    getTableRow(page, 'Viernes de salsa'),
    'new row for relation "tickets" violates check constraint "simulated_fault"',
  );
});

it("shows the network's liabilities", async () => {
  const { totalCop } = (await admin.get('/admin/liabilities')).body;

  const page = await openPage('/admin/liabilities', admin);

  const total = page.getByRole('group', { name: 'Owed by the network' });
  await expectText(total, `${totalCop.toLocaleString('en')} COP`);
});
