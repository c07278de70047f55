import { ApiError, HOUR_MS } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { getUserRow } from '../accounts/users';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { findGiftRecords, type GiftRecord } from './giftQueries';
import { assertGiftClaimable, setGiftRecipient } from './giftTransitions';
import { lockGift } from './lockGift';
import { gifts } from './tables';

const CLAIM_CODE_RATE_LIMIT: RateLimit = { name: 'claim_code', maxAttempts: 20, windowMs: HOUR_MS };

interface ClaimCodeAttempt {
  claimCode: string;
  phone: string | null;
  /** The user's id, or the phone number at sign-up. */
  rateLimitSubject: string;
}

/** Phone numbers are unverified, so a phone gift needs both its number and its code. */
export async function findGiftByClaimCode(
  dependencies: Dependencies,
  { claimCode, phone, rateLimitSubject }: ClaimCodeAttempt,
): Promise<GiftRecord | undefined> {
  await consumeRateLimit(dependencies, CLAIM_CODE_RATE_LIMIT, rateLimitSubject);
  if (phone === null) {
    return undefined;
  }
  const condition = and(eq(gifts.claimCode, claimCode), eq(gifts.toContact, phone));
  const [gift] = await findGiftRecords(dependencies.database, { condition, limit: 1 });
  return gift;
}

/** Makes `userId` the recipient of a phone gift, which they can then accept or decline. */
export async function redeemClaimCode(
  dependencies: Dependencies,
  userId: string,
  claimCode: string,
): Promise<GiftRecord> {
  const { database, clock } = dependencies;
  const { phone } = await getUserRow(database, userId);
  const attempt = { claimCode, phone, rateLimitSubject: userId };
  const matchingGift = await findGiftByClaimCode(dependencies, attempt);
  if (!matchingGift || matchingGift.fromUserId === userId) {
    throw new ApiError('invalid_claim_code', { details: { field: 'claimCode' } });
  }

  return runTransaction(database, async (transaction) => {
    const gift = await lockGift(transaction, matchingGift.id, { userId });
    if (gift.toUserId !== userId) {
      assertGiftClaimable(gift, clock.getNow());
      await setGiftRecipient(transaction, gift.id, userId);
    }
    return gift;
  });
}
