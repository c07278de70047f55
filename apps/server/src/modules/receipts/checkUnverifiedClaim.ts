import {
  ApiError,
  type ClaimContext,
  findClaimFailure,
  getBusinessDate,
  getIssueInterval,
  type InvoiceDetails,
  type InvoiceQr,
  type IssueInterval,
  MAX_CLAIM_TOTAL_COP,
} from '@cocuyo/core';
import { and, eq, gte } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { venuePayments } from '../venuePayments/tables';
import { venues } from '../venues/tables';
import { getVenueRow } from '../venues/venueQueries';
import type { ReceiptContent } from './receiptInvoices';

export interface Claim extends ClaimContext {
  userId: string;
  qr: InvoiceQr;
  details: InvoiceDetails;
}

async function findIssuerTaxId(executor: Executor, { qr, details }: Claim): Promise<string | null> {
  if (qr.issuerTaxId !== null || details.venueId === undefined) {
    return qr.issuerTaxId;
  }
  return (await getVenueRow(executor, details.venueId)).taxId;
}

/** Venues of one company share a tax ID; its oldest venue takes the claim until an upload. */
async function findOldestVenue(
  executor: Executor,
  taxId: string,
): Promise<{ id: string; taxId: string } | null> {
  const [venue] = await executor
    .select({ id: venues.id, taxId: venues.taxId })
    .from(venues)
    .where(and(eq(venues.taxId, taxId), eq(venues.status, 'active')))
    .orderBy(venues.createdAt, venues.id)
    .limit(1);
  return venue ?? null;
}

/**
 * A calendar day spans two business dates. The earlier one applies if the claim was made before it
 * ended, or if the user paid through the app at the venue in its hours after midnight.
 */
async function inferBusinessDate(
  executor: Executor,
  { userId, claimedAt }: Claim,
  venueId: string,
  { earliest, latest }: IssueInterval,
): Promise<string> {
  const earlierDate = getBusinessDate(earliest);
  const laterDate = getBusinessDate(latest);
  if (earlierDate === laterDate || earlierDate === getBusinessDate(claimedAt)) {
    return earlierDate;
  }
  const paymentCount = await executor.$count(
    venuePayments,
    and(
      eq(venuePayments.userId, userId),
      eq(venuePayments.venueId, venueId),
      eq(venuePayments.businessDate, earlierDate),
      gte(venuePayments.createdAt, earliest),
    ),
  );
  return paymentCount > 0 ? earlierDate : laterDate;
}

/**
 * Checks a claim whose invoice no venue has uploaded, and returns its pending receipt. The known
 * fields are checked first, so that nobody types details for a claim that must fail.
 */
export async function checkUnverifiedClaim(
  executor: Executor,
  claim: Claim,
): Promise<ReceiptContent> {
  const { qr, details } = claim;
  const issuerTaxId = await findIssuerTaxId(executor, claim);
  const venue = issuerTaxId === null ? null : await findOldestVenue(executor, issuerTaxId);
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

  return {
    venueId: venue.id,
    cufe: qr.cufe,
    invoiceNumber: qr.invoiceNumber,
    issuerTaxId: venue.taxId,
    buyerId,
    issuedAt: issueInterval.latest,
    hasIssueTime: qr.issuedAt !== null,
    businessDate: await inferBusinessDate(executor, claim, venue.id, issueInterval),
    totalCop,
    claimStatus: 'pending',
  };
}
