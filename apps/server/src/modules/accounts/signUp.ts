import { HOUR_MS, type Session, type SignUpRequest } from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { issueEmailCode } from '../emailCodes/issueEmailCode';
import { claimGiftForNewUser, getSignUpGiftId } from '../gifts/claimGiftsAtSignUp';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { getKnownDeviceHash } from './knownDevice';
import { hashPassword } from './passwords';
import { createSession } from './sessions';
import { insertUser } from './users';

/** Its subject is the device. */
const SIGN_UP_RATE_LIMIT: RateLimit = { name: 'sign_up', maxAttempts: 10, windowMs: HOUR_MS };

export async function signUp(
  dependencies: Dependencies,
  { password, acceptedTerms, giftClaimCode, deviceId, ...profile }: SignUpRequest,
): Promise<Session> {
  const { database, clock } = dependencies;
  if (deviceId) {
    await consumeRateLimit(dependencies, SIGN_UP_RATE_LIMIT, deviceId);
  }
  const giftId =
    giftClaimCode && (await getSignUpGiftId(dependencies, giftClaimCode, profile.phone));
  const passwordHash = await hashPassword(password);
  const now = clock.getNow();

  const session = await runTransaction(database, async (transaction) => {
    const user = await insertUser(transaction, {
      ...profile,
      passwordHash,
      knownDeviceHash: getKnownDeviceHash(deviceId),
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
