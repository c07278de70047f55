import type { Transfer } from '../ledger/postTransfers';
import type { VoucherRow } from './tables';

export function getVoucherBalanceCop(voucher: VoucherRow): number {
  return voucher.purchasedCop + voucher.rewardCop;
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
