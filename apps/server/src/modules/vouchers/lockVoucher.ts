import { and, eq, type SQL } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import { type VoucherRow, vouchers } from './tables';

/** A guest has at most one voucher for each venue. */
export type VoucherKey = Pick<VoucherRow, 'ownerId' | 'venueId'>;

export function matchVoucherKey({ ownerId, venueId }: VoucherKey): SQL | undefined {
  return and(eq(vouchers.ownerId, ownerId), eq(vouchers.venueId, venueId));
}

function selectForUpdate(transaction: Transaction, key: VoucherKey): Promise<VoucherRow[]> {
  return transaction.select().from(vouchers).where(matchVoucherKey(key)).for('no key update');
}

/** Take this lock after the owner's wallet and tickets. */
export async function lockVoucher(
  transaction: Transaction,
  key: VoucherKey,
): Promise<VoucherRow | undefined> {
  const [voucher] = await selectForUpdate(transaction, key);
  return voucher;
}

/** Like `lockVoucher`, but inserts an empty voucher if the guest has none for the venue. */
export async function lockOrCreateVoucher(
  transaction: Transaction,
  { ownerId, venueId }: VoucherKey,
): Promise<VoucherRow> {
  await transaction.insert(vouchers).values({ ownerId, venueId }).onConflictDoNothing();
  return requireRow(await selectForUpdate(transaction, { ownerId, venueId }));
}
