import { addBusinessDates, DAY_MS, getBusinessDate, MAX_OFFLINE_SCAN_AGE_MS } from '@cocuyo/core';
import { and, eq, notExists, sql } from 'drizzle-orm';
import { matchBusinessDate } from '../../database/businessDates';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { EVERY_DAY, EVERY_FIVE_MINUTES, type RecurringJob } from '../../jobs/job';
import { findInvoice } from '../invoices/findInvoice';
import { purchases } from '../purchases/tables';
import { lockWallet } from '../wallets/walletQueries';
import { findReceiptByCufe, lockCufes } from './cufeClaims';
import { listInvoiceDeliveries } from './listInvoiceDeliveries';
import { IS_RECEIPT_INVOICE } from './receiptInvoices';
import { IS_FULFILLED_PURCHASE, reconcileReceiptCoins } from './reconcileReceiptCoins';
import { settleInvoice } from './settleInvoice';
import { receipts } from './tables';

const HAS_VISIT_COINS = sql`exists (
  select from ${receipts} visit_receipts
  where (visit_receipts.business_date, visit_receipts.user_id, visit_receipts.venue_id)
      = (${receipts.businessDate}, ${receipts.userId}, ${receipts.venueId})
    and visit_receipts.coins_awarded > 0
)`;

/** Delivers the invoices that were uploaded before their buyer paid or was admitted. */
async function deliverInvoices(
  { database, clock }: Dependencies,
  businessDate: string,
): Promise<void> {
  const isUnclaimed = notExists(database.select().from(receipts).where(IS_RECEIPT_INVOICE));
  for (const { cufe } of await listInvoiceDeliveries(database, businessDate, isUnclaimed)) {
    await runTransaction(database, async (transaction) => {
      await lockCufes(transaction, [cufe]);
      const invoice = await findInvoice(transaction, cufe);
      const receipt = await findReceiptByCufe(transaction, cufe);
      if (invoice && !receipt) {
        await settleInvoice(transaction, invoice, clock.getNow());
      }
    });
  }
}

/** Reverses the coins of receipts that were filed before a purchase of the same total. */
async function reconcilePurchases(
  { database, clock }: Dependencies,
  businessDate: string,
): Promise<void> {
  const visits = await database
    .selectDistinct({ userId: receipts.userId, venueId: receipts.venueId })
    .from(receipts)
    .innerJoin(
      purchases,
      and(
        eq(purchases.userId, receipts.userId),
        eq(purchases.venueId, receipts.venueId),
        eq(purchases.totalCop, receipts.totalCop),
        matchBusinessDate(purchases.createdAt, businessDate),
        IS_FULFILLED_PURCHASE,
      ),
    )
    .where(and(eq(receipts.businessDate, businessDate), HAS_VISIT_COINS));

  for (const visit of visits) {
    await runTransaction(database, async (transaction) => {
      await lockWallet(transaction, visit.userId);
      await reconcileReceiptCoins(transaction, { ...visit, businessDate }, clock.getNow());
    });
  }
}

/** Settles the current business date and the `pastDateCount` dates before it. */
async function settleVisits(dependencies: Dependencies, pastDateCount: number): Promise<void> {
  const currentDate = getBusinessDate(dependencies.clock.getNow());
  for (let offset = -pastDateCount; offset <= 0; offset += 1) {
    const businessDate = addBusinessDates(currentDate, offset);
    await deliverInvoices(dependencies, businessDate);
    await reconcilePurchases(dependencies, businessDate);
  }
}

/**
 * Applies purchases and admissions to receipts. It is a job so that those two request paths, which
 * carry the peak load, run no statement for receipts.
 */
export const settleRecentVisitsJob: RecurringJob = {
  name: 'settleRecentVisits',
  schedule: EVERY_FIVE_MINUTES,
  run: (dependencies) => settleVisits(dependencies, 1),
};

/** Covers the admissions that an offline scanner uploads days later. */
export const settleLateVisitsJob: RecurringJob = {
  name: 'settleLateVisits',
  schedule: EVERY_DAY,
  run: (dependencies) => settleVisits(dependencies, MAX_OFFLINE_SCAN_AGE_MS / DAY_MS + 1),
};
