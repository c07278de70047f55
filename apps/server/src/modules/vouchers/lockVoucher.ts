import { and, eq, type SQL } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import { type VoucherRow, vouchers } from './tables';

/** A guest has at most one voucher for each venue. */
export type VoucherKey = Pick<VoucherRow, 'ownerId' | 'venueId'>;

export function matchVoucherKey({ ownerId, venueId }: VoucherKey): SQL | undefined {
  return and(eq(vouchers.ownerId, ownerId), eq(vouchers.venueId, venueId));
}

function selectForUpdate(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<VoucherRow[]> {
  return transaction.select().from(vouchers).where(condition).for('no key update');
}

/** Take this lock after the owner's wallet and tickets. */
export async function lockVoucher(
  transaction: Transaction,
  key: VoucherKey,
): Promise<VoucherRow | undefined> {
  const [voucher] = await selectForUpdate(transaction, matchVoucherKey(key));
  return voucher;
}

/** Like `lockVoucher`, but inserts an empty voucher if the guest has none for the venue. */
export async function lockOrCreateVoucher(
  transaction: Transaction,
  { ownerId, venueId }: VoucherKey,
): Promise<VoucherRow> {
  await transaction.insert(vouchers).values({ ownerId, venueId }).onConflictDoNothing();
  return requireRow(await selectForUpdate(transaction, matchVoucherKey({ ownerId, venueId })));
}

/** Like `lockVoucher`, but by id. Throws `not_found` unless `ownerId` owns the voucher. */
export async function lockOwnedVoucher(
  transaction: Transaction,
  { id, ownerId }: Pick<VoucherRow, 'id' | 'ownerId'>,
): Promise<VoucherRow> {
  const condition = and(eq(vouchers.id, id), eq(vouchers.ownerId, ownerId));
  return requireRow(await selectForUpdate(transaction, condition));
}
