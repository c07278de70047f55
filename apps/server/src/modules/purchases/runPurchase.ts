import type { Purchase, PurchaseKind } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { openCheckout } from '../cardPayments/openCheckout';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { failPendingPurchase, holdFunds } from './purchaseHolds';
import { getPurchase, matchPurchaseKind } from './purchaseQueries';
import { type PurchaseRow, purchases } from './tables';

/** A user has one pending purchase of each kind. Fails that purchase, if any, and returns it. */
export function replacePendingPurchase(
  transaction: Transaction,
  userId: string,
  kind: PurchaseKind,
): Promise<PurchaseRow | undefined> {
  const condition = and(eq(purchases.userId, userId), matchPurchaseKind(kind));
  return failPendingPurchase(transaction, condition, 'replaced');
}

/** Inserts a purchase: pending with its funds held if a card pays any part, and otherwise paid. */
export async function insertPurchase(
  transaction: Transaction,
  newPurchase: Omit<PurchaseRow, 'status' | 'failureCode'>,
): Promise<PurchaseRow> {
  const status = newPurchase.paidCard > 0 ? 'pending' : 'paid';
  const purchase: PurchaseRow = { ...newPurchase, status, failureCode: null };
  await transaction.insert(purchases).values(purchase);
  if (status === 'pending') {
    await holdFunds(transaction, purchase);
  }
  return purchase;
}

/** Runs `createPurchase` once for the request, then opens a checkout if the result is pending. */
export async function runPurchase<Body>(
  dependencies: Dependencies,
  request: IdempotentRequest<Body>,
  createPurchase: (
    transaction: Transaction,
    request: IdempotentRequest<Body>,
    purchaseId: string,
    now: Date,
  ) => Promise<Purchase>,
): Promise<Purchase> {
  const { database, clock } = dependencies;
  const now = clock.getNow();

  const purchase = await runIdempotently(database, request, {
    execute: (transaction, id) => createPurchase(transaction, request, id, now),
    replay: (transaction, id) => getPurchase(transaction, request.actor.id, id, now),
  });
  if (purchase.status !== 'pending') {
    return purchase;
  }
  await openCheckout(dependencies, purchase.id);
  return getPurchase(database, request.actor.id, purchase.id, now);
}
