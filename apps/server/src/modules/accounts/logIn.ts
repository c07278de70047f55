import { ApiError, type LoginRequest, MINUTE_MS, type Session } from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { consumeRateLimit, type RateLimit, resetRateLimit } from '../rateLimits/consumeRateLimit';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';
import { findUserByEmail, lockUser } from './users';

/** Its subject is the address, whether or not that has an account. */
export const LOGIN_RATE_LIMIT: RateLimit = {
  name: 'login',
  maxAttempts: 10,
  windowMs: 15 * MINUTE_MS,
};

export async function logIn(
  dependencies: Dependencies,
  { email, password }: LoginRequest,
): Promise<Session> {
  const { database, clock } = dependencies;
  await consumeRateLimit(dependencies, LOGIN_RATE_LIMIT, email);
  const user = await findUserByEmail(database, email);
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid) {
    throw new ApiError('invalid_credentials');
  }

  return runTransaction(database, async (transaction) => {
    // A reset that committed during the verification must not be followed by a new session.
    const lockedUser = await lockUser(transaction, user.id);
    if (lockedUser.passwordHash !== user.passwordHash) {
      throw new ApiError('invalid_credentials');
    }
    await resetRateLimit(transaction, LOGIN_RATE_LIMIT, email);
    return createSession(transaction, lockedUser, clock.getNow());
  });
}
