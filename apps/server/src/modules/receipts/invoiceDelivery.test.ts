import { DAY_MS } from '@cocuyo/core';
import { describe, expect, it } from 'vitest';
import { createOfflineScan, uploadOfflineScans } from '../../../test/fixtures/door';
import { admitGuest, postPayment, postVoucherPurchase } from '../../../test/fixtures/payments';
import {
  createTestBuyer,
  createTestSale,
  getReceipts,
  insertIssuerVenue,
  postClaim,
  uploadInvoice,
} from '../../../test/fixtures/receipts';
import { buyTickets, postScan } from '../../../test/fixtures/tickets';
import { insertEvent, insertTicketType, suspendVenue } from '../../../test/fixtures/venues';
import { getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { runTransaction } from '../../database/runTransaction';
import { lockCufes } from './cufeClaims';

const testContext = setUpTestServer();

/** The guest buys today for tomorrow's event, so only an admission is a visit on the invoice's date. */
async function createAdvanceSale() {
  const issuedAt = testContext.clock.getTimeAfter(DAY_MS);
  const { venue, guest, invoice } = await createTestSale(testContext, { issuedAt });
  const event = await insertEvent(testContext, { venueId: venue.id, startsAt: issuedAt });
  const [ticket] = await buyTickets(guest, await insertTicketType(testContext, { event }));
  return { venue, guest, invoice, ticket, issuedAt };
}

describe('delivery without a scan', () => {
  it('files the invoice for a buyer who paid there that night', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 100_000 });
    await postPayment(guest, venue, 60_000);

    await uploadInvoice(venue, { ...invoice, issuedAt: '2027-01-09T02:30:00-05:00' });

    expect(await getReceipts(guest)).toMatchObject([{ claimedByScan: false, coinsAwarded: 40 }]);
  });

  it('makes a later scan say "Already claimed" and offer the receipt', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await admitGuest(testContext, guest, venue);
    await uploadInvoice(venue, invoice);

    const { body } = await postClaim(guest, invoice);

    const [receipt] = await getReceipts(guest);
    expect(body).toMatchObject({ error: 'Already claimed', details: { receiptId: receipt.id } });
  });

  it('follows a payment of 60,000 that comes after the upload, without a job', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 100_000 });
    await uploadInvoice(venue, invoice);

    await postPayment(guest, venue, 60_000);

    expect(await getWallet(guest)).toMatchObject({ coins: 100, pendingCoins: 0 });
  });

  it('is left to the job when the CUFE is locked during the payment', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 100_000 });
    await uploadInvoice(venue, invoice);

    await runTransaction(testContext.database, async (transaction) => {
      await lockCufes(transaction, [invoice.cufe]);
      await postPayment(guest, venue, 60_000);
    });
    await testContext.runJobs();

    expect(await getReceipts(guest)).toMatchObject([{ coinsAwarded: 40 }]);
  });

  it('follows an offline admission that is uploaded six days later', async () => {
    const { venue, guest, invoice, ticket, issuedAt } = await createAdvanceSale();
    testContext.clock.advanceTime(7 * DAY_MS);
    await uploadInvoice(venue, invoice);

    await uploadOfflineScans(venue.staff, [createOfflineScan(venue.staff, ticket, issuedAt)]);
    await testContext.runJobs();

    expect(await getReceipts(guest)).toMatchObject([{ cufe: invoice.cufe }]);
  });

  it('follows an admission that comes after the upload', async () => {
    const { venue, guest, invoice, ticket, issuedAt } = await createAdvanceSale();
    testContext.clock.setTime(issuedAt);
    await uploadInvoice(venue, invoice);

    await postScan(testContext, venue.staff, ticket);
    await testContext.runJobs();

    expect(await getReceipts(guest)).toMatchObject([{ cufe: invoice.cufe }]);
  });

  it('does not follow an admission at a venue that was suspended after the upload', async () => {
    const { venue, guest, invoice, ticket, issuedAt } = await createAdvanceSale();
    testContext.clock.setTime(issuedAt);
    await uploadInvoice(venue, invoice);
    await suspendVenue(testContext, venue);

    await postScan(testContext, venue.staff, ticket);
    await testContext.runJobs();

    expect(await getReceipts(guest)).toEqual([]);
  });

  it('follows a purchase that comes after the upload', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 50_000 });
    await uploadInvoice(venue, invoice);

    await postVoucherPurchase(guest, venue, 50_000);
    await testContext.runJobs();

    expect(await getReceipts(guest)).toMatchObject([{ totalCop: 50_000, coinsAwarded: 0 }]);
  });

  it('does not happen on the ID number alone', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await postPayment(guest, await insertIssuerVenue(testContext), 60_000);

    await uploadInvoice(venue, invoice);
    await testContext.runJobs();

    expect(await getReceipts(guest)).toEqual([]);
  });

  it.each([{ issuedAt: '2027-01-08T05:59:00-05:00' }, { environmentCode: '2' }])(
    'does not happen for an invoice with %j',
    async (uploadedFields) => {
      const { venue, guest, invoice } = await createTestSale(testContext, uploadedFields);
      await postPayment(guest, venue, 60_000);

      await uploadInvoice(venue, invoice);

      expect(await getReceipts(guest)).toEqual([]);
    },
  );

  it('does not happen when two accounts with that ID number were there', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    const guests = [guest, await createTestBuyer(testContext, { idNumber: guest.idNumber })];
    await Promise.all(guests.map((payer) => postPayment(payer, venue, 20_000)));

    await uploadInvoice(venue, invoice);

    expect(await Promise.all(guests.map(getReceipts))).toEqual([[], []]);
  });
});
