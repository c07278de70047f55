import { ApiError, getGiftExpiryTime, type GiftStatus } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import { notifyUser } from '../notifications/notifyUser';
import { GIFT_ITEM_HANDLERS } from './giftItemHandlers';
import { type GiftRecord, toGiftItem } from './giftQueries';
import { type GiftRow, gifts } from './tables';

// Every transition takes a pending gift that was read under its sender's wallet lock.

/** The status alone does not decide this, because the jobs that end a gift run with a delay. */
export function isGiftClaimable(gift: GiftRecord, now: Date): boolean {
  return (
    gift.status === 'sent' && gift.event?.status !== 'cancelled' && now < getGiftExpiryTime(gift)
  );
}

export function assertGiftClaimable(gift: GiftRecord, now: Date): void {
  if (!isGiftClaimable(gift, now)) {
    throw new ApiError('gift_not_pending');
  }
}

/** Gives the item to `recipientId`, whose wallet is locked too, and notifies the sender. */
export async function claimGift(
  transaction: Transaction,
  gift: GiftRecord,
  recipientId: string,
  now: Date,
): Promise<void> {
  await GIFT_ITEM_HANDLERS[gift.itemType].releaseItem(transaction, gift, recipientId, now);
  await transaction
    .update(gifts)
    .set({ status: 'claimed', toUserId: recipientId })
    .where(eq(gifts.id, gift.id));
  await notifyUser(transaction, {
    userId: gift.fromUserId,
    actorId: recipientId,
    content: { type: 'gift_accepted', item: toGiftItem(gift) },
    createdAt: now,
  });
}

/** Gives the item back to the sender. */
export async function revertGift(
  transaction: Transaction,
  gift: GiftRow,
  status: Exclude<GiftStatus, 'sent' | 'claimed'>,
  now: Date,
): Promise<void> {
  await GIFT_ITEM_HANDLERS[gift.itemType].releaseItem(transaction, gift, gift.fromUserId, now);
  await transaction.update(gifts).set({ status }).where(eq(gifts.id, gift.id));
}

export async function setGiftRecipient(
  transaction: Transaction,
  giftId: string,
  toUserId: string,
): Promise<void> {
  await transaction.update(gifts).set({ toUserId }).where(eq(gifts.id, giftId));
}

/** Cancels the gift of a locked ticket whose status is `gifted_pending`. */
export async function cancelTicketGift(
  transaction: Transaction,
  ticketId: string,
  now: Date,
): Promise<void> {
  const gift = requireRow(
    await transaction
      .select()
      .from(gifts)
      .where(
        and(eq(gifts.itemType, 'ticket'), eq(gifts.itemId, ticketId), eq(gifts.status, 'sent')),
      ),
  );
  await revertGift(transaction, gift, 'cancelled', now);
}
