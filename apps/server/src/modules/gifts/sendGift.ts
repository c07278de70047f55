import {
  ApiError,
  DAY_MS,
  GIFT_LIFETIME_DAYS,
  type GiftRequest,
  isEmailContact,
  isOwnContact,
} from '@cocuyo/core';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { getUserRow } from '../accounts/users';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { lockWallet } from '../wallets/walletQueries';
import { deliverGiftJob } from './deliverGift';
import { generateClaimCode } from './generateClaimCode';
import { GIFT_ITEM_HANDLERS } from './giftItemHandlers';
import { getGiftRecord, type GiftRecord } from './giftQueries';
import { gifts } from './tables';

const SEND_GIFT_RATE_LIMIT: RateLimit = { name: 'send_gift', maxAttempts: 50, windowMs: DAY_MS };

async function createGift(
  transaction: Transaction,
  { actor, body }: IdempotentRequest<GiftRequest>,
  giftId: string,
  now: Date,
): Promise<GiftRecord> {
  await lockWallet(transaction, actor.id);
  if (isOwnContact(await getUserRow(transaction, actor.id), body.toContact)) {
    throw new ApiError('gift_to_self', { details: { field: 'toContact' } });
  }

  const gift = { ...body, id: giftId, fromUserId: actor.id, createdAt: now };
  const heldItem = await GIFT_ITEM_HANDLERS[gift.itemType].holdItem(transaction, gift);
  const isEmailGift = isEmailContact(gift.toContact);
  await transaction.insert(gifts).values({
    ...gift,
    ...heldItem,
    claimCode: isEmailGift ? null : generateClaimCode(),
    expiresAt: new Date(now.getTime() + GIFT_LIFETIME_DAYS * DAY_MS),
  });
  if (isEmailGift) {
    await enqueueJob(transaction, deliverGiftJob, { giftId });
  }
  return getGiftRecord(transaction, giftId);
}

/** The recipient is looked up by a job, so neither the response nor its timing reveals an account. */
export async function sendGift(
  dependencies: Dependencies,
  request: IdempotentRequest<GiftRequest>,
): Promise<GiftRecord> {
  const { database, clock } = dependencies;
  await consumeRateLimit(dependencies, SEND_GIFT_RATE_LIMIT, request.actor.id);

  return runIdempotently(database, request, {
    execute: (transaction, giftId) => createGift(transaction, request, giftId, clock.getNow()),
    replay: getGiftRecord,
  });
}
