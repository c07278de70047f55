import type { InvoiceBreakdown } from '@cocuyo/core';
import { readAmount, readDecimal, readLabel } from './ublValues';
import { findElements, findText, type XmlElement } from './xmlDocument';

const MAX_DESCRIPTION_LENGTH = 300;
const MAX_TAX_NAME_LENGTH = 40;

// DIAN has no reason code for a tip, so issuers name it in free text.
const TIP_REASON_PATTERN = /propina|servicio voluntario|^servicio$|\btip\b/i;

function readLines(document: XmlElement): InvoiceBreakdown['lines'] {
  return [
    ...findElements(document, 'InvoiceLine'),
    ...findElements(document, 'CreditNoteLine'),
  ].map((line) => ({
    description: readLabel(line, 'Item/Description', MAX_DESCRIPTION_LENGTH),
    quantity: readDecimal(line, 'InvoicedQuantity', 'CreditedQuantity') ?? 1,
    totalCop: readAmount(line, 'LineExtensionAmount'),
  }));
}

function readTaxes(document: XmlElement): InvoiceBreakdown['taxes'] {
  return findElements(document, 'TaxTotal/TaxSubtotal')
    .map((subtotal) => ({
      name: readLabel(subtotal, 'TaxCategory/TaxScheme/Name', MAX_TAX_NAME_LENGTH),
      percent: readDecimal(subtotal, 'TaxCategory/Percent'),
      amountCop: readAmount(subtotal, 'TaxAmount'),
    }))
    .filter((tax) => tax.amountCop > 0);
}

function classifyAdjustment(adjustment: XmlElement): 'discountCop' | 'tipCop' | 'otherChargesCop' {
  if (!/^(true|1)$/i.test(findText(adjustment, 'ChargeIndicator'))) {
    return 'discountCop';
  }
  const isTip = TIP_REASON_PATTERN.test(findText(adjustment, 'AllowanceChargeReason'));
  return isTip ? 'tipCop' : 'otherChargesCop';
}

export function readInvoiceBreakdown(document: XmlElement): InvoiceBreakdown {
  const adjustments = { tipCop: 0, otherChargesCop: 0, discountCop: 0 };
  for (const adjustment of findElements(document, 'AllowanceCharge')) {
    adjustments[classifyAdjustment(adjustment)] += readAmount(adjustment, 'Amount');
  }
  return { lines: readLines(document), taxes: readTaxes(document), ...adjustments };
}
