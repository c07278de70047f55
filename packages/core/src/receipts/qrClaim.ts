import { ApiError } from '../errors';
import {
  type ClaimContext,
  findClaimFailure,
  getIssueInterval,
  type IssueInterval,
} from './claimChecks';
import { MAX_CLAIM_TOTAL_COP } from './limits';
import { type InvoiceQr, isCreditNoteQr, parseInvoiceQr } from './parseInvoiceQr';
import type { ClaimReceiptRequest, InvoiceDetails } from './schemas';

export interface QrClaim extends ClaimContext {
  qr: InvoiceQr;
  details: InvoiceDetails;
}

interface CheckedQrClaim<Venue> {
  venue: Venue;
  issueInterval: IssueInterval;
  buyerId: string;
  totalCop: number;
}

export function readClaimedQr({ raw, cufe }: ClaimReceiptRequest): InvoiceQr {
  const result = parseInvoiceQr(cufe ? `${raw}\nCUFE: ${cufe}` : raw);
  if ('error' in result) {
    throw new ApiError(isCreditNoteQr(raw) ? 'credit_note' : result.error);
  }
  return result;
}

/**
 * Checks a claim by its QR and typed details alone. `venue` is the network venue that has
 * `issuerTaxId`. The known fields are checked first, so that nobody types details for a claim that
 * must fail.
 */
export function checkQrClaim<Venue>(
  claim: QrClaim,
  issuerTaxId: string | null,
  venue: Venue | null,
): CheckedQrClaim<Venue> {
  const { qr, details } = claim;
  const issueDate = qr.issueDate ?? details.issueDate ?? null;
  const issueInterval = getIssueInterval({ issueDate, issuedAt: qr.issuedAt });
  const buyerId = qr.buyerId ?? details.buyerId ?? null;
  const totalCop = qr.totalCop ?? details.totalCop ?? null;

  const failureCode = findClaimFailure(
    {
      documentType: 'Invoice',
      isTestEnvironment: qr.isTestEnvironment,
      currency: 'COP',
      issueInterval,
      isIssuerInNetwork: issuerTaxId === null ? null : venue !== null,
      buyerId,
    },
    claim,
  );
  if (failureCode) {
    throw new ApiError(failureCode);
  }
  if (venue === null || issueInterval === null || buyerId === null || totalCop === null) {
    const missingFields = Object.entries({ venueId: venue, issueDate, buyerId, totalCop })
      .filter(([, value]) => value === null)
      .map(([field]) => field);
    throw new ApiError('invoice_details_required', { details: { missingFields } });
  }
  if (totalCop > MAX_CLAIM_TOTAL_COP) {
    throw new ApiError('claim_total_too_large');
  }
  return { venue, issueInterval, buyerId, totalCop };
}
