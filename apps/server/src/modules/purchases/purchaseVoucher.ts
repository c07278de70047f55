import {
  assertSufficientFunds,
  getSpendableFunds,
  type Purchase,
  resolvePurchaseTenders,
  type VoucherPurchaseRequest,
} from '@cocuyo/core';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { IdempotentRequest } from '../idempotency/runIdempotently';
import { getPayableVenue } from '../venuePayments/getPayableVenue';
import { lockWallet } from '../wallets/walletQueries';
import { loadVoucher } from './loadVoucher';
import { toPurchase } from './purchaseQueries';
import {
  createPurchaseRow,
  insertPurchase,
  replacePendingPurchase,
  runPurchase,
} from './runPurchase';

async function createVoucherPurchase(
  transaction: Transaction,
  { actor, body }: IdempotentRequest<VoucherPurchaseRequest>,
  purchaseId: string,
  now: Date,
): Promise<Purchase> {
  const wallet = await lockWallet(transaction, actor.id);
  const replaced = await replacePendingPurchase(transaction, actor.id, 'voucher');

  const venue = await getPayableVenue(transaction, body.venueId);
  const tenders = resolvePurchaseTenders(body.amountCop, body);
  assertSufficientFunds(getSpendableFunds(wallet, replaced), tenders);

  const purchase = createPurchaseRow({
    ...tenders,
    id: purchaseId,
    userId: actor.id,
    venueId: venue.id,
    item: { kind: 'voucher' },
    createdAt: now,
  });
  await insertPurchase(transaction, purchase);
  if (purchase.status === 'paid') {
    await loadVoucher(transaction, purchase, now);
  }
  return toPurchase(purchase, null, []);
}

/** Loads the voucher at once, or opens a checkout if a card pays any part. */
export function purchaseVoucher(
  dependencies: Dependencies,
  request: IdempotentRequest<VoucherPurchaseRequest>,
): Promise<Purchase> {
  return runPurchase(dependencies, request, createVoucherPurchase);
}
