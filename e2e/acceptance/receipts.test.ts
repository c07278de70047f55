import { DAY_MS, getOfficialInvoiceUrl } from '@cocuyo/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { createInvoiceQr, generateCufe } from '../../dev/server/receipts/sampleInvoice';
import { createInvoiceXml } from '../../dev/server/receipts/createInvoiceXml';
import { fillField, openTab, pressButton, pressControl, setUpAcceptanceTest } from './harness';
import { VIEWFINDER_TEST_ID } from './harness/fakes/testCamera';

const { server, phone, fixtures } = setUpAcceptanceTest();

const CLAIM_REQUEST = 'POST /receipts/claim';

/** Opens `url` as the buyer of a new invoice. `overrides` are fields of the invoice. */
async function launchAsBuyer(url, overrides = {}) {
  const sale = await fixtures.createTestSale(overrides);
  await phone.launchAppAs(sale.guest, url);
  return sale;
}

function scanInvoice(invoice) {
  return phone.scanCode(createInvoiceQr(invoice));
}

function uploadInvoice(venue, invoice) {
  const files = { 'invoice.xml': createInvoiceXml(invoice) };
  return fixtures.postFiles(venue.manager, `/manage/venues/${venue.id}/invoices`, files);
}

describe('Scan receipt', () => {
  it('refuses an invoice issued 4 days ago with "Claim window closed" and no coins', async () => {
    const issuedAt = new Date(server.timeMs - 4 * DAY_MS);
    const { guest, invoice } = await launchAsBuyer('/scan-receipt', { issuedAt });

    await scanInvoice(invoice);

    expect(await screen.findByText('Claim window closed')).toBeOnTheScreen();
    expect(await fixtures.getWallet(guest)).toMatchObject({ coins: 0 });
  });

  it('refuses a second scan of a claimed receipt with "Already claimed"', async () => {
    const { guest, invoice } = await launchAsBuyer('/scan-receipt', { totalCop: 85_500 });
    await scanInvoice(invoice);
    await pressButton('Claim another receipt');
    await server.advanceTime(5_000);

    await scanInvoice(invoice);

    expect(await screen.findByText('Already claimed')).toBeOnTheScreen();
    expect(await fixtures.getWallet(guest)).toMatchObject({ coins: 85 });
  });

  it("claims 85 coins from Home's shortcut, and Home then shows them as pending", async () => {
    const { invoice } = await launchAsBuyer('/', { totalCop: 85_500 });
    await pressButton('Scan receipt');

    await scanInvoice(invoice);
    await screen.findByText('You claimed 85 coins');
    await pressButton('View receipt');
    await pressButton('Back');

    expect(await screen.findByText(/85 coins pending/)).toBeOnTheScreen();
  });

  it("opens the guest's own receipt from the refusal", async () => {
    const { guest, invoice } = await launchAsBuyer('/scan-receipt');
    await fixtures.claimInvoice(guest, invoice);
    await scanInvoice(invoice);

    await pressButton('View receipt');

    expect(await screen.findByText(invoice.cufe)).toBeOnTheScreen();
  });

  it('tells an anonymous buyer, in Spanish, to give their ID when they pay', async () => {
    phone.services.localization.languageCode = 'es';
    const { invoice } = await launchAsBuyer('/scan-receipt', { buyerId: '222222222222' });

    await scanInvoice(invoice);

    expect(await screen.findByText(/Da tu cédula cuando pagues/)).toBeOnTheScreen();
  });

  it('sends one request for a code that stays in view after its refusal is closed', async () => {
    const { invoice } = await launchAsBuyer('/scan-receipt', { buyerId: '55555' });
    await scanInvoice(invoice);
    await scanInvoice(invoice);
    await pressButton('Close');

    for (let readCount = 0; readCount < 6; readCount += 1) {
      await server.advanceTime(500);
      await scanInvoice(invoice);
    }

    expect(phone.network.countRequests(CLAIM_REQUEST)).toBe(1);
  });

  it('shows the coins on Retry after the response was lost', async () => {
    const { invoice } = await launchAsBuyer('/scan-receipt', { totalCop: 85_500 });
    phone.network.dropNextResponse(CLAIM_REQUEST);
    await scanInvoice(invoice);

    await pressButton('Retry');

    expect(await screen.findByText('You claimed 85 coins')).toBeOnTheScreen();
  });

  it('disables its button until the reply', async () => {
    const { invoice } = await launchAsBuyer('/scan-receipt');
    const viewfinder = await screen.findByTestId(VIEWFINDER_TEST_ID);

    fireEvent(viewfinder, 'scan', createInvoiceQr(invoice));

    expect(screen.getByRole('button', { name: 'Checking your receipt' })).toBeDisabled();
    await screen.findByText('View receipt');
  });

  it('asks only for the detail that a QR lacks', async () => {
    const { guest, invoice } = await launchAsBuyer('/scan-receipt', { totalCop: 85_500 });
    await phone.scanCode(createInvoiceQr(invoice).replace(/DocAdq.*/, ''));

    await fillField('Buyer ID on the receipt', guest.idNumber);
    await pressButton('Claim coins');

    expect(await screen.findByText('You claimed 85 coins')).toBeOnTheScreen();
  });

  it('keeps the typed details after a refusal', async () => {
    const { invoice } = await launchAsBuyer('/scan-receipt');
    await phone.scanCode(createInvoiceQr(invoice).replace(/DocAdq.*/, ''));
    await fillField('Buyer ID on the receipt', '55555');

    await pressButton('Claim coins');
    await pressButton('Close');

    expect(screen.getByLabelText('Buyer ID on the receipt')).toHaveDisplayValue('55555');
  });
});

