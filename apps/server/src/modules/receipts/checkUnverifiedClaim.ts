import {
  checkQrClaim,
  getBusinessDate,
  getBusinessDateInterval,
  type IssueInterval,
  type QrClaim,
} from '@cocuyo/core';
import { and, eq, gte, lt } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { purchases } from '../purchases/tables';
import { venuePayments } from '../venuePayments/tables';
import { venues } from '../venues/tables';
import { getVenueRow } from '../venues/venueQueries';
import type { ReceiptContent } from './receiptInvoices';
import { IS_FULFILLED_PURCHASE } from './reconcileReceiptCoins';

export interface Claim extends QrClaim {
  userId: string;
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
 * ended, or if its hours after midnight have a venue payment or a purchase of `totalCop`.
 */
async function inferBusinessDate(
  executor: Executor,
  { userId, claimedAt }: Claim,
  { venueId, totalCop }: Pick<ReceiptContent, 'venueId' | 'totalCop'>,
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
  const purchaseCount = await executor.$count(
    purchases,
    and(
      eq(purchases.userId, userId),
      eq(purchases.venueId, venueId),
      gte(purchases.createdAt, earliest),
      lt(purchases.createdAt, getBusinessDateInterval(earlierDate).end),
      eq(purchases.totalCop, totalCop),
      IS_FULFILLED_PURCHASE,
    ),
  );
  return paymentCount + purchaseCount > 0 ? earlierDate : laterDate;
}

/** Checks a claim whose invoice no venue has uploaded, and returns its pending receipt. */
export async function checkUnverifiedClaim(
  executor: Executor,
  claim: Claim,
): Promise<ReceiptContent> {
  const { qr } = claim;
  const issuerTaxId = await findIssuerTaxId(executor, claim);
  const issuer = issuerTaxId === null ? null : await findOldestVenue(executor, issuerTaxId);
  const { venue, issueInterval, buyerId, totalCop } = checkQrClaim(claim, issuerTaxId, issuer);
  const sale = { venueId: venue.id, totalCop };

  return {
    ...sale,
    cufe: qr.cufe,
    invoiceNumber: qr.invoiceNumber,
    issuerTaxId: venue.taxId,
    buyerId,
    issuedAt: issueInterval.latest,
    hasIssueTime: qr.issuedAt !== null,
    businessDate: await inferBusinessDate(executor, claim, sale, issueInterval),
    claimStatus: 'pending',
  };
}
