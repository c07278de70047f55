import { readFile } from 'node:fs/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../apps/server/test/createApiClient';
import { postPayment } from '../../apps/server/test/fixtures/payments';
import {
  claimInvoice,
  createInvoiceXml,
  createTestSale,
  postFiles,
} from '../../apps/server/test/fixtures/receipts';
import { insertReservation } from '../../apps/server/test/fixtures/reservations';
import { getWallet } from '../../apps/server/test/fixtures/wallets';
import {
  clickButton,
  clickLink,
  expectText,
  fillFields,
  getTableRow,
  submitDialog,
} from './pageActions';
import { setUpBackOffice } from './setUpBackOffice';

const PHONE = { viewport: { width: 320, height: 568 } };

const { testContext, openPage } = setUpBackOffice();
let venue;
let guest;
let invoice;

beforeEach(async () => {
  ({ venue, guest, invoice } = await createTestSale(testContext));
});

function openVenuePage(pagePath, contextOptions) {
  return openPage(`/venues/${venue.id}/${pagePath}`, venue.manager, contextOptions);
}

describe('reservations on a phone', () => {
  function insertTonightsReservation(time, status) {
    const dateTime = `2027-01-08T${time}:00-05:00`;
    return insertReservation(testContext, guest, { venueId: venue.id, dateTime, status });
  }

  it('show a new request without a reload', async () => {
    const page = await openVenuePage('reservations', PHONE);
    await expectText(page, 'No reservations for this night');

    await insertTonightsReservation('23:00', 'pending');

    await expectText(page.getByRole('article', { name: 'Valentina Rojas' }), '4 people');
  });

  it('fit a width of 320', async () => {
    await insertTonightsReservation('23:00', 'pending');

    const page = await openVenuePage('reservations', PHONE);
    await expectText(page, '23:00');

    expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  });

  it('are confirmed with one tap', async () => {
    await insertTonightsReservation('23:00', 'pending');
    const page = await openVenuePage('reservations', PHONE);

    await clickButton(page, 'Confirm');

    await expectText(page, 'Confirmed');
  });

  it('report a confirmation, which removes the card from Requests', async () => {
    await insertTonightsReservation('23:00', 'pending');
    const page = await openVenuePage('reservations', PHONE);
    await page.getByText('Requests (1)').click();

    await clickButton(page, 'Confirm');

    await expectText(page, 'Reservation confirmed');
  });

  it.each([
    { action: 'Decline', time: '23:00', expectedStatus: 'Declined' },
    { action: 'Mark no-show', time: '20:00', expectedStatus: 'No-show' },
  ])('become $expectedStatus after a confirmation', async ({ action, time, expectedStatus }) => {
    await insertTonightsReservation(time, 'confirmed');
    const page = await openVenuePage('reservations', PHONE);

    await clickButton(page, action);
    await submitDialog(page, action);

    await expectText(page, expectedStatus);
  });
});

it('voids a payment of 85,500', async () => {
  await postPayment(guest, venue, 85_500);
  const page = await openVenuePage('payments');

  await clickButton(page, 'Void');
  await submitDialog(page, 'Void');

  await expectText(getTableRow(page, '85,500 COP'), 'Voided');
});

it("keeps a payment's Void button within a width of 320", async () => {
  await postPayment(guest, venue, 85_500);

  const page = await openVenuePage('payments', PHONE);

  const { x, width } = await page.getByRole('button', { name: 'Void' }).boundingBox();
  expect(x + width).toBeLessThan(320);
});

it('shows a result for each uploaded invoice file', async () => {
  const page = await openVenuePage('invoices');

  await page.locator('input[type=file]').setInputFiles([
    { name: 'notes.xml', mimeType: 'text/xml', buffer: Buffer.from('not XML') },
    { name: 'invoice.xml', mimeType: 'text/xml', buffer: Buffer.from(createInvoiceXml(invoice)) },
  ]);

  await expectText(getTableRow(page, 'notes.xml'), 'The file is not valid XML');
  await expectText(getTableRow(page, 'invoice.xml'), 'Invoice FE1042 · 100,000 COP');
});

