import {
  createCreditNote,
  createInvoiceXml,
  createTestInvoice,
  getReceipts,
  postClaim,
  postConfirmation,
  postInvoiceFiles,
  postRejection,
} from './fixtures/receipts';
import { selectItem } from './selectItem';

async function selectReceipt({ guest, venue, index }) {
  const receipts = (await getReceipts(guest)).filter(({ venueId }) => venueId === venue.id);
  return selectItem(receipts, index);
}

function createStepInvoice({ testContext, guest, venue, amountCop }, overrides = {}) {
  return createTestInvoice(testContext, venue, guest, { totalCop: 3 * amountCop, ...overrides });
}

/** The receipt operations of the wallet's property test; see `WALLET_OPERATIONS`. */
export const RECEIPT_OPERATIONS = {
  claimReceipt: (step) => postClaim(step.guest, createStepInvoice(step)),

  async reviewClaim(step) {
    const receipt = await selectReceipt(step);
    if (!receipt) {
      return undefined;
    }
    return step.amountCop % 3 === 0
      ? postRejection(step.venue.manager, receipt, 'wrong_buyer')
      : postConfirmation(step.venue.manager, receipt, { totalCop: step.amountCop });
  },

  async uploadDocument(step) {
    const receipt = await selectReceipt(step);
    const invoice = createStepInvoice(step, receipt && { cufe: receipt.cufe });
    const document = step.amountCop % 3 === 0 ? createCreditNote(invoice, step.amountCop) : invoice;
    return postInvoiceFiles(step.venue, { 'document.xml': createInvoiceXml(document) });
  },
};
