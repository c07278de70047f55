import { allocateReceiptCoins, type InAppSpending } from '@cocuyo/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { matchBusinessDate } from '../../database/businessDates';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import { sumOrZero } from '../../database/sumOrZero';
import { venueInvoices } from '../invoices/tables';
import { type LedgerAccount, NETWORK_PENDING_COINS_ACCOUNT } from '../ledger/accounts';
import { postTransfers, type Transfer } from '../ledger/postTransfers';
import { purchases } from '../purchases/tables';
import { venuePayments } from '../venuePayments/tables';
import { IS_RECEIPT_INVOICE, RECEIPT_CREDITED_COP } from './receiptInvoices';
import { type ReceiptRow, receipts } from './tables';

/** One user at one venue on one business date: the unit on which receipt coins are computed. */
export type Visit = Pick<ReceiptRow, 'userId' | 'venueId' | 'businessDate'>;

/** A purchase whose tickets were returned still counts, or its invoice would then earn. */
export const IS_FULFILLED_PURCHASE = sql`${purchases.status} in ('paid', 'refunded') and ${purchases.failureCode} is null`;

async function getInAppSpending(transaction: Transaction, visit: Visit): Promise<InAppSpending> {
  const paymentTotals = await transaction
    .select({ totalCop: sumOrZero(venuePayments.totalCop) })
    .from(venuePayments)
    .where(
      and(
        eq(venuePayments.userId, visit.userId),
        eq(venuePayments.venueId, visit.venueId),
        eq(venuePayments.businessDate, visit.businessDate),
        eq(venuePayments.status, 'paid'),
      ),
    );
  const purchaseRows = await transaction
    .select({ totalCop: purchases.totalCop })
    .from(purchases)
    .where(
      and(
        eq(purchases.userId, visit.userId),
        eq(purchases.venueId, visit.venueId),
        matchBusinessDate(purchases.createdAt, visit.businessDate),
        IS_FULFILLED_PURCHASE,
      ),
    );
  return {
    settledCop: requireRow(paymentTotals).totalCop,
    purchaseTotalsCop: purchaseRows.map((purchase) => purchase.totalCop),
  };
}

/** Awards `coinChange` coins from the receipt's funding account, or reverses them if negative. */
async function postCoinChange(
  transaction: Transaction,
  { id, userId, venueId, fundingVenueId }: ReceiptRow,
  coinChange: number,
  now: Date,
): Promise<void> {
  const wallet: LedgerAccount = { kind: fundingVenueId ? 'coins' : 'pending_coins', id: userId };
  const funding: LedgerAccount = fundingVenueId
    ? { kind: 'venue_coins', id: fundingVenueId }
    : NETWORK_PENDING_COINS_ACCOUNT;
  const transfer: Transfer =
    coinChange > 0
      ? { type: 'claim', source: funding, destination: wallet, amount: coinChange }
      : { type: 'reversal', source: wallet, destination: funding, amount: -coinChange };
  await postTransfers(
    transaction,
    { userId, venueId: fundingVenueId ?? venueId, refType: 'receipt', refId: id, createdAt: now },
    [transfer],
  );
}

async function setReceiptCoins(
  transaction: Transaction,
  receipt: ReceiptRow,
  coinsDue: number,
  now: Date,
): Promise<void> {
  const fundingVenueId = receipt.claimStatus === 'confirmed' ? receipt.venueId : null;
  const hasSameFunding = fundingVenueId === receipt.fundingVenueId;
  if (hasSameFunding && coinsDue === receipt.coinsAwarded) {
    return;
  }
  if (hasSameFunding) {
    await postCoinChange(transaction, receipt, coinsDue - receipt.coinsAwarded, now);
  } else {
    await postCoinChange(transaction, receipt, -receipt.coinsAwarded, now);
    await postCoinChange(transaction, { ...receipt, fundingVenueId }, coinsDue, now);
  }
  await transaction
    .update(receipts)
    .set({ coinsAwarded: coinsDue, fundingVenueId })
    .where(eq(receipts.id, receipt.id));
}

/**
 * Computes the coins due for the receipts of `visit` from the current records and posts the
 * difference, so the result does not depend on the order of events. Call it, under the user's
 * wallet lock, after changing a receipt, an invoice or a payment of that visit.
 */
export async function reconcileReceiptCoins(
  transaction: Transaction,
  visit: Visit,
  now: Date,
): Promise<void> {
  const visitReceipts = await transaction
    .select({
      ...getTableColumns(receipts),
      taxStatus: venueInvoices.taxStatus,
      creditedCop: RECEIPT_CREDITED_COP,
    })
    .from(receipts)
    .leftJoin(venueInvoices, IS_RECEIPT_INVOICE)
    .where(
      and(
        eq(receipts.userId, visit.userId),
        eq(receipts.venueId, visit.venueId),
        eq(receipts.businessDate, visit.businessDate),
      ),
    );
  if (visitReceipts.length === 0) {
    return;
  }

  // An invoice that DIAN rejected is issued again, possibly under another CUFE, and earns then.
  const earningReceipts = visitReceipts
    .filter(({ claimStatus, taxStatus }) => claimStatus !== 'rejected' && taxStatus !== 'rejected')
    .map((receipt) => ({ ...receipt, isConfirmed: receipt.claimStatus === 'confirmed' }));
  const spending = await getInAppSpending(transaction, visit);
  const coinsByCufe = allocateReceiptCoins(earningReceipts, spending);

  for (const receipt of visitReceipts) {
    const coinsDue = receipt.claimStatus === 'rejected' ? 0 : (coinsByCufe.get(receipt.cufe) ?? 0);
    await setReceiptCoins(transaction, receipt, coinsDue, now);
  }
}
