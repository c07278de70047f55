import { getBusinessDate } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import { lockCufes } from '../receipts/cufeClaims';
import { applyTaxStatusChange, listAffectedCufes, settleInvoice } from '../receipts/settleInvoice';
import { findInvoice } from './findInvoice';
import { InvoiceFileError } from './parsing/InvoiceFileError';
import type { ParsedInvoice } from './parsing/parseInvoiceXml';
import { type VenueInvoiceRow, venueInvoices } from './tables';

// A rejected document can be corrected and accepted under the same CUFE; acceptance is final.
const TAX_STATUS_PRECEDENCE = { received: 0, rejected: 1, accepted: 2 };

// The CUFE is a digest of these values, so a genuine copy cannot differ in them.
const IDENTIFYING_FIELDS = ['issuerTaxId', 'buyerId', 'issuedAt', 'totalCop'] as const;

function assertSameDocument(storedInvoice: VenueInvoiceRow, invoice: ParsedInvoice): void {
  const differingField = IDENTIFYING_FIELDS.find(
    (field) => storedInvoice[field].valueOf() !== invoice[field].valueOf(),
  );
  if (differingField) {
    const message = `A document with this CUFE and another ${differingField} was already uploaded`;
    throw new InvoiceFileError('cufe_conflict', message);
  }
}

/** Stores `invoice` and applies it to receipts. A further copy can only add DIAN's response. */
export async function storeInvoice(
  transaction: Transaction,
  invoice: ParsedInvoice,
  upload: Pick<VenueInvoiceRow, 'venueId' | 'uploaderId' | 'uploadedAt'>,
): Promise<'created' | 'updated' | 'unchanged'> {
  await lockCufes(transaction, listAffectedCufes(invoice));
  const storedInvoice = await findInvoice(transaction, invoice.cufe);

  if (!storedInvoice) {
    const values = { ...invoice, ...upload, businessDate: getBusinessDate(invoice.issuedAt) };
    const row = requireRow(await transaction.insert(venueInvoices).values(values).returning());
    await settleInvoice(transaction, row, upload.uploadedAt);
    return 'created';
  }

  assertSameDocument(storedInvoice, invoice);
  const { taxStatus } = invoice;
  if (TAX_STATUS_PRECEDENCE[taxStatus] <= TAX_STATUS_PRECEDENCE[storedInvoice.taxStatus]) {
    return 'unchanged';
  }
  await transaction
    .update(venueInvoices)
    .set({ taxStatus })
    .where(eq(venueInvoices.id, storedInvoice.id));
  await applyTaxStatusChange(transaction, storedInvoice, upload.uploadedAt);
  return 'updated';
}
