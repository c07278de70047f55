import type { SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { lockWallets } from '../wallets/lockWallets';
import { getGiftRecord, type GiftRecord } from './giftQueries';

/**
 * Locks the wallets of the gift's sender and of `userId`, and returns the gift as it is under those
 * locks. Throws `not_found` unless the gift matches `accessCondition`.
 */
export async function lockGift(
  transaction: Transaction,
  giftId: string,
  { userId, accessCondition }: { userId: string; accessCondition?: SQL },
): Promise<GiftRecord> {
  const { fromUserId } = await getGiftRecord(transaction, giftId, accessCondition);
  await lockWallets(transaction, [fromUserId, userId]);
  return getGiftRecord(transaction, giftId, accessCondition);
}
