import type { PasswordChangeRequest, User } from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { enqueueSecurityNotice } from '../accounts/enqueueSecurityNotice';
import { hashPassword } from '../accounts/passwords';
import { type Actor, deleteOtherSessions, lockActor } from '../accounts/sessions';
import { toUser, updateUser } from '../accounts/users';
import { deleteEmailCodes } from '../emailCodes/issueEmailCode';
import { replaceVoucherSecrets } from '../vouchers/replaceVoucherSecrets';
import { reauthenticateUser } from './reauthenticateUser';

/** Sets the password, and revokes the other sessions with their codes and voucher secrets. */
export async function changePassword(
  dependencies: Dependencies,
  actor: Actor,
  { newPassword, ...reauthentication }: PasswordChangeRequest,
): Promise<User> {
  const { database, clock } = dependencies;
  await reauthenticateUser(dependencies, actor.id, reauthentication);
  const passwordHash = await hashPassword(newPassword);

  return runTransaction(database, async (transaction) => {
    const user = await lockActor(transaction, actor);
    await deleteOtherSessions(transaction, actor);
    await deleteEmailCodes(transaction, user);
    await replaceVoucherSecrets(transaction, user);
    await enqueueSecurityNotice(transaction, user, 'password_changed', clock.getNow());
    return toUser(await updateUser(transaction, user.id, { passwordHash }));
  });
}
