import { type ClaimFailureCode, findClaimFailure } from '@cocuyo/core';
import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { type VenueInvoiceRow, venueInvoices } from '../invoices/tables';
import { getVenueRow } from '../venues/venueQueries';
import { lockWallets } from '../wallets/lockWallets';
import { HOLDS_CUFE, listRejectedClaims, selectBlockingClaims } from './cufeClaims';
import { listInvoiceDeliveries } from './listInvoiceDeliveries';
import { insertReceipt, rejectReceipt, updateReceipt } from './receiptChanges';
import { toClaimedInvoice, toReceiptContent } from './receiptInvoices';
import { reconcileReceiptCoins } from './reconcileReceiptCoins';
import { type ReceiptRow, receipts } from './tables';

/** Returns the document's CUFE and, for a credit note, the CUFE of the invoice that it corrects. */
export function listAffectedCufes({
  cufe,
  creditedCufe,
}: Pick<VenueInvoiceRow, 'cufe' | 'creditedCufe'>): string[] {
  return creditedCufe === null ? [cufe] : [cufe, creditedCufe];
}

/** Runs the checks of `claim` again, on the uploaded values and as of the time of the claim. */
async function recheckClaim(
  transaction: Transaction,
  claim: ReceiptRow,
  invoice: VenueInvoiceRow,
): Promise<ClaimFailureCode | null> {
  const venue = await getVenueRow(transaction, invoice.venueId);
  const rejectedClaims = await listRejectedClaims(transaction, invoice.cufe);
  return findClaimFailure(toClaimedInvoice(invoice, venue), {
    claimedAt: claim.claimedAt,
    claimantIdNumber: claim.buyerId,
    rejectedClaims: selectBlockingClaims(rejectedClaims, claim.userId),
  });
}

/** Locks the wallets of `recipientIds` and of the users whose receipts `invoice` affects. */
async function lockAffectedReceipts(
  transaction: Transaction,
  invoice: VenueInvoiceRow,
  recipientIds: string[],
): Promise<ReceiptRow[]> {
  const affectedReceipts = await transaction
    .select()
    .from(receipts)
    .where(and(inArray(receipts.cufe, listAffectedCufes(invoice)), HOLDS_CUFE));
  await lockWallets(transaction, [...recipientIds, ...affectedReceipts.map((row) => row.userId)]);
  return affectedReceipts;
}

/**
 * Applies an uploaded document to users' receipts: confirms or rejects the claim that holds its
 * CUFE, delivers it to a buyer who was at the venue, and applies a credit note to its invoice.
 * The caller holds the locks of `listAffectedCufes(invoice)`.
 */
export async function settleInvoice(
  transaction: Transaction,
  invoice: VenueInvoiceRow,
  now: Date,
): Promise<void> {
  const isThisInvoice = eq(venueInvoices.id, invoice.id);
  const deliveries = await listInvoiceDeliveries(transaction, invoice.businessDate, isThisInvoice);
  const recipientIds = deliveries.map((delivery) => delivery.userId);
  const affectedReceipts = await lockAffectedReceipts(transaction, invoice, recipientIds);
  const [recipientId] = recipientIds;
  const content = toReceiptContent(invoice);

  const creditedReceipt = affectedReceipts.find(({ cufe }) => cufe === invoice.creditedCufe);
  if (creditedReceipt) {
    await reconcileReceiptCoins(transaction, creditedReceipt, now);
  }

  const claim = affectedReceipts.find(({ cufe }) => cufe === invoice.cufe);
  if (claim) {
    // The recipient gets the invoice without a claim, so the checks of a claim do not apply.
    const failureCode =
      claim.userId === recipientId ? null : await recheckClaim(transaction, claim, invoice);
    if (failureCode === null) {
      return updateReceipt(transaction, claim, content, now);
    }
    await rejectReceipt(transaction, claim, failureCode, now);
  }

  if (recipientId) {
    const delivery = { userId: recipientId, claimedByScan: false, claimedAt: now };
    await insertReceipt(transaction, { ...content, ...delivery });
  }
}

/** Applies a change in DIAN's response to a document that `settleInvoice` already applied. */
export async function applyTaxStatusChange(
  transaction: Transaction,
  invoice: VenueInvoiceRow,
  now: Date,
): Promise<void> {
  for (const receipt of await lockAffectedReceipts(transaction, invoice, [])) {
    await reconcileReceiptCoins(transaction, receipt, now);
  }
}
