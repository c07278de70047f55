import { DAY_MS, HOUR_MS, MINUTE_MS, parseBogotaDateTime, toEpochMs } from '../common/bogotaTime';
import { CLAIM_WINDOW_HOURS } from './limits';
import type { IssueTime } from './parseIssueTime';

const CLAIM_WINDOW_MS = CLAIM_WINDOW_HOURS * HOUR_MS;

// A receipt scanned at the table must not be refused because the till's clock is fast.
const ISSUER_CLOCK_TOLERANCE_MS = 15 * MINUTE_MS;

/** The IDs that DIAN prescribes for a buyer who gave none ("Consumidor final"). */
export const ANONYMOUS_BUYER_IDS = ['222222222222', '2222222222'];

export const CLAIM_FAILURE_CODES = [
  'credit_note',
  'test_invoice',
  'foreign_currency_invoice',
  'future_invoice',
  'claim_window_closed',
  'issuer_not_in_network',
  'anonymous_buyer',
  'buyer_mismatch',
] as const;
export type ClaimFailureCode = (typeof CLAIM_FAILURE_CODES)[number];

/** The first and last instant at which an invoice may have been issued. */
export interface IssueInterval {
  earliest: Date;
  latest: Date;
}

/** An invoice as far as it is known. A check of a `null` field passes. */
export interface ClaimedInvoice {
  documentType: 'Invoice' | 'CreditNote';
  isTestEnvironment: boolean;
  currency: string;
  issueInterval: IssueInterval | null;
  isIssuerInNetwork: boolean | null;
  buyerId: string | null;
}

export interface ClaimContext {
  claimedAt: Date;
  claimantIdNumber: string | null;
  /** Other users' rejected claims of the same CUFE, oldest first. */
  rejectedClaims: { claimedAt: Date; rejectedAt: Date }[];
}

/** Returns the instant of issue, or the whole day in Bogotá if only the date is known. */
export function getIssueInterval({ issueDate, issuedAt }: IssueTime): IssueInterval | null {
  if (issuedAt !== null) {
    return { earliest: new Date(issuedAt), latest: new Date(issuedAt) };
  }
  if (issueDate === null) {
    return null;
  }
  const earliest = parseBogotaDateTime(issueDate, '00:00');
  return { earliest, latest: new Date(earliest.getTime() + DAY_MS - 1) };
}

/** A false claim that held the CUFE while the window was open restarts it when it is rejected. */
function getClaimDeadlineMs(issuedAt: Date, { rejectedClaims }: ClaimContext): number {
  let deadlineMs = toEpochMs(issuedAt) + CLAIM_WINDOW_MS;
  for (const { claimedAt, rejectedAt } of rejectedClaims) {
    if (toEpochMs(claimedAt) <= deadlineMs) {
      deadlineMs = Math.max(deadlineMs, toEpochMs(rejectedAt) + CLAIM_WINDOW_MS);
    }
  }
  return deadlineMs;
}

function checkDocument(invoice: ClaimedInvoice): ClaimFailureCode | null {
  if (invoice.documentType === 'CreditNote') return 'credit_note';
  if (invoice.isTestEnvironment) return 'test_invoice';
  return invoice.currency === 'COP' ? null : 'foreign_currency_invoice';
}

function checkWindow(
  { issueInterval }: ClaimedInvoice,
  context: ClaimContext,
): ClaimFailureCode | null {
  if (issueInterval === null) return null;
  const claimedAtMs = toEpochMs(context.claimedAt);
  if (toEpochMs(issueInterval.earliest) > claimedAtMs + ISSUER_CLOCK_TOLERANCE_MS) {
    return 'future_invoice';
  }
  const isLate = claimedAtMs > getClaimDeadlineMs(issueInterval.latest, context);
  return isLate ? 'claim_window_closed' : null;
}

function checkIssuer({ isIssuerInNetwork }: ClaimedInvoice): ClaimFailureCode | null {
  return isIssuerInNetwork === false ? 'issuer_not_in_network' : null;
}

function checkBuyer({ buyerId }: ClaimedInvoice, context: ClaimContext): ClaimFailureCode | null {
  if (buyerId === null) return null;
  if (ANONYMOUS_BUYER_IDS.includes(buyerId)) return 'anonymous_buyer';
  return buyerId === context.claimantIdNumber ? null : 'buyer_mismatch';
}

/** Returns the first failed check of a claim whose CUFE is free, or `null` if all pass. */
export function findClaimFailure(
  invoice: ClaimedInvoice,
  context: ClaimContext,
): ClaimFailureCode | null {
  return (
    checkDocument(invoice) ??
    checkWindow(invoice, context) ??
    checkIssuer(invoice) ??
    checkBuyer(invoice, context)
  );
}
