import { ApiError } from '@cocuyo/core';
import { postTransfers } from '../ledger/postTransfers';
import { lockOrCreateVoucher, lockOwnedVoucher } from '../vouchers/lockVoucher';
import type { GiftItemHandler } from './giftItemHandlers';

const VOUCHER_PARTS = [
  { column: 'purchasedCop', voucherKind: 'voucher_purchased', escrowKind: 'gift_purchased' },
  { column: 'rewardCop', voucherKind: 'voucher_reward', escrowKind: 'gift_reward' },
] as const;

/** Moves a voucher's whole balance through the gift's escrow accounts. Stamps do not move. */
export const voucherGiftHandler: GiftItemHandler = {
  async holdItem(transaction, { id, itemId, fromUserId, createdAt }) {
    const voucher = await lockOwnedVoucher(transaction, { id: itemId, ownerId: fromUserId });
    const { venueId, purchasedCop, rewardCop } = voucher;
    if (purchasedCop + rewardCop === 0) {
      throw new ApiError('gift_voucher_empty');
    }

    await postTransfers(
      transaction,
      { userId: fromUserId, venueId, refType: 'gift', refId: id, createdAt },
      VOUCHER_PARTS.map(({ column, voucherKind, escrowKind }) => ({
        type: 'gift_out',
        source: { kind: voucherKind, id: voucher.id },
        destination: { kind: escrowKind, id },
        amount: voucher[column],
      })),
    );
    return { venueId, purchasedCop, rewardCop };
  },

  async releaseItem(transaction, gift, ownerId, now) {
    const { id, venueId } = gift;
    const voucher = await lockOrCreateVoucher(transaction, { ownerId, venueId });
    await postTransfers(
      transaction,
      { userId: ownerId, venueId, refType: 'gift', refId: id, createdAt: now },
      VOUCHER_PARTS.map(({ column, voucherKind, escrowKind }) => ({
        type: 'gift_in',
        source: { kind: escrowKind, id },
        destination: { kind: voucherKind, id: voucher.id },
        amount: gift[column],
      })),
    );
  },
};
