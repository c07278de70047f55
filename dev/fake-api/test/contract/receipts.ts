import { beforeEach, describe, expect, it } from 'vitest';
import {
  claimInvoice,
  createTestInvoice,
  getReceipts,
  postClaim,
} from '../../../../apps/server/test/fixtures/receipts';
import { getWallet } from '../../../../apps/server/test/fixtures/wallets';
import { expectError } from './expectError';

export function describeReceiptRoutes(driver) {
  describe('POST /receipts/claim of an 85,500 invoice', () => {
    let guest, invoice;

    beforeEach(async () => {
      guest = await driver.createUser();
      invoice = createTestInvoice(driver, await driver.insertVenue(), guest, { totalCop: 85_500 });
    });

    it('awards 85 pending coins', async () => {
      expect(await postClaim(guest, invoice)).toMatchObject({ status: 201, body: { coins: 85 } });
      expect(await getWallet(guest)).toMatchObject({ coins: 85, pendingCoins: 85 });
    });

    it('adds the receipt to GET /receipts', async () => {
      await claimInvoice(guest, invoice);

      expect(await getReceipts(guest)).toMatchObject([
        { cufe: invoice.cufe, totalCop: 85_500, taxStatus: 'unknown', claimStatus: 'pending' },
      ]);
    });

    it('returns the receipt of GET /receipts/:id', async () => {
      const receipt = await claimInvoice(guest, invoice);

      expect((await guest.get(`/receipts/${receipt.id}`)).body).toEqual(receipt);
    });

    it('refuses a second claim', async () => {
      const { id: receiptId } = await claimInvoice(guest, invoice);

      expectError(await postClaim(guest, invoice), 409, 'already_claimed', { receiptId });
    });

    it.each([
      [{ issuedAt: '2027-01-04T21:00:00-05:00' }, 'claim_window_closed'],
      [{ issuerTaxId: '800111222' }, 'issuer_not_in_network'],
      [{ buyerId: '79555666' }, 'buyer_mismatch'],
    ])('refuses %j with %s', async (fields, code) => {
      expectError(await postClaim(guest, { ...invoice, ...fields }), 422, code);
    });

    it('asks for the details of a typed CUFE', async () => {
      const response = await guest.post('/receipts/claim', { cufe: invoice.cufe });

      expectError(response, 422, 'invoice_details_required', {
        missingFields: ['venueId', 'issueDate', 'buyerId', 'totalCop'],
      });
    });
  });
}
