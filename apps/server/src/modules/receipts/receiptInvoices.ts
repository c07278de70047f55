import type { ClaimedInvoice } from '@cocuyo/core';
import { sql } from 'drizzle-orm';
import { type VenueInvoiceRow, venueInvoices } from '../invoices/tables';
import { HOLDS_CUFE } from './cufeClaims';
import { type ReceiptRow, receipts } from './tables';

/** The join from a receipt to its upload. A rejected claim must not reveal the real invoice. */
export const IS_RECEIPT_INVOICE = sql`${venueInvoices.cufe} = ${receipts.cufe} and ${HOLDS_CUFE}`;

/** The part of a receipt's total that valid credit notes of the same issuer cancel. */
export const RECEIPT_CREDITED_COP = sql`least(${receipts.totalCop}, (
  select coalesce(sum(credit_notes.total_cop), 0)
  from ${venueInvoices} credit_notes
  where credit_notes.credited_cufe = ${receipts.cufe}
    and credit_notes.issuer_tax_id = ${receipts.issuerTaxId}
    and credit_notes.currency = 'COP'
    and credit_notes.tax_status <> 'rejected'
    and not credit_notes.is_test_environment
))`.mapWith(Number);

/** The columns of a receipt that come from its QR or from its uploaded invoice. */
export type ReceiptContent = Pick<
  ReceiptRow,
  | 'venueId'
  | 'cufe'
  | 'invoiceNumber'
  | 'issuerTaxId'
  | 'buyerId'
  | 'issuedAt'
  | 'hasIssueTime'
  | 'businessDate'
  | 'totalCop'
  | 'claimStatus'
>;

export function toReceiptContent(invoice: VenueInvoiceRow): ReceiptContent {
  return {
    venueId: invoice.venueId,
    cufe: invoice.cufe,
    invoiceNumber: invoice.invoiceNumber,
    issuerTaxId: invoice.issuerTaxId,
    buyerId: invoice.buyerId,
    issuedAt: invoice.issuedAt,
    hasIssueTime: true,
    businessDate: invoice.businessDate,
    totalCop: invoice.totalCop,
    claimStatus: 'confirmed',
  };
}

export function toClaimedInvoice(
  invoice: VenueInvoiceRow,
  venue: { status: 'active' | 'suspended' },
): ClaimedInvoice {
  return {
    ...invoice,
    issueInterval: { earliest: invoice.issuedAt, latest: invoice.issuedAt },
    isIssuerInNetwork: venue.status === 'active',
  };
}
