import type { PasswordResetRequest, ResetCodeRequest, Session } from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { enqueueJob, type Job } from '../../jobs/job';
import { getAttemptSubject, getKnownDeviceHash } from '../accounts/knownDevice';
import { LOGIN_RATE_LIMIT } from '../accounts/logIn';
import { hashPassword } from '../accounts/passwords';
import { createSession, deleteUserSessions } from '../accounts/sessions';
import { findUserByEmail, lockUser, updateUser } from '../accounts/users';
import { checkEmailCode, consumeEmailCode } from '../emailCodes/checkEmailCode';
import {
  deleteEmailCodes,
  getCodeRequestRateLimit,
  issueEmailCode,
} from '../emailCodes/issueEmailCode';
import { consumeRateLimit, resetRateLimit } from '../rateLimits/consumeRateLimit';
import { replaceVoucherSecrets } from '../vouchers/replaceVoucherSecrets';
import { claimAccountByEmail } from './claimAccountByEmail';

export const issueResetCodeJob: Job<{ userId: string | null }> = {
  name: 'issueResetCode',
  workerPool: 'mail',
  priority: -1,
  async run({ database, clock }, { userId }) {
    if (userId === null) {
      return;
    }
    await runTransaction(database, async (transaction) => {
      const { email, erasedAt } = await lockUser(transaction, userId);
      if (erasedAt === null) {
        const purpose = 'reset_password';
        await issueEmailCode(transaction, { userId, purpose, email }, clock.getNow());
      }
    });
  },
};

/** Runs the same statements for an unknown address, so that timing reveals no account. */
export async function requestPasswordReset(
  dependencies: Dependencies,
  request: ResetCodeRequest,
): Promise<void> {
  const user = await findUserByEmail(dependencies.database, request.email);
  const attemptSubject = getAttemptSubject(user, request);
  await consumeRateLimit(dependencies, getCodeRequestRateLimit('reset_password'), attemptSubject);
  await enqueueJob(dependencies.database, issueResetCodeJob, { userId: user?.id ?? null });
}

/** Sets the password, and replaces all of the user's sessions with the one that it returns. */
export async function resetPassword(
  dependencies: Dependencies,
  { email, code, newPassword, deviceId }: PasswordResetRequest,
): Promise<Session> {
  const { database, clock } = dependencies;
  const now = clock.getNow();
  const account = await findUserByEmail(database, email);
  const attemptSubject = getAttemptSubject(account, { email, deviceId });
  const emailCode = await checkEmailCode(
    dependencies,
    account ?? { email },
    'reset_password',
    code,
    attemptSubject,
  );
  const passwordHash = await hashPassword(newPassword);

  return runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, emailCode.userId);
    await consumeEmailCode(transaction, emailCode);
    const claimedUser = await claimAccountByEmail(transaction, user, now);
    await deleteUserSessions(transaction, user);
    await deleteEmailCodes(transaction, user);
    await replaceVoucherSecrets(transaction, user);
    await resetRateLimit(transaction, LOGIN_RATE_LIMIT, attemptSubject);
    const knownDeviceHash = getKnownDeviceHash(deviceId, claimedUser);
    const updatedUser = await updateUser(transaction, user.id, { passwordHash, knownDeviceHash });
    return createSession(transaction, updatedUser, now);
  });
}
