import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../common/schemas';

export const TAX_STATUSES = ['received', 'accepted', 'rejected', 'unknown'] as const;
export type TaxStatus = (typeof TAX_STATUSES)[number];

export const INVOICE_DOCUMENT_TYPES = ['Invoice', 'CreditNote'] as const;
export type InvoiceDocumentType = (typeof INVOICE_DOCUMENT_TYPES)[number];

export const invoiceBreakdownSchema = z.object({
  lines: z.array(
    z.object({
      description: z.string(),
      quantity: z.number(),
      totalCop: z.int().describe('Before tax'),
    }),
  ),
  taxes: z.array(
    z.object({ name: z.string(), percent: z.number().nullable(), amountCop: z.int() }),
  ),
  tipCop: z.int(),
  otherChargesCop: z.int(),
  discountCop: z.int(),
});
export type InvoiceBreakdown = z.infer<typeof invoiceBreakdownSchema>;

const INVOICE_FILE_ERROR_CODES = [
  'invalid_xml',
  'doctype_not_allowed',
  'unsupported_document',
  'invalid_field',
  'file_too_large',
  'invalid_zip',
  'empty_zip',
  'zip_limit_exceeded',
  'issuer_mismatch',
  'cufe_conflict',
] as const;
export type InvoiceFileErrorCode = (typeof INVOICE_FILE_ERROR_CODES)[number];

const invoiceFileErrorDetailsSchema = z
  .object({ line: z.int(), field: z.string(), issuerTaxId: z.string() })
  .partial()
  .describe('Values for a translated message');
export type InvoiceFileErrorDetails = z.infer<typeof invoiceFileErrorDetailsSchema>;

const fileNameSchema = z.string().describe('For a ZIP entry, `archive.zip/entry.xml`');

const invoiceUploadResultSchema = z.discriminatedUnion('status', [
  z.object({
    fileName: fileNameSchema,
    status: z
      .enum(['created', 'updated', 'unchanged'])
      .describe("`updated` means that the file added DIAN's response to a stored document"),
    documentType: z.enum(INVOICE_DOCUMENT_TYPES),
    cufe: z.string(),
    invoiceNumber: z.string(),
    totalCop: z.int(),
    currency: z.string().describe('A document in a currency other than COP earns no coins'),
    taxStatus: z.enum(TAX_STATUSES),
    isTestEnvironment: z.boolean(),
  }),
  z.object({
    fileName: fileNameSchema,
    status: z.literal('failed'),
    code: z.enum(INVOICE_FILE_ERROR_CODES),
    error: z.string().describe('Technical English that names the element, value or limit'),
    details: invoiceFileErrorDetailsSchema.optional(),
  }),
]);
export type InvoiceUploadResult = z.infer<typeof invoiceUploadResultSchema>;

export const invoiceUploadResponseSchema = z.object({
  results: z.array(invoiceUploadResultSchema),
});
export type InvoiceUploadResponse = z.infer<typeof invoiceUploadResponseSchema>;

export const createVenueApiKeyRequestSchema = z.object({ name: createTextSchema(60).min(1) });

export const venueApiKeySchema = z.object({
  id: idSchema,
  venueId: idSchema,
  name: z.string(),
  keySuffix: z.string().describe('The last characters of the key, to recognize it by'),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
  revokedAt: timestampSchema.nullable(),
});
export type VenueApiKey = z.infer<typeof venueApiKeySchema>;

export const createdVenueApiKeySchema = venueApiKeySchema.extend({
  key: z.string().describe('Returned only in this response'),
});
export type CreatedVenueApiKey = z.infer<typeof createdVenueApiKeySchema>;
