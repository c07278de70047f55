import { ApiError, type ProfileCompletionRequest, type Session } from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { type Actor, createSession, deleteUserSessions, lockActor } from './sessions';
import { isProfileComplete, updateUser } from './users';

/** Records the ID, phone and consent, and replaces the restricted sessions with a full one. */
export function completeProfile(
  { database, clock }: Dependencies,
  actor: Actor,
  { name, idType, idNumber, phone }: ProfileCompletionRequest,
): Promise<Session> {
  const now = clock.getNow();

  return runTransaction(database, async (transaction) => {
    const user = await lockActor(transaction, actor);
    if (isProfileComplete(user)) {
      throw new ApiError('profile_already_complete');
    }
    await deleteUserSessions(transaction, user);
    const changes = { name, idType, idNumber, phone, acceptedTermsAt: now };
    return createSession(transaction, await updateUser(transaction, user.id, changes), now);
  });
}
