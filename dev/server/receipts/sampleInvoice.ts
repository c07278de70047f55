import { randomBytes } from 'node:crypto';
import { CUFE_LENGTH, formatInBogota, getOfficialInvoiceUrl, type Instant } from '@cocuyo/core';

/** An invented sale, from which a receipt's QR and the matching XML are built. */
export interface SampleInvoice {
  cufe: string;
  invoiceNumber: string;
  issuedAt: Instant;
  issuerTaxId: string;
  buyerId: string;
  totalCop: number;
}

export const CONSUMPTION_TAX_PERCENT = 8;
const TIP_PERCENT = 10;

export function generateCufe(): string {
  return randomBytes(CUFE_LENGTH / 2).toString('hex');
}

/** Splits `totalCop` as a restaurant bill does: subtotal, consumption tax and suggested tip. */
export function splitTotal(totalCop: number): Record<'subtotalCop' | 'taxCop' | 'tipCop', number> {
  const subtotalCop = Math.floor((totalCop * 100) / (100 + CONSUMPTION_TAX_PERCENT + TIP_PERCENT));
  const taxCop = Math.floor((subtotalCop * CONSUMPTION_TAX_PERCENT) / 100);
  return { subtotalCop, taxCop, tipCop: totalCop - subtotalCop - taxCop };
}

export function formatIssueTime(issuedAt: Instant): { date: string; time: string } {
  return {
    date: formatInBogota(issuedAt, 'yyyy-MM-dd'),
    time: `${formatInBogota(issuedAt, 'HH:mm:ss')}-05:00`,
  };
}

/** Returns the QR text in the layout of DIAN's technical annex. */
export function createInvoiceQr(invoice: SampleInvoice): string {
  const { date, time } = formatIssueTime(invoice.issuedAt);
  const { subtotalCop, taxCop } = splitTotal(invoice.totalCop);
  return [
    `NumFac: ${invoice.invoiceNumber}`,
    `FecFac: ${date}`,
    `HorFac: ${time}`,
    `NitFac: ${invoice.issuerTaxId}`,
    `DocAdq: ${invoice.buyerId}`,
    `ValFac: ${subtotalCop}.00`,
    'ValIva: 0.00',
    `ValOtroIm: ${taxCop}.00`,
    `ValTolFac: ${invoice.totalCop}.00`,
    `CUFE: ${invoice.cufe}`,
    getOfficialInvoiceUrl(invoice.cufe),
  ].join('\n');
}
