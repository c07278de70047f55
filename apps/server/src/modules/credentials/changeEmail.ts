import { ApiError, type EmailChangeRequest, type User } from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { enqueueSecurityNotice } from '../accounts/enqueueSecurityNotice';
import { type Actor, lockActor } from '../accounts/sessions';
import { findUserByEmail, getUserRow, toUser, updateUser } from '../accounts/users';
import { checkEmailCode, consumeEmailCode } from '../emailCodes/checkEmailCode';
import { deleteEmailCodes, requestEmailCode } from '../emailCodes/issueEmailCode';
import { markEmailVerified } from './markEmailVerified';
import { reauthenticateUser } from './reauthenticateUser';

/** Mails a code to `newEmail`. Only a person who has that code learns if the address is taken. */
export async function requestEmailChange(
  dependencies: Dependencies,
  userId: string,
  { newEmail, ...reauthentication }: EmailChangeRequest,
): Promise<void> {
  await reauthenticateUser(dependencies, userId, reauthentication);
  await requestEmailCode(dependencies, { userId, purpose: 'change_email', email: newEmail });
}

export async function confirmEmailChange(
  dependencies: Dependencies,
  actor: Actor,
  code: string,
): Promise<User> {
  const { database, clock } = dependencies;
  const now = clock.getNow();
  const account = await getUserRow(database, actor.id);
  const emailCode = await checkEmailCode(dependencies, account, 'change_email', code);

  return runTransaction(database, async (transaction) => {
    const user = await lockActor(transaction, actor);
    await consumeEmailCode(transaction, emailCode);
    if (await findUserByEmail(transaction, emailCode.email)) {
      throw new ApiError('email_taken');
    }
    // The remaining codes were sent to the previous address.
    await deleteEmailCodes(transaction, user);
    await enqueueSecurityNotice(transaction, user, 'email_changed', now);
    const changedUser = await updateUser(transaction, user.id, { email: emailCode.email });
    return toUser(await markEmailVerified(transaction, changedUser, now));
  });
}
