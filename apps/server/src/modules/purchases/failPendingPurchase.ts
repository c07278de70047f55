import type { OrderFailureCode } from '@cocuyo/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import type { CapacityChange } from '../events/changeCapacity';
import { changeWalletHolds } from '../wallets/changeWalletHolds';
import { type PurchaseRow, purchases } from './tables';

/**
 * Releases the funds that a pending purchase holds. Its capacity is returned as a change, which the
 * caller applies last to keep the lock order.
 */
export async function releasePurchaseHolds(
  transaction: Transaction,
  { userId, paidBalance, paidCoins, item }: PurchaseRow,
): Promise<CapacityChange[]> {
  await changeWalletHolds(transaction, userId, {
    heldBalanceCop: -paidBalance,
    heldCoins: -paidCoins,
  });
  return [{ ticketTypeId: item.ticketTypeId, counter: 'held', quantity: -item.quantity }];
}

/** Marks the pending purchase that matches `condition` as failed, and returns it. */
export async function failPendingPurchase(
  transaction: Transaction,
  condition: SQL | undefined,
  failureCode: OrderFailureCode,
): Promise<PurchaseRow | undefined> {
  const [purchase] = await transaction
    .update(purchases)
    .set({ status: 'failed', failureCode })
    .where(and(eq(purchases.status, 'pending'), condition))
    .returning();
  return purchase;
}
