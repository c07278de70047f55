import { ApiError } from '@cocuyo/core';
import { and, eq, lte } from 'drizzle-orm';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/job';
import { getUserRow } from '../accounts/users';
import { notifyUser } from '../notifications/notifyUser';
import { isAddressedTo, toGiftItem } from './giftQueries';
import { claimGift, isGiftClaimable } from './giftTransitions';
import { lockGift } from './lockGift';
import { findGiftByClaimCode } from './redeemClaimCode';
import { gifts } from './tables';

/** Call it before the account is created, so that a mistyped code can still be corrected. */
export async function getSignUpGiftId(
  dependencies: Dependencies,
  claimCode: string,
  phone: string,
): Promise<string> {
  const details = { field: 'giftClaimCode' };
  const attempt = { claimCode, phone, rateLimitSubject: phone };
  const gift = await findGiftByClaimCode(dependencies, attempt);
  if (!gift) {
    throw new ApiError('invalid_claim_code', { details });
  }
  if (!isGiftClaimable(gift, dependencies.clock.getNow())) {
    throw new ApiError('gift_not_pending', { details });
  }
  return gift.id;
}

/** Gives a new user a gift without asking them to accept it, unless it has ended meanwhile. */
export function claimGiftForNewUser(
  { database, clock }: Dependencies,
  giftId: string,
  userId: string,
): Promise<void> {
  const now = clock.getNow();

  return runTransaction(database, async (transaction) => {
    const gift = await lockGift(transaction, giftId, { userId });
    if (!isGiftClaimable(gift, now)) {
      return;
    }
    await claimGift(transaction, gift, userId, now);
    await notifyUser(transaction, {
      userId,
      actorId: gift.fromUserId,
      content: { type: 'gift_claimed', item: toGiftItem(gift) },
      createdAt: now,
    });
  });
}

/** Claims the gifts that were sent to an address before `userId` first verified it. */
export async function claimWaitingGifts(
  dependencies: Dependencies,
  { userId }: { userId: string },
): Promise<void> {
  const user = await getUserRow(dependencies.database, userId);
  if (user.emailVerifiedAt === null) {
    return;
  }
  const waitingGifts = await dependencies.database
    .select({ id: gifts.id })
    .from(gifts)
    .where(
      and(
        eq(gifts.status, 'sent'),
        isAddressedTo(user),
        lte(gifts.createdAt, user.emailVerifiedAt),
      ),
    );
  for (const gift of waitingGifts) {
    await claimGiftForNewUser(dependencies, gift.id, userId);
  }
}

/** A job, because the verifying transaction cannot lock the senders' wallets in id order. */
export const claimWaitingGiftsJob: Job<{ userId: string }> = {
  name: 'claimWaitingGifts',
  run: claimWaitingGifts,
};
