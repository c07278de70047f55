import type { Transaction } from '../../database/runTransaction';
import type { UserRow } from '../accounts/tables';
import { updateUser } from '../accounts/users';

/**
 * Records that a locked user has proven `user.email`. Every proof of an address ends here: a
 * verification code, an email change, a password reset, and Google or Apple.
 */
export async function markEmailVerified(
  transaction: Transaction,
  user: UserRow,
  now: Date,
): Promise<UserRow> {
  return updateUser(transaction, user.id, { emailVerifiedAt: now });
}
