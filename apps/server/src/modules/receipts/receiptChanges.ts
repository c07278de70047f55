import type { ClaimRejectionCode } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { reconcileReceiptCoins } from './reconcileReceiptCoins';
import { type ReceiptRow, receipts } from './tables';

// Each function requires the lock of the receipt's CUFE and the lock of its user's wallet.

export async function insertReceipt(
  transaction: Transaction,
  receipt: typeof receipts.$inferInsert,
): Promise<void> {
  await transaction.insert(receipts).values(receipt);
  await reconcileReceiptCoins(transaction, receipt, receipt.claimedAt);
}

export async function updateReceipt(
  transaction: Transaction,
  receipt: ReceiptRow,
  changes: Partial<ReceiptRow>,
  now: Date,
): Promise<void> {
  await transaction.update(receipts).set(changes).where(eq(receipts.id, receipt.id));
  const { venueId, businessDate } = { ...receipt, ...changes };
  await reconcileReceiptCoins(transaction, { ...receipt, venueId, businessDate }, now);
  if (venueId !== receipt.venueId || businessDate !== receipt.businessDate) {
    await reconcileReceiptCoins(transaction, receipt, now);
  }
}

/** Reverses the receipt's coins and frees its CUFE. */
export function rejectReceipt(
  transaction: Transaction,
  receipt: ReceiptRow,
  rejectionCode: ClaimRejectionCode,
  now: Date,
): Promise<void> {
  const changes = { claimStatus: 'rejected', rejectionCode, rejectedAt: now } as const;
  return updateReceipt(transaction, receipt, changes, now);
}
