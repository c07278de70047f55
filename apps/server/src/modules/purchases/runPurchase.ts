import type { Purchase, PurchaseKind } from '@cocuyo/core';
import { and, eq, sql } from 'drizzle-orm';
import { prepareInsert } from '../../database/prepareInsert';
import { type Placeholders, prepareStatement } from '../../database/prepareStatement';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { openCheckout } from '../cardPayments/openCheckout';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { failPendingPurchase, holdFunds } from './purchaseHolds';
import { getPurchase, matchPurchaseKind } from './purchaseQueries';
import { type PurchaseRow, purchases } from './tables';

const selectPendingPurchase = prepareStatement(
  'select_pending_purchase',
  (executor, { userId, kind }: Placeholders<{ userId: string; kind: PurchaseKind }>) => {
    // A literal, because a cached plan cannot match a parameter to the partial index's condition.
    const isPending = sql`${purchases.status} = 'pending'`;
    return executor
      .select({ id: purchases.id })
      .from(purchases)
      .where(and(eq(purchases.userId, userId), matchPurchaseKind(kind), isPending));
  },
);

const insertPurchases = prepareInsert(purchases);

/** A user has one pending purchase of each kind. Fails that purchase, if any, and returns it. */
export async function replacePendingPurchase(
  transaction: Transaction,
  userId: string,
  kind: PurchaseKind,
): Promise<PurchaseRow | undefined> {
  const [pending] = await selectPendingPurchase(transaction, { userId, kind });
  return pending && failPendingPurchase(transaction, pending.id, 'replaced');
}

/** A new purchase is pending if a card pays any part, and otherwise paid. */
export function createPurchaseRow(
  fields: Omit<PurchaseRow, 'status' | 'failureCode'>,
): PurchaseRow {
  return { status: fields.paidCard > 0 ? 'pending' : 'paid', failureCode: null, ...fields };
}

/** Inserts `purchase`, and holds its funds if it is pending. */
export async function insertPurchase(
  transaction: Transaction,
  purchase: PurchaseRow,
): Promise<void> {
  await insertPurchases(transaction, [purchase]);
  if (purchase.status === 'pending') {
    await holdFunds(transaction, purchase);
  }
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
