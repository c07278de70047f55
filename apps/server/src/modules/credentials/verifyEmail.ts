import type { User } from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { getUserRow, lockUser, toUser } from '../accounts/users';
import { checkEmailCode, consumeEmailCode } from '../emailCodes/checkEmailCode';
import { claimWaitingGifts } from '../gifts/claimGiftsAtSignUp';
import { markEmailVerified } from './markEmailVerified';

export async function verifyEmail(
  dependencies: Dependencies,
  userId: string,
  code: string,
): Promise<User> {
  const { database, clock } = dependencies;
  const user = await getUserRow(database, userId);
  if (user.emailVerifiedAt !== null) {
    return toUser(user);
  }
  const emailCode = await checkEmailCode(dependencies, user, 'verify_email', code);

  const verifiedUser = await runTransaction(database, async (transaction) => {
    const lockedUser = await lockUser(transaction, userId);
    await consumeEmailCode(transaction, emailCode);
    return markEmailVerified(transaction, lockedUser, clock.getNow());
  });
  // Ahead of the job that does the same, so that the app's next request lists the gifts.
  await claimWaitingGifts(dependencies, { userId });
  return toUser(verifiedUser);
}
