import type { Bill, StaffBill } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { venuePayments } from '../venuePayments/tables';
import { getVenuePayment } from '../venuePayments/venuePaymentQueries';
import { type BillRow, bills } from './tables';

export type BillKey = Pick<BillRow, 'id' | 'venueId'>;

export function toBill(row: BillRow, now: Date): Bill {
  const isExpired = row.status === 'open' && row.expiresAt <= now;
  return {
    ...row,
    status: isExpired ? 'expired' : row.status,
    expiresAt: row.expiresAt.toISOString(),
  };
}

export async function getBill(executor: Executor, billId: string, now: Date): Promise<Bill> {
  return toBill(requireRow(await executor.select().from(bills).where(eq(bills.id, billId))), now);
}

export async function getStaffBill(
  executor: Executor,
  { id, venueId }: BillKey,
  now: Date,
): Promise<StaffBill> {
  const row = requireRow(
    await executor
      .select()
      .from(bills)
      .where(and(eq(bills.id, id), eq(bills.venueId, venueId))),
  );
  const payment =
    row.status === 'paid' ? await getVenuePayment(executor, eq(venuePayments.billId, id)) : null;
  return { ...toBill(row, now), payment };
}
