import { ApiError, type LoginRequest, MINUTE_MS, type Session } from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { consumeRateLimit, type RateLimit, resetRateLimit } from '../rateLimits/consumeRateLimit';
import { serializeAttempts } from '../rateLimits/serializeAttempts';
import { getAttemptSubject, getKnownDeviceHash } from './knownDevice';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';
import { findUserByEmail, lockUser, updateUser } from './users';

/** Its subject is from `getAttemptSubject`, whether or not the address has an account. */
export const LOGIN_RATE_LIMIT: RateLimit = {
  name: 'login',
  maxAttempts: 10,
  windowMs: 15 * MINUTE_MS,
};

async function attemptLogin(
  dependencies: Dependencies,
  { email, password, deviceId }: LoginRequest,
): Promise<Session> {
  const { database, clock } = dependencies;
  const user = await findUserByEmail(database, email);
  const attemptSubject = getAttemptSubject(user, { email, deviceId });
  await consumeRateLimit(dependencies, LOGIN_RATE_LIMIT, attemptSubject);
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
    await resetRateLimit(transaction, LOGIN_RATE_LIMIT, attemptSubject);
    const knownDeviceHash = getKnownDeviceHash(deviceId, lockedUser);
    await updateUser(transaction, user.id, { knownDeviceHash });
    return createSession(transaction, lockedUser, clock.getNow());
  });
}

export function logIn(dependencies: Dependencies, request: LoginRequest): Promise<Session> {
  const subject = `${request.email} ${request.deviceId ?? ''}`;
  return serializeAttempts(subject, () => attemptLogin(dependencies, request));
}
