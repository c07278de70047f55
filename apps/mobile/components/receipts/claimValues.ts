import {
  type InvoiceDetails,
  MAX_CLAIM_TOTAL_COP,
  parseInvoiceQr,
  parsePartyId,
  type Venue,
} from '@cocuyo/core';
import { type AnyObjectSchema, mixed, object, string } from 'yup';
import type { Translator } from '../../locales';
import { type AmountValues, createAmountSchema, getAmountCop } from '../inputs/amountInput';
import type { DetailField } from './useReceiptClaim';

export interface ClaimValues extends AmountValues {
  /** The scanned text, or what the guest typed or pasted as the CUFE. */
  raw: string;
  venue: Pick<Venue, 'id' | 'name'> | null;
  issueDate: string;
  buyerId: string;
}

const VALUE_NAMES: Record<DetailField, keyof ClaimValues> = {
  venueId: 'venue',
  issueDate: 'issueDate',
  buyerId: 'buyerId',
  totalCop: 'amount',
};

export function createClaimSchema(
  translator: Translator,
  missingFields: DetailField[],
): AnyObjectSchema {
  const { t } = translator;
  const schema: AnyObjectSchema = object({
    raw: string().test(
      'cufe',
      t('receipts.validation.cufe'),
      (text = '') => 'cufe' in parseInvoiceQr(text),
    ),
    venue: mixed().required(t('receipts.validation.venue')),
    issueDate: string().required(t('receipts.validation.issueDate')),
    buyerId: string().test(
      'buyerId',
      t('receipts.validation.buyerId'),
      (text = '') => parsePartyId(text.trim()) !== null,
    ),
  }).concat(createAmountSchema(translator, { minCop: 1, maxCop: MAX_CLAIM_TOTAL_COP }));
  return schema.pick(['raw', ...missingFields.map((field) => VALUE_NAMES[field])]);
}

/** Omits the details that the form did not ask for. */
export function toInvoiceDetails(values: ClaimValues): InvoiceDetails {
  return {
    venueId: values.venue?.id,
    issueDate: values.issueDate || undefined,
    buyerId: values.buyerId || undefined,
    totalCop: getAmountCop(values) || undefined,
  };
}
