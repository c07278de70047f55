import {
  ApiError,
  type ClaimReceiptRequest,
  type ClaimReceiptResponse,
  findClaimFailure,
  HOUR_MS,
  readClaimedQr,
} from '@cocuyo/core';
import type { Executor } from '../../database/connectDatabase';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { getUserRow } from '../accounts/users';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { findInvoice } from '../invoices/findInvoice';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { getVenueRow } from '../venues/venueQueries';
import { lockWallet } from '../wallets/walletQueries';
import { checkUnverifiedClaim, type Claim } from './checkUnverifiedClaim';
import {
  findReceiptByCufe,
  listRejectedClaims,
  lockCufes,
  selectBlockingClaims,
} from './cufeClaims';
import { insertReceipt } from './receiptChanges';
import { type ReceiptContent, toClaimedInvoice, toReceiptContent } from './receiptInvoices';
import { getReceiptDetail } from './receiptQueries';

// Bounds the invented claims with which one account can fill a manager's queue.
const CLAIM_RATE_LIMIT: RateLimit = { name: 'receipt_claim', maxAttempts: 120, windowMs: HOUR_MS };

async function assertCufeIsFree(executor: Executor, cufe: string, userId: string): Promise<void> {
  const receipt = await findReceiptByCufe(executor, cufe);
  if (receipt) {
    const details = receipt.userId === userId ? { receiptId: receipt.id } : undefined;
    throw new ApiError('already_claimed', { details });
  }
}

/** Checks `claim` against the uploaded invoice if there is one, and against its QR otherwise. */
async function checkClaim(executor: Executor, claim: Claim): Promise<ReceiptContent> {
  const invoice = await findInvoice(executor, claim.qr.cufe);
  if (!invoice) {
    return checkUnverifiedClaim(executor, claim);
  }
  const venue = await getVenueRow(executor, invoice.venueId);
  const failureCode = findClaimFailure(toClaimedInvoice(invoice, venue), claim);
  if (failureCode) {
    throw new ApiError(failureCode);
  }
  return toReceiptContent(invoice);
}

export async function claimReceipt(
  dependencies: Dependencies,
  request: IdempotentRequest<ClaimReceiptRequest>,
): Promise<ClaimReceiptResponse> {
  const userId = request.actor.id;
  const qr = readClaimedQr(request.body);
  await consumeRateLimit(dependencies, CLAIM_RATE_LIMIT, userId);

  async function loadResponse(executor: Executor, id: string): Promise<ClaimReceiptResponse> {
    const receipt = await getReceiptDetail(executor, userId, id);
    return { coins: receipt.coinsAwarded, receipt };
  }

  async function createClaim(transaction: Transaction, id: string): Promise<ClaimReceiptResponse> {
    await lockCufes(transaction, [qr.cufe]);
    await lockWallet(transaction, userId);
    await assertCufeIsFree(transaction, qr.cufe, userId);

    const rejectedClaims = await listRejectedClaims(transaction, qr.cufe);
    const isKnownWrongBuyer = rejectedClaims.some(
      (claim) => claim.userId === userId && claim.rejectionCode === 'wrong_buyer',
    );
    if (isKnownWrongBuyer) {
      throw new ApiError('claim_rejected_by_venue');
    }

    const claimedAt = dependencies.clock.getNow();
    const content = await checkClaim(transaction, {
      userId,
      qr,
      details: request.body.invoiceDetails ?? {},
      claimedAt,
      claimantIdNumber: (await getUserRow(transaction, userId)).idNumber,
      rejectedClaims: selectBlockingClaims(rejectedClaims, userId),
    });
    await insertReceipt(transaction, { ...content, id, userId, claimedByScan: true, claimedAt });
    return loadResponse(transaction, id);
  }

  return runIdempotently(dependencies.database, request, {
    execute: createClaim,
    replay: loadResponse,
  });
}
