import type { Session, SignUpRequest } from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { issueEmailCode } from '../emailCodes/issueEmailCode';
import { claimGiftForNewUser, getSignUpGiftId } from '../gifts/claimGiftsAtSignUp';
import { hashPassword } from './passwords';
import { createSession } from './sessions';
import { insertUser } from './users';

export async function signUp(
  dependencies: Dependencies,
  { password, acceptedTerms, giftClaimCode, ...profile }: SignUpRequest,
): Promise<Session> {
  const { database, clock } = dependencies;
  const giftId =
    giftClaimCode && (await getSignUpGiftId(dependencies, giftClaimCode, profile.phone));
  const passwordHash = await hashPassword(password);
  const now = clock.getNow();

  const session = await runTransaction(database, async (transaction) => {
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
  if (giftId) {
    await claimGiftForNewUser(dependencies, giftId, session.user.id);
  }
  return session;
}
