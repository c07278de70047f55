import type { Session, SignUpRequest } from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { issueEmailCode } from '../emailCodes/issueEmailCode';
import { hashPassword } from './passwords';
import { createSession } from './sessions';
import { insertUser } from './users';

export async function signUp(
  { database, clock }: Dependencies,
  { password, acceptedTerms, ...profile }: SignUpRequest,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const now = clock.getNow();

  return runTransaction(database, async (transaction) => {
    const user = await insertUser(transaction, {
      ...profile,
      passwordHash,
      acceptedTermsAt: now,
      createdAt: now,
    });
    await issueEmailCode(
      transaction,
      { userId: user.id, purpose: 'verify_email', email: user.email },
      now,
    );
    return createSession(transaction, user, now);
  });
}
