import { ApiError, type GiftStatus } from '@cocuyo/core';
import { eq, type SQL } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { UserRow } from '../accounts/tables';
import { getUserRow } from '../accounts/users';
import { notifyUser } from '../notifications/notifyUser';
import { getGiftRecord, type GiftRecord, isAddressedTo, toGiftItem } from './giftQueries';
import { assertGiftClaimable, claimGift, revertGift, setGiftRecipient } from './giftTransitions';
import { lockGift } from './lockGift';
import { gifts } from './tables';

/** One of the ways in which a user ends a pending gift. */
export interface GiftResolution {
  status: GiftStatus;
  getAccessCondition(user: UserRow): SQL | undefined;
  endGift(transaction: Transaction, gift: GiftRecord, userId: string, now: Date): Promise<void>;
}

export const GIFT_ACCEPTANCE: GiftResolution = {
  status: 'claimed',
  getAccessCondition: isAddressedTo,
  async endGift(transaction, gift, recipientId, now) {
    assertGiftClaimable(gift, now);
    await claimGift(transaction, gift, recipientId, now);
  },
};

export const GIFT_DECLINE: GiftResolution = {
  status: 'declined',
  getAccessCondition: isAddressedTo,
  async endGift(transaction, gift, recipientId, now) {
    await revertGift(transaction, gift, 'declined', now);
    await setGiftRecipient(transaction, gift.id, recipientId);
    // No `actorId`: declining must not reveal the recipient's name to the sender.
    await notifyUser(transaction, {
      userId: gift.fromUserId,
      content: { type: 'gift_declined', item: toGiftItem(gift) },
      createdAt: now,
    });
  },
};

export const GIFT_CANCELLATION: GiftResolution = {
  status: 'cancelled',
  getAccessCondition: (sender) => eq(gifts.fromUserId, sender.id),
  endGift: (transaction, gift, _senderId, now) => revertGift(transaction, gift, 'cancelled', now),
};

/** A repeated request returns the gift unchanged, so it needs no idempotency key. */
export function resolveGift(
  { database, clock }: Dependencies,
  { userId, giftId }: { userId: string; giftId: string },
  resolution: GiftResolution,
): Promise<GiftRecord> {
  return runTransaction(database, async (transaction) => {
    const accessCondition = resolution.getAccessCondition(await getUserRow(transaction, userId));
    const gift = await lockGift(transaction, giftId, { userId, accessCondition });
    if (gift.status === resolution.status) {
      return gift;
    }
    if (gift.status !== 'sent') {
      throw new ApiError('gift_not_pending');
    }
    await resolution.endGift(transaction, gift, userId, clock.getNow());
    return getGiftRecord(transaction, giftId);
  });
}
