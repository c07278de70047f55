import { DAY_MS, HOUR_MS, MINUTE_MS } from '@cocuyo/core';
import { describe, expect, it } from 'vitest';
import { postPayment } from '../../../test/fixtures/payments';
import {
  claimInvoice,
  createInvoiceQr,
  createPartialQr,
  createTestBuyer,
  createTestSale,
  generateCufe,
  insertIssuerVenue,
  postClaim,
  uploadInvoice,
} from '../../../test/fixtures/receipts';
import { getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

const FOUR_DAYS_AGO = '2027-01-04T21:00:00-05:00';
const FOREIGN_TAX_ID = '800111222';

describe('a claim that no upload supports', () => {
  it('awards 85 pending coins for 85,500 COP', async () => {
    const { guest, invoice } = await createTestSale(testContext, { totalCop: 85_500 });

    const { body } = await postClaim(guest, invoice);

    expect(body).toMatchObject({
      coins: 85,
      receipt: { taxStatus: 'unknown', claimedByScan: true },
    });
    expect(await getWallet(guest)).toMatchObject({ coins: 85, pendingCoins: 85 });
  });

  it('yields no spendable coin', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 9_000_000 });
    await claimInvoice(guest, invoice);

    const response = await postPayment(guest, venue, 20_000, { paidBalance: 19_990, paidCoins: 1 });

    expect(response.body.code).toBe('insufficient_coins');
  });

  it('is filed under the oldest venue of the company', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    const createdAt = testContext.clock.getTimeAfter(-DAY_MS);
    const oldestVenue = await insertIssuerVenue(testContext, { taxId: venue.taxId, createdAt });

    expect(await claimInvoice(guest, invoice)).toMatchObject({ venueId: oldestVenue.id });
  });

  it("builds the official link from the CUFE, not from the QR's URL", async () => {
    const { guest, invoice } = await createTestSale(testContext);
    const raw = createInvoiceQr(invoice).replace('catalogo-vpfe.dian.gov.co', 'example.com');

    const { body } = await guest.post('/receipts/claim', { raw });

    expect(body.receipt.officialUrl).toBe(
      `https://catalogo-vpfe.dian.gov.co/document/searchqr?documentkey=${invoice.cufe}`,
    );
  });
});

describe('a claimed CUFE', () => {
  it('is "Already claimed" even after its window, and offers the receipt to its owner', async () => {
    const { guest, invoice } = await createTestSale(testContext);
    const receipt = await claimInvoice(guest, invoice);
    testContext.clock.advanceTime(4 * DAY_MS);

    expect(await postClaim(guest, invoice)).toMatchObject({
      status: 409,
      body: { error: 'Already claimed', details: { receiptId: receipt.id } },
    });
  });

  it('does not reveal its receipt to another user', async () => {
    const { guest, invoice } = await createTestSale(testContext);
    await claimInvoice(guest, invoice);

    const { body } = await postClaim(await createTestBuyer(testContext), invoice);

    expect(body).toEqual({ error: 'Already claimed', code: 'already_claimed' });
  });

  it('awards once for ten simultaneous claims from two accounts', async () => {
    const { guest, invoice } = await createTestSale(testContext, { totalCop: 100_000 });
    const guests = [guest, await createTestBuyer(testContext, { idNumber: guest.idNumber })];

    const responses = await Promise.all(
      Array.from({ length: 10 }, (_, index) => postClaim(guests[index % 2], invoice)),
    );

    const wallets = await Promise.all(guests.map(getWallet));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
    expect(wallets.map(({ coins }) => coins).sort()).toEqual([0, 100]);
  });

  it('returns the first result to a retry', async () => {
    const { guest, invoice } = await createTestSale(testContext);
    const first = await postClaim(guest, invoice, { 'idempotency-key': 'claim-1' });

    const retry = await postClaim(guest, invoice, { 'idempotency-key': 'claim-1' });

    expect(retry).toMatchObject({ status: 201, body: first.body });
  });
});

describe('the claim window', () => {
  it.each([
    ['exactly 72 hours after', 72 * HOUR_MS, undefined],
    ['72 hours and 1 ms after', 72 * HOUR_MS + 1, 'claim_window_closed'],
    ['15 minutes before', -15 * MINUTE_MS, undefined],
    ['16 minutes before', -16 * MINUTE_MS, 'future_invoice'],
  ])('is checked for a claim %s the time of issue', async (_time, elapsedMs, expectedCode) => {
    const { guest, invoice } = await createTestSale(testContext);
    testContext.clock.advanceTime(elapsedMs);

    expect((await postClaim(guest, invoice)).body.code).toBe(expectedCode);
  });

  it.each([
    ['2027-01-07T20:00:00-05:00', 'future_invoice'],
    ['2027-01-08T00:30:00-05:00', undefined],
    ['2027-01-11T23:59:59-05:00', undefined],
    ['2027-01-12T00:00:01-05:00', 'claim_window_closed'],
  ])('of January 8 without a time gives, at %s, the error %s', async (now, expectedCode) => {
    const { guest, invoice } = await createTestSale(testContext);
    testContext.clock.setTime(now);

    const response = await guest.post('/receipts/claim', {
      raw: createPartialQr(invoice, ['HorFac']),
    });

    expect(response.body.code).toBe(expectedCode);
  });
});

