import { z } from 'zod';
import {
  createIntegerSchema,
  createParsedTextSchema,
  idSchema,
  pageQuerySchema,
  timestampInputSchema,
  timestampSchema,
} from '../common/schemas';
import { CLAIM_FAILURE_CODES } from './claimChecks';
import { invoiceBreakdownSchema, TAX_STATUSES } from './invoiceSchemas';
import { parsePartyId } from './invoiceValues';
import { MAX_CLAIM_TOTAL_COP, MAX_INVOICE_QR_LENGTH } from './limits';

/** Whether the venue's records support a receipt. DIAN's verdict is `taxStatus`. */
export const CLAIM_STATUSES = ['pending', 'confirmed', 'rejected'] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export const MANAGER_REJECTION_CODES = ['unknown_invoice', 'wrong_buyer'] as const;
export const CLAIM_REJECTION_CODES = [...CLAIM_FAILURE_CODES, ...MANAGER_REJECTION_CODES] as const;
export type ClaimRejectionCode = (typeof CLAIM_REJECTION_CODES)[number];

export const receiptSchema = z.object({
  id: idSchema,
  userId: idSchema,
  venueId: idSchema,
  venueName: z.string(),
  cufe: z.string(),
  invoiceNumber: z.string().nullable(),
  issuedAt: timestampSchema,
  hasIssueTime: z.boolean().describe('If false, issuedAt is the end of the day of issue'),
  totalCop: z.int(),
  taxStatus: z.enum(TAX_STATUSES),
  claimStatus: z.enum(CLAIM_STATUSES),
  rejectionCode: z.enum(CLAIM_REJECTION_CODES).nullable(),
  coinsAwarded: z.int().describe('Not spendable while claimStatus is pending'),
  claimedByScan: z.boolean(),
  claimedAt: timestampSchema,
  officialUrl: z.string(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const receiptDetailSchema = receiptSchema.extend({
  issuerTaxId: z.string(),
  creditedCop: z.int().describe('The sum of the credit notes that refer to this invoice'),
  breakdown: invoiceBreakdownSchema.nullable().describe('Null until the venue uploads the invoice'),
});
export type ReceiptDetail = z.infer<typeof receiptDetailSchema>;

const claimTotalSchema = createIntegerSchema(0, MAX_CLAIM_TOTAL_COP);

/** Typed from the printed receipt. A detail is used only where the QR lacks it. */
const invoiceDetailsSchema = z
  .object({
    venueId: idSchema,
    issueDate: z.iso.date(),
    buyerId: createParsedTextSchema(parsePartyId, 'must be an ID number'),
    totalCop: claimTotalSchema,
  })
  .partial();
export type InvoiceDetails = z.infer<typeof invoiceDetailsSchema>;

export const claimReceiptRequestSchema = z.object({
  raw: z.string().max(MAX_INVOICE_QR_LENGTH).default('').describe('The text of the QR'),
  cufe: z.string().max(MAX_INVOICE_QR_LENGTH).optional().describe('A typed or pasted CUFE'),
  invoiceDetails: invoiceDetailsSchema.optional(),
});
export type ClaimReceiptRequest = z.infer<typeof claimReceiptRequestSchema>;

export const claimReceiptResponseSchema = z.object({
  coins: z.int(),
  receipt: receiptDetailSchema,
});
export type ClaimReceiptResponse = z.infer<typeof claimReceiptResponseSchema>;

/** A receipt as its venue's manager and the admin see it. */
export const receiptClaimSchema = receiptSchema.extend({
  guestName: z.string(),
  buyerId: z.string().nullable(),
});
export type ReceiptClaim = z.infer<typeof receiptClaimSchema>;

export const receiptClaimListQuerySchema = pageQuerySchema.extend({
  status: z.enum(CLAIM_STATUSES).default('pending'),
});
export type ReceiptClaimListQuery = z.infer<typeof receiptClaimListQuerySchema>;

/** The venue's own figures, where they differ from the claim's. */
export const confirmClaimRequestSchema = z
  .object({ totalCop: claimTotalSchema, issuedAt: timestampInputSchema })
  .partial();
export type ConfirmClaimRequest = z.infer<typeof confirmClaimRequestSchema>;

export const rejectClaimRequestSchema = z.object({ reason: z.enum(MANAGER_REJECTION_CODES) });
export type RejectClaimRequest = z.infer<typeof rejectClaimRequestSchema>;
