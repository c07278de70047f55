import type { Transaction } from '../../database/runTransaction';
import { enqueueJob } from '../../jobs/job';
import type { UserRow } from '../accounts/tables';
import { updateUser } from '../accounts/users';
import { claimWaitingGiftsJob } from '../gifts/claimGiftsAtSignUp';

/**
 * Records that a locked user has proven `user.email`. Every proof of an address ends here: a
 * verification code, an email change, a password reset, and Google or Apple.
 */
export async function markEmailVerified(
  transaction: Transaction,
  user: UserRow,
  now: Date,
): Promise<UserRow> {
  if (user.emailVerifiedAt === null) {
    await enqueueJob(transaction, claimWaitingGiftsJob, { userId: user.id });
  }
  return updateUser(transaction, user.id, { emailVerifiedAt: now });
}
