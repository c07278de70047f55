import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import type { UserRow } from '../accounts/tables';
import { isAddressedTo } from './giftQueries';
import { revertGift } from './giftTransitions';
import { gifts } from './tables';

/**
 * Cancels the user's pending gifts and removes the contacts of all that they sent or received. A
 * pending gift to them is left to `expireGiftsJob`, which can take its sender's wallet lock.
 */
export async function eraseGifts(
  transaction: Transaction,
  user: UserRow,
  now: Date,
): Promise<void> {
  const isSentByUser = eq(gifts.fromUserId, user.id);
  const pendingGifts = await transaction
    .select()
    .from(gifts)
    .where(and(isSentByUser, eq(gifts.status, 'sent')));
  for (const gift of pendingGifts) {
    await revertGift(transaction, gift, 'cancelled', now);
  }

  // An unverified contact may be someone else's, so a gift that is pending for it is kept.
  const hasEndedForContact = and(
    ne(gifts.status, 'sent'),
    or(eq(gifts.toContact, user.email), user.phone ? eq(gifts.toContact, user.phone) : undefined),
  );
  await transaction
    .update(gifts)
    .set({ toContact: null, expiresAt: sql`least(${gifts.expiresAt}, ${now})` })
    .where(or(isSentByUser, isAddressedTo(user), hasEndedForContact));
}
