import { parseCufe } from './cufe';
import { type InvoiceQrFields, splitInvoiceQrFields } from './invoiceQrFields';
import { parseInvoiceAmount, parseIssuerTaxId, parsePartyId } from './invoiceValues';
import { MAX_INVOICE_NUMBER_LENGTH } from './limits';
import { type IssueTime, parseIssueTime } from './parseIssueTime';

/** What a receipt's QR states. It is unsigned, so none of it is proof. */
export interface InvoiceQr extends IssueTime {
  cufe: string;
  invoiceNumber: string | null;
  issuerTaxId: string | null;
  buyerId: string | null;
  totalCop: number | null;
  isTestEnvironment: boolean;
}

export interface InvoiceQrError {
  error: 'missing_cufe' | 'invalid_cufe' | 'conflicting_cufe' | 'unsupported_document_type';
}

// Shorter hexadecimal runs are ordinary numbers and words, not damaged CUFEs.
const DIGEST_PATTERN = /[0-9a-f]{32,}/gi;
const TEST_ENVIRONMENT_HOST_PATTERN = /vpfe-hab\.dian\.gov\.co/i;

/** Reads the digest at the start of `text`. One copied from a PDF has spaces or line breaks. */
function readLeadingDigest(text: string): string {
  const joinedCufe = /^[0-9a-f]{96}(?![0-9a-z])/i.exec(text.replace(/\s/g, ''))?.[0];
  return joinedCufe ?? /^[0-9a-z]*/i.exec(text)?.[0] ?? '';
}

function listCufeCandidates(raw: string, fields: InvoiceQrFields): string[] {
  const labeledCandidates = [
    ...fields.cufe.map(readLeadingDigest).filter(Boolean),
    ...fields.url.flatMap((url) => /^\S*/.exec(url)?.[0].match(DIGEST_PATTERN) ?? []),
  ];
  if (labeledCandidates.length > 0) {
    return labeledCandidates;
  }
  const compactText = raw.replace(/\s/g, '');
  const isBareDigest = !/[^0-9a-f]/i.test(compactText);
  return (isBareDigest ? compactText : raw).match(DIGEST_PATTERN) ?? [];
}

function readCufe(raw: string, fields: InvoiceQrFields): { cufe: string } | InvoiceQrError {
  const candidates = listCufeCandidates(raw, fields).map((candidate) => candidate.toLowerCase());
  const [cufe] = candidates;
  if (cufe === undefined) {
    return { error: 'missing_cufe' };
  }
  if (candidates.some((candidate) => parseCufe(candidate) === null)) {
    return { error: 'invalid_cufe' };
  }
  return new Set(candidates).size === 1 ? { cufe } : { error: 'conflicting_cufe' };
}

/** Tells whether `raw` has a credit note's keys. A credit note may also use an invoice's keys. */
export function isCreditNoteQr(raw: string): boolean {
  return splitInvoiceQrFields(raw).creditNote.length > 0;
}

/**
 * Parses the QR of a DIAN invoice or point-of-sale document, its URL, or a typed CUFE, in time
 * linear in the length of `raw`. A missing or invalid field is `null`.
 */
export function parseInvoiceQr(raw: string): InvoiceQr | InvoiceQrError {
  const fields = splitInvoiceQrFields(raw);
  if (fields.creditNote.length > 0 || fields.otherDocument.length > 0) {
    return { error: 'unsupported_document_type' };
  }
  const cufeResult = readCufe(raw, fields);
  if ('error' in cufeResult) {
    return cufeResult;
  }
  const invoiceNumber = /^[\w-]+/.exec(fields.invoiceNumber[0] ?? '')?.[0];
  return {
    cufe: cufeResult.cufe,
    invoiceNumber: invoiceNumber?.slice(0, MAX_INVOICE_NUMBER_LENGTH) ?? null,
    issuerTaxId: parseIssuerTaxId(fields.issuer[0] ?? ''),
    buyerId: parsePartyId(fields.buyer[0] ?? ''),
    ...parseIssueTime(fields.date[0] ?? '', fields.time[0] ?? ''),
    totalCop: parseInvoiceAmount(fields.total[0] ?? ''),
    isTestEnvironment: TEST_ENVIRONMENT_HOST_PATTERN.test(raw),
  };
}
