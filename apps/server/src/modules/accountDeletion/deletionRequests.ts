import { ApiError, DAY_MS, DELETION_GRACE_DAYS, type User } from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { enqueueSecurityNotice } from '../accounts/enqueueSecurityNotice';
import { type Actor, lockActor } from '../accounts/sessions';
import { toUser, updateUser } from '../accounts/users';

/** Schedules the erasure. A repeated request keeps the date of the first. */
export function requestDeletion({ database, clock }: Dependencies, actor: Actor): Promise<User> {
  const now = clock.getNow();

  return runTransaction(database, async (transaction) => {
    const user = await lockActor(transaction, actor);
    if (user.role === 'admin') {
      throw new ApiError('admin_cannot_be_deleted');
    }
    if (user.erasureDueAt !== null) {
      return toUser(user);
    }
    await enqueueSecurityNotice(transaction, user, 'deletion_requested', now);
    const erasureDueAt = new Date(now.getTime() + DELETION_GRACE_DAYS * DAY_MS);
    return toUser(await updateUser(transaction, user.id, { erasureDueAt }));
  });
}

export function cancelDeletion({ database }: Dependencies, actor: Actor): Promise<User> {
  return runTransaction(database, async (transaction) => {
    const user = await lockActor(transaction, actor);
    return toUser(await updateUser(transaction, user.id, { erasureDueAt: null }));
  });
}