describe('a refusal', () => {
  it.each([
    [
      'claim_window_closed',
      { issuedAt: FOUR_DAYS_AGO, issuerTaxId: FOREIGN_TAX_ID, buyerId: '55555' },
    ],
    ['issuer_not_in_network', { issuerTaxId: FOREIGN_TAX_ID, buyerId: '55555' }],
    ['buyer_mismatch', { buyerId: '55555' }],
    ['anonymous_buyer', { buyerId: '222222222222' }],
    ['anonymous_buyer', { buyerId: '2222222222' }],
    ['claim_total_too_large', { totalCop: 999_999_999_999_999 }],
  ])('is %s for %j and awards nothing', async (code, overrides) => {
    const { guest, invoice } = await createTestSale(testContext, overrides);

    expect(await postClaim(guest, invoice)).toMatchObject({ status: 422, body: { code } });
    expect(await getWallet(guest)).toMatchObject({ coins: 0 });
  });

  it.each([
    ['test_invoice', 'catalogo-vpfe', 'catalogo-vpfe-hab'],
    ['credit_note', 'NumFac', 'NroNotaCredito'],
    ['unsupported_document_type', 'CUFE', 'CUDS'],
    ['missing_cufe', /.*/s, 'https://example.com/menu\0'],
  ])('is %s for a QR in which %s is replaced', async (code, original, replacement) => {
    const { guest, invoice } = await createTestSale(testContext);
    const raw = createInvoiceQr(invoice).replace(original, replacement);

    expect((await guest.post('/receipts/claim', { raw })).body.code).toBe(code);
  });

  it('treats a suspended venue as outside the network', async () => {
    const { taxId } = await insertIssuerVenue(testContext, { status: 'suspended' });
    const { guest, invoice } = await createTestSale(testContext, { issuerTaxId: taxId });

    expect((await postClaim(guest, invoice)).body.code).toBe('issuer_not_in_network');
  });

  it("names a conflict between the typed CUFE and the QR's", async () => {
    const { guest, invoice } = await createTestSale(testContext);
    const body = { raw: createInvoiceQr(invoice), cufe: generateCufe() };

    expect((await guest.post('/receipts/claim', body)).body.code).toBe('conflicting_cufe');
  });
});

describe('missing details', () => {
  it('are all requested for a typed CUFE', async () => {
    const guest = await createTestBuyer(testContext);

    const { body } = await guest.post('/receipts/claim', { raw: '', cufe: generateCufe() });

    expect(body).toMatchObject({
      code: 'invoice_details_required',
      details: { missingFields: ['venueId', 'issueDate', 'buyerId', 'totalCop'] },
    });
  });

  it('are not requested when a known field already fails', async () => {
    const { guest, invoice } = await createTestSale(testContext, { issuedAt: FOUR_DAYS_AGO });
    const raw = createPartialQr(invoice, ['DocAdq']);

    expect((await guest.post('/receipts/claim', { raw })).body.error).toBe('Claim window closed');
  });

  it('give pending coins once typed', async () => {
    const venue = await insertIssuerVenue(testContext);
    const guest = await createTestBuyer(testContext, { idNumber: '52123456' });

    await guest.post('/receipts/claim', {
      raw: generateCufe(),
      invoiceDetails: {
        venueId: venue.id,
        issueDate: '2027-01-08',
        buyerId: '52.123.456',
        totalCop: 64_000,
      },
    });

    expect(await getWallet(guest)).toMatchObject({ coins: 64, pendingCoins: 64 });
  });

  it("cannot replace the QR's own fields", async () => {
    const { guest, invoice } = await createTestSale(testContext, { buyerId: '55555' });
    const body = { raw: createInvoiceQr(invoice), invoiceDetails: { buyerId: guest.idNumber } };

    expect((await guest.post('/receipts/claim', body)).body.code).toBe('buyer_mismatch');
  });
});

describe('a claim of an uploaded invoice', () => {
  it('needs only the CUFE, pasted in any layout, and awards spendable coins', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 100_000 });
    await uploadInvoice(venue, invoice);

    await guest.post('/receipts/claim', {
      cufe: invoice.cufe.toUpperCase().replace(/.{32}/g, '$&\n'),
    });

    expect(await getWallet(guest)).toMatchObject({ coins: 100, pendingCoins: 0 });
  });

  it("uses the uploaded total of 100,000 instead of the QR's 900,000", async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 100_000 });
    await uploadInvoice(venue, invoice);

    expect((await postClaim(guest, { ...invoice, totalCop: 900_000 })).body.coins).toBe(100);
  });

  it.each([
    ['buyer_mismatch', { buyerId: '55555' }],
    ['claim_window_closed', { issuedAt: FOUR_DAYS_AGO }],
    ['test_invoice', { environmentCode: '2' }],
  ])('is refused with %s if the upload has %j', async (code, uploadedFields) => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await uploadInvoice(venue, { ...invoice, ...uploadedFields });

    expect((await postClaim(guest, invoice)).body.code).toBe(code);
  });
});
