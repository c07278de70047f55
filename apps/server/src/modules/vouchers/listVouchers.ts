import type { Page, PageQuery, Voucher } from '@cocuyo/core';
import { and, desc, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { type VenueRow, venues } from '../venues/tables';
import { type VoucherRow, vouchers } from './tables';
import { getVoucherBalanceCop } from './voucherBalance';

function toVoucher(row: VoucherRow, venue: VenueRow): Voucher {
  const balanceCop = getVoucherBalanceCop(row);
  return {
    ...row,
    balanceCop,
    status: balanceCop > 0 ? 'active' : 'empty',
    qrSecret: balanceCop > 0 ? row.qrSecret : undefined,
    // If the venue lowered its goal below this card's count, the next stamp completes the card.
    stamps: Math.min(row.stamps, venue.stampGoal - 1),
    stampGoal: venue.stampGoal,
    stampMinimumCop: venue.stampMinimumCop,
    stampRewardCop: Math.max(0, venue.stampRewardCop - row.unrecoveredRewardCop),
    venue,
  };
}

export async function listVouchers(
  executor: Executor,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Voucher>> {
  const rows = await executor
    .select({ voucher: vouchers, venue: venues })
    .from(vouchers)
    .innerJoin(venues, eq(venues.id, vouchers.venueId))
    .where(and(eq(vouchers.ownerId, ownerId), isBeforeIdCursor(vouchers.id, cursor)))
    .orderBy(desc(vouchers.id))
    .limit(limit + 1);
  const items = rows.map(({ voucher, venue }) => toVoucher(voucher, venue));
  return createPage(items, limit, (voucher) => voucher.id);
}
