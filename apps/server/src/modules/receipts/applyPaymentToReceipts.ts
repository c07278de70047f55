import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { users } from '../accounts/tables';
import { findInvoice } from '../invoices/findInvoice';
import { venueInvoices } from '../invoices/tables';
import { findReceiptByCufe, tryLockCufe } from './cufeClaims';
import { listInvoiceDeliveries } from './listInvoiceDeliveries';
import { insertReceipt } from './receiptChanges';
import { toReceiptContent } from './receiptInvoices';
import { reconcileReceiptCoins, type Visit } from './reconcileReceiptCoins';

async function listDeliverableCufes(
  transaction: Transaction,
  { userId, venueId, businessDate }: Visit,
): Promise<string[]> {
  const isVisitInvoice = sql`${venueInvoices.venueId} = ${venueId}
    and ${venueInvoices.buyerId} = (select id_number from ${users} payers where payers.id = ${userId})`;
  const deliveries = await listInvoiceDeliveries(transaction, businessDate, isVisitInvoice);
  return deliveries.filter((delivery) => delivery.userId === userId).map(({ cufe }) => cufe);
}

/**
 * Deducts a new venue payment from the receipts of `visit`, and delivers the invoices that were
 * uploaded before it. The caller holds the payer's wallet lock, so an invoice whose CUFE is locked
 * is left to `settleRecentVisitsJob`.
 */
export async function applyPaymentToReceipts(
  transaction: Transaction,
  visit: Visit,
  now: Date,
): Promise<void> {
  await reconcileReceiptCoins(transaction, visit, now);

  for (const cufe of await listDeliverableCufes(transaction, visit)) {
    if (!(await tryLockCufe(transaction, cufe))) continue;
    const invoice = await findInvoice(transaction, cufe);
    const receipt = await findReceiptByCufe(transaction, cufe);
    if (invoice && !receipt) {
      const delivery = { userId: visit.userId, claimedByScan: false, claimedAt: now };
      await insertReceipt(transaction, { ...toReceiptContent(invoice), ...delivery });
    }
  }
}
