import {
  ApiError,
  type ConfirmClaimRequest,
  getBusinessDate,
  type ReceiptClaim,
  type RejectClaimRequest,
} from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { assertManagesVenue } from '../accounts/venueAccess';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { findInvoice } from '../invoices/findInvoice';
import { getVenueRow } from '../venues/venueQueries';
import { lockWallet } from '../wallets/walletQueries';
import { assertVenueIsActive } from './assertVenueIsActive';
import { lockCufes } from './cufeClaims';
import { rejectReceipt, updateReceipt } from './receiptChanges';
import { getReceiptClaim } from './receiptQueries';
import { type ReceiptRow, receipts } from './tables';

async function getReceiptRow(transaction: Transaction, receiptId: string): Promise<ReceiptRow> {
  return requireRow(await transaction.select().from(receipts).where(eq(receipts.id, receiptId)));
}

async function lockManagedClaim(
  transaction: Transaction,
  actor: Actor,
  receiptId: string,
): Promise<ReceiptRow> {
  const { cufe, userId } = await getReceiptRow(transaction, receiptId);
  await lockCufes(transaction, [cufe]);
  await lockWallet(transaction, userId);
  const receipt = await getReceiptRow(transaction, receiptId);
  assertManagesVenue(actor, receipt.venueId);
  if (receipt.claimStatus === 'rejected') {
    throw new ApiError('claim_already_settled');
  }
  return receipt;
}

async function assertInvoiceIsNotUploaded(transaction: Transaction, cufe: string): Promise<void> {
  if (await findInvoice(transaction, cufe)) {
    throw new ApiError('claim_already_settled');
  }
}

/** Confirms a claim, or corrects one, with the venue's own figures. An upload overrides both. */
export function confirmClaim(
  { database, clock }: Dependencies,
  request: IdempotentRequest<ConfirmClaimRequest>,
  receiptId: string,
): Promise<ReceiptClaim> {
  return runIdempotently(database, request, {
    async execute(transaction) {
      const receipt = await lockManagedClaim(transaction, request.actor, receiptId);
      assertVenueIsActive(await getVenueRow(transaction, receipt.venueId));
      await assertInvoiceIsNotUploaded(transaction, receipt.cufe);

      const now = clock.getNow();
      const { totalCop = receipt.totalCop, issuedAt } = request.body;
      const timeCorrection = issuedAt && {
        issuedAt: new Date(issuedAt),
        hasIssueTime: true,
        businessDate: getBusinessDate(issuedAt),
      };
      const changes = { claimStatus: 'confirmed', totalCop, ...timeCorrection } as const;
      await updateReceipt(transaction, receipt, changes, now);
      await recordAuditEntry(transaction, {
        actorId: request.actor.id,
        action: 'receipt_claim_confirmed',
        venueId: receipt.venueId,
        targetId: receiptId,
        details: { previousTotalCop: receipt.totalCop, totalCop },
        createdAt: now,
      });
      return getReceiptClaim(transaction, receiptId);
    },
    replay: (transaction) => getReceiptClaim(transaction, receiptId),
  });
}

/**
 * Rejects a claim. `wrong_buyer` also applies after an upload, because ID numbers are unverified:
 * an account that registered the real buyer's number passes the upload's check.
 */
export function rejectClaim(
  { database, clock }: Dependencies,
  request: IdempotentRequest<RejectClaimRequest>,
  receiptId: string,
): Promise<ReceiptClaim> {
  return runIdempotently(database, request, {
    async execute(transaction) {
      const { reason } = request.body;
      const receipt = await lockManagedClaim(transaction, request.actor, receiptId);
      if (reason === 'unknown_invoice') {
        await assertInvoiceIsNotUploaded(transaction, receipt.cufe);
      }

      const now = clock.getNow();
      await rejectReceipt(transaction, receipt, reason, now);
      await recordAuditEntry(transaction, {
        actorId: request.actor.id,
        action: 'receipt_claim_rejected',
        venueId: receipt.venueId,
        targetId: receiptId,
        details: { reason, reversedCoins: receipt.coinsAwarded },
        createdAt: now,
      });
      return getReceiptClaim(transaction, receiptId);
    },
    replay: (transaction) => getReceiptClaim(transaction, receiptId),
  });
}
