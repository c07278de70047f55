import { ApiError, MINUTE_MS, type Reauthentication } from '@cocuyo/core';
import type { Dependencies } from '../../dependencies';
import { verifyPassword } from '../accounts/passwords';
import { getUserRow } from '../accounts/users';
import { checkEmailCode, consumeEmailCode } from '../emailCodes/checkEmailCode';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';

const REAUTHENTICATION_RATE_LIMIT: RateLimit = {
  name: 'reauthenticate',
  maxAttempts: 10,
  windowMs: 15 * MINUTE_MS,
};

/** A session alone cannot change credentials: it needs the password, or without one a code. */
export async function reauthenticateUser(
  dependencies: Dependencies,
  userId: string,
  { currentPassword = '', code = '' }: Reauthentication,
): Promise<void> {
  const user = await getUserRow(dependencies.database, userId);
  if (user.passwordHash === null) {
    const emailCode = await checkEmailCode(dependencies, user, 'reauthenticate', code);
    await consumeEmailCode(dependencies.database, emailCode);
    return;
  }
  await consumeRateLimit(dependencies, REAUTHENTICATION_RATE_LIMIT, userId);
  if (!(await verifyPassword(user.passwordHash, currentPassword))) {
    throw new ApiError('wrong_password');
  }
}
