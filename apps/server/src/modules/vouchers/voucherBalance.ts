import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { sumOrZero } from '../../database/sumOrZero';
import type { Transfer } from '../ledger/postTransfers';
import { type VoucherRow, vouchers } from './tables';

export function getVoucherBalanceCop(voucher: VoucherRow): number {
  return voucher.purchasedCop + voucher.rewardCop;
}

/** Returns the balance of all the vouchers of `ownerId`, in COP. */
export async function sumVoucherBalances(executor: Executor, ownerId: string): Promise<number> {
  const rows = await executor
    .select({ totalCop: sumOrZero(sql`${vouchers.purchasedCop} + ${vouchers.rewardCop}`) })
    .from(vouchers)
    .where(eq(vouchers.ownerId, ownerId));
  return requireRow(rows).totalCop;
}

/** Returns the transfers that spend `amountCop` from `voucher`, its reward part first. */
export function createVoucherTransfers(voucher: VoucherRow, amountCop: number): Transfer[] {
  const { id, venueId } = voucher;
  const spentRewardCop = Math.min(voucher.rewardCop, amountCop);
  return [
    {
      type: 'pay',
      source: { kind: 'voucher_reward', id },
      destination: { kind: 'venue_promotions', id: venueId },
      amount: spentRewardCop,
    },
    {
      type: 'pay',
      source: { kind: 'voucher_purchased', id },
      destination: { kind: 'venue_sales', id: venueId },
      amount: amountCop - spentRewardCop,
    },
  ];
}
