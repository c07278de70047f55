import type { OrderFailureCode } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { insertCardPayment } from '../cardPayments/insertCardPayment';
import type { CapacityChange } from '../events/changeCapacity';
import { changeWalletHolds } from '../wallets/changeWalletHolds';
import { type PurchaseRow, purchases } from './tables';

/** Holds the balance and coins of a pending purchase until its card payment is settled. */
export async function holdFunds(transaction: Transaction, purchase: PurchaseRow): Promise<void> {
  const { id, userId, paidBalance, paidCoins, paidCard, createdAt } = purchase;
  await changeWalletHolds(transaction, userId, {
    heldBalanceCop: paidBalance,
    heldCoins: paidCoins,
  });
  await insertCardPayment(transaction, {
    id,
    orderType: 'purchase',
    userId,
    amountCop: paidCard,
    paymentMethod: 'card',
    createdAt,
  });
}

export function releaseFunds(
  transaction: Transaction,
  { userId, paidBalance, paidCoins }: PurchaseRow,
): Promise<void> {
  return changeWalletHolds(transaction, userId, {
    heldBalanceCop: -paidBalance,
    heldCoins: -paidCoins,
  });
}

/** Returns the changes that release a pending purchase's capacity. The caller applies them last. */
export function createCapacityRelease({ item }: PurchaseRow): CapacityChange[] {
  return item.kind === 'tickets'
    ? [{ ticketTypeId: item.ticketTypeId, counter: 'held', quantity: -item.quantity }]
    : [];
}

/** Fails a purchase if it is pending, releases its funds and returns it. */
export async function failPendingPurchase(
  transaction: Transaction,
  purchaseId: string,
  failureCode: OrderFailureCode,
): Promise<PurchaseRow | undefined> {
  const [purchase] = await transaction
    .update(purchases)
    .set({ status: 'failed', failureCode })
    .where(and(eq(purchases.id, purchaseId), eq(purchases.status, 'pending')))
    .returning();
  if (purchase) {
    await releaseFunds(transaction, purchase);
  }
  return purchase;
}
