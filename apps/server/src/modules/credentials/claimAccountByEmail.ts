import type { Transaction } from '../../database/runTransaction';
import { deleteUserSessions } from '../accounts/sessions';
import type { UserRow } from '../accounts/tables';
import { updateUser } from '../accounts/users';
import { deleteEmailCodes } from '../emailCodes/issueEmailCode';
import { unlinkIdentities } from '../identities/unlinkIdentities';
import { replaceVoucherSecrets } from '../vouchers/replaceVoucherSecrets';
import { markEmailVerified } from './markEmailVerified';

/**
 * Gives a locked account to the person who has proven its address without being signed in to it.
 * Anyone may have registered an unverified account, so it loses every way of signing in, and the
 * ID, phone, consent and deletion request that were entered for it.
 */
export async function claimAccountByEmail(
  transaction: Transaction,
  user: UserRow,
  now: Date,
): Promise<UserRow> {
  if (user.emailVerifiedAt !== null) {
    return user;
  }
  await deleteUserSessions(transaction, user);
  await deleteEmailCodes(transaction, user);
  await unlinkIdentities(transaction, user);
  await replaceVoucherSecrets(transaction, user);
  const claimedUser = await updateUser(transaction, user.id, {
    passwordHash: null,
    knownDeviceHash: null,
    phone: null,
    idType: null,
    idNumber: null,
    acceptedTermsAt: null,
    erasureDueAt: null,
  });
  return markEmailVerified(transaction, claimedUser, now);
}
