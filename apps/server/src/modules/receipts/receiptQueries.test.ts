import { HOUR_MS } from '@cocuyo/core';
import { describe, expect, it } from 'vitest';
import { eraseAccount, findTablesContaining } from '../../../test/fixtures/accounts';
import {
  claimInvoice,
  createCreditNote,
  createTestBuyer,
  createTestSale,
  generateCufe,
  postConfirmation,
  uploadInvoice,
} from '../../../test/fixtures/receipts';
import { createTestAdmin } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

function claimEarlierInvoice(guest, invoice, hoursAgo) {
  const issuedAt = testContext.clock.getTimeAfter(-hoursAgo * HOUR_MS);
  return claimInvoice(guest, { ...invoice, cufe: generateCufe(), issuedAt });
}

/** Returns the ids in the first two pages of one item. */
async function listPagedIds(client, url) {
  const { body: firstPage } = await client.get(`${url}?limit=1`);
  const { body: secondPage } = await client.get(`${url}?limit=1&cursor=${firstPage.nextCursor}`);
  return [...firstPage.items, ...secondPage.items].map(({ id }) => id);
}

it("pages a guest's receipts, last issued first", async () => {
  const { guest, invoice } = await createTestSale(testContext);
  const newerReceipt = await claimEarlierInvoice(guest, invoice, 1);
  const olderReceipt = await claimEarlierInvoice(guest, invoice, 30);

  expect(await listPagedIds(guest, '/receipts')).toEqual([newerReceipt.id, olderReceipt.id]);
});

it('shows the lines, tax, tip and credit notes of an uploaded invoice', async () => {
  const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 118_000 });
  const receipt = await claimInvoice(guest, invoice);
  await uploadInvoice(venue, invoice);
  await uploadInvoice(venue, createCreditNote(invoice, 18_000));

  expect((await guest.get(`/receipts/${receipt.id}`)).body).toMatchObject({
    taxStatus: 'received',
    creditedCop: 18_000,
    breakdown: {
      lines: [{ totalCop: 60_000 }, { totalCop: 40_000 }],
      taxes: [{ amountCop: 8_000 }],
      tipCop: 10_000,
    },
  });
});

it("answers 404 for another user's receipt", async () => {
  const { guest, invoice } = await createTestSale(testContext);
  const receipt = await claimInvoice(guest, invoice);
  const otherGuest = await createTestBuyer(testContext);

  expect((await otherGuest.get(`/receipts/${receipt.id}`)).status).toBe(404);
});

it("pages a venue's pending claims, oldest claim first", async () => {
  const { venue, guest, invoice } = await createTestSale(testContext);
  await postConfirmation(venue.manager, await claimInvoice(guest, invoice));
  const firstClaim = await claimEarlierInvoice(guest, invoice, 1);
  const secondClaim = await claimEarlierInvoice(guest, invoice, 2);

  const ids = await listPagedIds(venue.manager, `/manage/venues/${venue.id}/receipt-claims`);

  expect(ids).toEqual([firstClaim.id, secondClaim.id]);
});

it("shows the admin any venue's unconfirmed claim with its buyer", async () => {
  const { guest, invoice } = await createTestSale(testContext);
  const { id } = await claimInvoice(guest, invoice);
  const admin = await createTestAdmin(testContext);

  const { body } = await admin.get('/admin/receipt-claims');

  expect(body.items.at(-1)).toMatchObject({ id, guestName: guest.name, buyerId: guest.idNumber });
});

describe('account erasure', () => {
  it('retains the receipt without the name and ID number', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await claimInvoice(guest, invoice);

    await eraseAccount(testContext, guest);

    const { body } = await venue.manager.get(`/manage/venues/${venue.id}/receipt-claims`);
    expect(body.items).toMatchObject([{ cufe: invoice.cufe, guestName: '', buyerId: null }]);
  });

  it("leaves the ID number only in the venue's own invoice", async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await claimInvoice(guest, invoice);
    await uploadInvoice(venue, invoice);

    await eraseAccount(testContext, guest);

    expect(await findTablesContaining(testContext, guest.idNumber)).toEqual(['venue_invoices']);
  });
});
