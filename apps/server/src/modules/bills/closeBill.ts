import { ApiError, type Bill, type StaffBill } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { type BillKey, getStaffBill, toBill } from './billQueries';
import { bills } from './tables';

const CLOSED_BILL_ERRORS = {
  paid: 'bill_already_paid',
  cancelled: 'bill_cancelled',
  expired: 'bill_expired',
} as const;

/** Marks an open bill as paid, or throws why it is closed. A second payer waits for the first. */
export async function markBillPaid(
  transaction: Transaction,
  billId: string,
  now: Date,
): Promise<Bill> {
  const isThisBill = eq(bills.id, billId);
  const rows = await transaction.select().from(bills).where(isThisBill).for('no key update');
  const bill = toBill(requireRow(rows), now);
  if (bill.status !== 'open') {
    throw new ApiError(CLOSED_BILL_ERRORS[bill.status]);
  }
  await transaction.update(bills).set({ status: 'paid' }).where(isThisBill);
  return { ...bill, status: 'paid' };
}

/** Cancels a bill unless it was paid first. The returned status tells which happened. */
export async function cancelBill(
  { database, clock }: Dependencies,
  key: BillKey,
): Promise<StaffBill> {
  await database
    .update(bills)
    .set({ status: 'cancelled' })
    .where(and(eq(bills.id, key.id), eq(bills.venueId, key.venueId), eq(bills.status, 'open')));
  return getStaffBill(database, key, clock.getNow());
}
