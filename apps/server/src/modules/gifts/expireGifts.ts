import { and, eq, lte, or } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../database/runTransaction';
import { EVERY_MINUTE, type RecurringJob } from '../../jobs/job';
import { events } from '../events/tables';
import { notifyUser } from '../notifications/notifyUser';
import { findGiftRecords, toGiftItem } from './giftQueries';
import { revertGift } from './giftTransitions';
import { lockGift } from './lockGift';
import { type GiftRow, gifts } from './tables';

const MAX_GIFTS_PER_RUN = 1_000;

async function expireGift(
  transaction: Transaction,
  { id, fromUserId }: GiftRow,
  now: Date,
): Promise<void> {
  const gift = await lockGift(transaction, id, { userId: fromUserId });
  if (gift.status !== 'sent') {
    return;
  }
  await revertGift(transaction, gift, 'expired', now);
  await notifyUser(transaction, {
    userId: fromUserId,
    content: { type: 'gift_expired', item: toGiftItem(gift) },
    createdAt: now,
  });
}

/** Gives back the pending gifts whose lifetime or event has ended. */
export const expireGiftsJob: RecurringJob = {
  name: 'expireGifts',
  schedule: EVERY_MINUTE,
  async run({ database, clock, logger }) {
    const now = clock.getNow();
    const overdueGifts = await findGiftRecords(database, {
      condition: and(
        eq(gifts.status, 'sent'),
        or(lte(gifts.expiresAt, now), lte(events.endsAt, now)),
      ),
      limit: MAX_GIFTS_PER_RUN,
    });

    for (const gift of overdueGifts) {
      await runTransaction(database, (transaction) => expireGift(transaction, gift, now)).catch(
        (error) => logger.error({ err: error, giftId: gift.id }, 'Gift expiry failed'),
      );
    }
  },
};