describe('manual entry', () => {
  it('accepts, with the camera denied, a CUFE pasted with spaces and line breaks', async () => {
    phone.services.camera.status = 'blocked';
    const { venue, invoice } = await launchAsBuyer('/scan-receipt', { totalCop: 85_500 });
    await uploadInvoice(venue, invoice);
    await screen.findByText('Open Settings');
    await pressButton('Enter the CUFE');

    await fillField('CUFE', invoice.cufe.toUpperCase().replace(/.{24}/g, '$& \n'));
    await pressButton('Claim coins');

    expect(await screen.findByText('You claimed 85 coins')).toBeOnTheScreen();
  });

  it('counts the characters of an incomplete CUFE and sends nothing', async () => {
    await launchAsBuyer('/enter-cufe');

    await fillField('CUFE', generateCufe().slice(1));
    await pressButton('Claim coins');

    expect(await screen.findByText(/A CUFE has 96 characters/)).toBeOnTheScreen();
    expect(screen.getByText('95 of 96 characters')).toBeOnTheScreen();
    expect(phone.network.countRequests(CLAIM_REQUEST)).toBe(0);
  });

  it('asks for the venue, date, buyer and total of an invoice that was not uploaded', async () => {
    await fixtures.insertIssuerVenue({ name: 'Salón Guayacán' });
    const { guest } = await launchAsBuyer('/enter-cufe');
    await fillField('CUFE', generateCufe());
    await pressButton('Claim coins');

    await fillField('Venue name', 'guayacan');
    await pressButton(/Salón Guayacán/);
    await pressButton('Date on the receipt');
    await pressControl('radio', 'Tuesday, Jan 8');
    await fillField('Buyer ID on the receipt', guest.idNumber);
    await fillField('Total with taxes and tip', '$ 64.000');
    await pressButton('Claim coins');

    expect(await screen.findByText('Salón Guayacán · 64,000 COP')).toBeOnTheScreen();
  });

  it('asks before discarding a typed CUFE whose details are still missing', async () => {
    await launchAsBuyer('/enter-cufe');
    await fillField('CUFE', generateCufe());
    await pressButton('Claim coins');
    await screen.findByLabelText('Venue name');
    await screen.findByRole('button', { name: 'Claim coins', disabled: false });

    await pressButton('Back');

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

describe('Receipts', () => {
  /** Opens the detail of a claimed invoice of 118,000 COP that DIAN accepted. */
  async function openAcceptedReceipt() {
    const { venue, guest, invoice } = await fixtures.createTestSale({ totalCop: 118_000 });
    await fixtures.claimInvoice(guest, invoice);
    await uploadInvoice(venue, { ...invoice, responseCode: '02' });
    await phone.launchAppAs(guest, '/receipts');
    await pressButton(/Accepted by DIAN/);
    return invoice;
  }

  it('lists each receipt with its tax status', async () => {
    const { venue, guest, invoice } = await launchAsBuyer('/');
    await fixtures.claimInvoice(guest, invoice);
    for (const responseCode of ['02', '04', undefined]) {
      const uploadedInvoice = { ...invoice, cufe: generateCufe(), responseCode };
      await fixtures.claimInvoice(guest, uploadedInvoice);
      await uploadInvoice(venue, uploadedInvoice);
    }

    await openTab('Profile');
    await pressButton('Receipts');

    for (const badge of [
      'DIAN status unknown',
      'Accepted by DIAN',
      'Rejected by DIAN',
      'Received',
    ]) {
      expect(await screen.findByText(badge)).toBeOnTheScreen();
    }
  });

  it('opens from the scanner', async () => {
    await launchAsBuyer('/scan-receipt');

    await pressButton('Receipts');

    expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
  });

  it('shows a receipt that was scanned from its empty state', async () => {
    const { invoice } = await launchAsBuyer('/receipts', { totalCop: 85_500 });
    await pressButton('Scan your first receipt');
    await scanInvoice(invoice);
    await pressButton('View receipt');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /85,500 COP/ })).toBeOnTheScreen();
  });

  it('shows the line totals, tax, tip and coins of a receipt', async () => {
    await openAcceptedReceipt();

    for (const text of [
      '60,000 COP',
      '40,000 COP',
      'INC 8%',
      '8,000 COP',
      '10,000 COP',
      '+118 coins',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it("opens the receipt's official document", async () => {
    const { cufe } = await openAcceptedReceipt();

    await pressButton('View the official document');

    expect(phone.services.browser.openPage).toHaveBeenCalledWith(getOfficialInvoiceUrl(cufe));
  });

  it('says why the venue rejected a claim', async () => {
    const { venue, guest, invoice } = await fixtures.createTestSale();
    const receipt = await fixtures.claimInvoice(guest, invoice);
    await fixtures.postRejection(venue.manager, receipt, 'unknown_invoice');

    await phone.launchAppAs(guest, `/receipts/${receipt.id}`);

    expect(await screen.findByText(/The venue has no record of this invoice/)).toBeOnTheScreen();
  });
});
