import type { GiftItemType } from '@cocuyo/core';
import type { Transaction } from '../../database/runTransaction';
import type { GiftRow } from './tables';
import { ticketGiftHandler } from './ticketGiftHandler';
import { voucherGiftHandler } from './voucherGiftHandler';

/** What differs between the kinds of gift. Both methods run with the users' wallets locked. */
export interface GiftItemHandler {
  /** Makes the item unusable for its sender, or throws an `ApiError` if it cannot be given. */
  holdItem(
    transaction: Transaction,
    gift: Pick<GiftRow, 'id' | 'itemId' | 'fromUserId' | 'createdAt'>,
  ): Promise<Pick<GiftRow, 'venueId' | 'purchasedCop' | 'rewardCop'>>;
  /** Gives the held item to `ownerId`, who is the recipient or the sender. */
  releaseItem(transaction: Transaction, gift: GiftRow, ownerId: string, now: Date): Promise<void>;
}

export const GIFT_ITEM_HANDLERS: Record<GiftItemType, GiftItemHandler> = {
  ticket: ticketGiftHandler,
  voucher: voucherGiftHandler,
};
