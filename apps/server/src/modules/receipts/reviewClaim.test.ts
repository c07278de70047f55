import { DAY_MS } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { postPayment } from '../../../test/fixtures/payments';
import {
  claimInvoice,
  createTestBuyer,
  createTestSale,
  insertIssuerVenue,
  postClaim,
  postConfirmation,
  postRejection,
  uploadInvoice,
} from '../../../test/fixtures/receipts';
import { suspendVenue } from '../../../test/fixtures/venues';
import { getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { auditEntries } from '../auditLog/tables';

const testContext = setUpTestServer();

/** Creates a sale of 100,000 COP whose claim is pending. */
async function createPendingClaim(overrides = {}) {
  const sale = await createTestSale(testContext, overrides);
  return { ...sale, receipt: await claimInvoice(sale.guest, sale.invoice) };
}

describe('a confirmation', () => {
  it('makes 100 pending coins spendable', async () => {
    const { venue, guest, receipt } = await createPendingClaim();

    await postConfirmation(venue.manager, receipt);

    expect(await getWallet(guest)).toMatchObject({ coins: 100, pendingCoins: 0 });
  });

  it('with a corrected total of 45,000 leaves 45 coins', async () => {
    const { venue, guest, receipt } = await createPendingClaim();

    await postConfirmation(venue.manager, receipt, { totalCop: 45_000 });

    expect(await getWallet(guest)).toMatchObject({ coins: 45, pendingCoins: 0 });
  });

  it("with a corrected time deducts that night's payment of 60,000", async () => {
    const issuedAt = testContext.clock.getTimeAfter(-DAY_MS);
    const { venue, guest, receipt } = await createPendingClaim({ issuedAt });
    await postPayment(guest, venue, 60_000);

    const { body } = await postConfirmation(venue.manager, receipt, {
      issuedAt: testContext.clock.getNow(),
    });

    expect(body.coinsAwarded).toBe(40);
  });

  it('is recorded with its actor', async () => {
    const { venue, receipt } = await createPendingClaim();

    await postConfirmation(venue.manager, receipt);

    expect(
      await testContext.database
        .select()
        .from(auditEntries)
        .where(eq(auditEntries.targetId, receipt.id)),
    ).toMatchObject([{ action: 'receipt_claim_confirmed', actorId: venue.manager.id }]);
  });

  it('cannot change an uploaded invoice', async () => {
    const { venue, invoice, receipt } = await createPendingClaim();
    await uploadInvoice(venue, invoice);

    const { body } = await postConfirmation(venue.manager, receipt, { totalCop: 1 });

    expect(body.code).toBe('claim_already_settled');
  });

  it('cannot follow a rejection', async () => {
    const { venue, receipt } = await createPendingClaim();
    await postRejection(venue.manager, receipt, 'unknown_invoice');

    expect((await postConfirmation(venue.manager, receipt)).status).toBe(409);
  });

  it("is refused to another venue's manager", async () => {
    const { receipt } = await createPendingClaim();
    const { manager } = await insertIssuerVenue(testContext);

    expect((await postConfirmation(manager, receipt)).status).toBe(403);
  });

  it('is refused once the venue is suspended', async () => {
    const { venue, receipt } = await createPendingClaim();
    await suspendVenue(testContext, venue);

    expect((await postConfirmation(venue.manager, receipt)).status).toBe(403);
  });
});

describe('a rejection', () => {
  it('reverses the coins', async () => {
    const { venue, guest, receipt } = await createPendingClaim();

    await postRejection(venue.manager, receipt, 'unknown_invoice');

    expect(await getWallet(guest)).toMatchObject({ coins: 0, pendingCoins: 0 });
  });

  it('of an unknown invoice lets the guest claim again with the right details', async () => {
    const { venue, guest, invoice, receipt } = await createPendingClaim();
    const { taxId } = await insertIssuerVenue(testContext);
    await postRejection(venue.manager, receipt, 'unknown_invoice');

    expect((await postClaim(guest, { ...invoice, issuerTaxId: taxId })).status).toBe(201);
  });

  it('of the wrong buyer bars that user from the CUFE', async () => {
    const { venue, guest, invoice, receipt } = await createPendingClaim();
    await postRejection(venue.manager, receipt, 'wrong_buyer');

    expect((await postClaim(guest, invoice)).body.code).toBe('claim_rejected_by_venue');
  });

  it("frees an uploaded invoice from an account that copied the buyer's ID number", async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 100_000 });
    const impostor = await createTestBuyer(testContext, { idNumber: guest.idNumber });
    await uploadInvoice(venue, invoice);
    const receipt = await claimInvoice(impostor, invoice);
    testContext.clock.advanceTime(10 * DAY_MS);

    await postRejection(venue.manager, receipt, 'wrong_buyer');

    expect((await postClaim(guest, invoice)).body.coins).toBe(100);
  });

  it('of the wrong buyer is not undone by delivery without a scan', async () => {
    const { venue, guest, invoice, receipt } = await createPendingClaim();
    await postPayment(guest, venue, 20_000);
    await uploadInvoice(venue, invoice);

    await postRejection(venue.manager, receipt, 'wrong_buyer');
    await testContext.runJobs();

    expect(await getWallet(guest)).toMatchObject({ coins: 20 });
  });
});