it("names the NIT of another issuer's invoice in Spanish", async () => {
  const page = await openVenuePage('invoices', { locale: 'es-CO' });
  const buffer = Buffer.from(createInvoiceXml({ ...invoice, issuerTaxId: '800111222' }));

  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'other.xml', mimeType: 'text/xml', buffer });

  await expectText(getTableRow(page, 'other.xml'), 'NIT en el archivo: 800111222');
});

describe('a claim of 100,000', () => {
  beforeEach(async () => {
    await claimInvoice(guest, invoice);
  });

  it('earns 85 coins when it is confirmed as 85.500', async () => {
    const page = await openVenuePage('claims');

    await clickButton(page, 'Confirm');
    await submitDialog(page, 'Confirm claim', { Total: '85.500' });

    expect(await getWallet(guest)).toMatchObject({ coins: 85, pendingCoins: 0 });
  });

  it('earns nothing when it is rejected', async () => {
    const page = await openVenuePage('claims');

    await clickButton(page, 'Reject');
    await submitDialog(page, 'Reject claim');

    expect(await getWallet(guest)).toMatchObject({ coins: 0 });
  });
});

it('shows a new API key that works until it is revoked', async () => {
  const page = await openVenuePage('api-keys');
  const files = { 'invoice.xml': createInvoiceXml(invoice) };
  await clickButton(page, 'New key');
  await fillFields(page, { Name: 'Caja' });
  await clickButton(page, 'Create key');
  const client = createApiClient(
    testContext,
    await page.getByRole('dialog').locator('pre').innerText(),
  );
  await submitDialog(page, 'Done');

  const activeResponse = await postFiles(client, '/pos/invoices', files);
  await clickButton(page, 'Revoke');
  await submitDialog(page, 'Revoke');
  const revokedResponse = await postFiles(client, '/pos/invoices', files);

  expect([activeResponse.status, revokedResponse.status]).toEqual([200, 401]);
});

it('adds staff by email', async () => {
  const page = await openVenuePage('team');

  await clickButton(page, 'Add staff');
  await submitDialog(page, 'Add to the team', { Email: guest.email });

  await expectText(getTableRow(page, guest.email), 'Staff');
});

it('shows in the activity log who removed a staff member', async () => {
  const page = await openVenuePage('team');

  await clickButton(page, 'Remove');
  await submitDialog(page, 'Remove');
  await clickLink(page, 'Activity log');

  await expectText(getTableRow(page, 'Staff removed'), 'Paula Niño');
});

it('charts a payment of 85,500', async () => {
  await postPayment(guest, venue, 85_500);

  const page = await openVenuePage('sales');

  await expectText(page.getByRole('group', { name: 'Total' }), '85,500 COP');
  await page.locator('.recharts-bar-rectangle path').waitFor();
});

it('keeps "This month" selected on January 7, when it equals the last 7 nights', async () => {
  testContext.clock.setTime('2027-01-07T21:00:00-05:00');
  const page = await openVenuePage('sales');

  await page.getByLabel('Period').selectOption('This month');

  expect(await page.getByLabel('Period').inputValue()).toBe('thisMonth');
});

it('downloads the statement in Spanish with its byte order mark', async () => {
  await postPayment(guest, venue, 85_500);
  const page = await openVenuePage('settlement', { locale: 'es-CO' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Descargar CSV'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffSitio;.*Saldo final;85500/s,
  );
});

it('asks before leaving a profile with unsaved changes', async () => {
  const page = await openVenuePage('profile');
  await fillFields(page, { Neighborhood: 'Chapinero' });

  await clickLink(page, 'Events');
  await submitDialog(page, 'Keep editing');

  expect(await page.getByLabel('Neighborhood').inputValue()).toBe('Chapinero');
});
