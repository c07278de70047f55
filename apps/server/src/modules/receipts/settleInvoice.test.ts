import { DAY_MS, HOUR_MS } from '@cocuyo/core';
import { describe, expect, it } from 'vitest';
import { postPayment } from '../../../test/fixtures/payments';
import {
  claimInvoice,
  createTestBuyer,
  createTestSale,
  generateCufe,
  getReceipts,
  insertIssuerVenue,
  postClaim,
  postConfirmation,
  uploadInvoice,
} from '../../../test/fixtures/receipts';
import { getTransfers, getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

/** Claims `invoice` from a new account, with a QR altered to name that account as the buyer. */
async function claimAsForger(invoice) {
  const forger = await createTestBuyer(testContext);
  const issuedAt = testContext.clock.getNow();
  const receipt = await claimInvoice(forger, { ...invoice, issuedAt, buyerId: forger.idNumber });
  return { forger, receipt };
}

describe('an upload after a claim', () => {
  it('makes the coins spendable, even ten days later', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 100_000 });
    await claimInvoice(guest, invoice);
    testContext.clock.advanceTime(10 * DAY_MS);

    await uploadInvoice(venue, invoice);

    expect(await getWallet(guest)).toMatchObject({ coins: 100, pendingCoins: 0 });
  });

  it('corrects a claimed total of 900,000 to 100,000', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 100_000 });
    await claimInvoice(guest, { ...invoice, totalCop: 900_000 });

    await uploadInvoice(venue, invoice);

    expect(await getReceipts(guest)).toMatchObject([{ totalCop: 100_000, coinsAwarded: 100 }]);
  });

  it.each([
    ['buyer_mismatch', { buyerId: '55555' }],
    ['anonymous_buyer', { buyerId: '222222222222' }],
    ['claim_window_closed', { issuedAt: '2027-01-05T20:59:59-05:00' }],
    ['test_invoice', { environmentCode: '2' }],
    ['foreign_currency_invoice', { currency: 'USD' }],
    ['credit_note', { creditedCufe: generateCufe() }],
  ])('reverses the coins with the reason %s', async (rejectionCode, uploadedFields) => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await claimInvoice(guest, invoice);

    await uploadInvoice(venue, { ...invoice, ...uploadedFields });

    expect(await getReceipts(guest)).toMatchObject([{ claimStatus: 'rejected', rejectionCode }]);
    expect(await getWallet(guest)).toMatchObject({ coins: 0, pendingCoins: 0 });
  });

  it("moves the cost of the coins to the company's venue that uploads", async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 100_000 });
    const secondVenue = await insertIssuerVenue(testContext, { taxId: venue.taxId });
    await postConfirmation(venue.manager, await claimInvoice(guest, invoice));

    await uploadInvoice(secondVenue, invoice);

    expect((await getTransfers(testContext, guest)).slice(-2)).toMatchObject([
      { destinationKind: 'venue_coins', destinationId: venue.id, venueId: venue.id, amount: 100 },
      { sourceKind: 'venue_coins', sourceId: secondVenue.id, venueId: secondVenue.id, amount: 100 },
    ]);
  });

  it('keeps an invoice that DIAN rejected, without coins', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await claimInvoice(guest, invoice);

    await uploadInvoice(venue, { ...invoice, responseCode: '04' });

    expect(await getReceipts(guest)).toMatchObject([{ taxStatus: 'rejected', coinsAwarded: 0 }]);
  });

  it('awards the coins once DIAN accepts a rejected invoice', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 100_000 });
    await claimInvoice(guest, invoice);
    await uploadInvoice(venue, { ...invoice, responseCode: '04' });

    await uploadInvoice(venue, { ...invoice, responseCode: '02' });

    expect(await getReceipts(guest)).toMatchObject([{ taxStatus: 'accepted', coinsAwarded: 100 }]);
  });
});

describe('a forged claim that an upload disproves', () => {
  it.each([
    [72 * HOUR_MS, 201],
    [72 * HOUR_MS + 1, 422],
  ])('gives the real buyer, %i ms after the upload, the status %i', async (elapsedMs, status) => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await claimAsForger(invoice);
    testContext.clock.advanceTime(10 * DAY_MS);
    await uploadInvoice(venue, invoice);
    testContext.clock.advanceTime(elapsedMs);

    expect((await postClaim(guest, invoice)).status).toBe(status);
  });

  it('does not reopen a window that had closed before it was made', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    testContext.clock.advanceTime(4 * DAY_MS);
    await claimAsForger(invoice);
    await uploadInvoice(venue, invoice);

    expect((await postClaim(guest, invoice)).body.code).toBe('claim_window_closed');
  });

  it("does not show the forger the invoice's contents", async () => {
    const { venue, invoice } = await createTestSale(testContext, { totalCop: 100_000 });
    const { forger, receipt } = await claimAsForger({ ...invoice, totalCop: 5_000 });
    await uploadInvoice(venue, invoice);

    const { body } = await forger.get(`/receipts/${receipt.id}`);

    expect(body).toMatchObject({ totalCop: 5_000, breakdown: null, taxStatus: 'unknown' });
  });

  it('loses the CUFE to a buyer who paid there', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await postPayment(guest, venue, 60_000);
    await claimAsForger(invoice);

    await uploadInvoice(venue, invoice);

    expect(await getReceipts(guest)).toMatchObject([{ cufe: invoice.cufe }]);
  });
});
