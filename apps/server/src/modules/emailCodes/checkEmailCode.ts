import { ApiError, DAY_MS } from '@cocuyo/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { NIL as NIL_UUID } from 'uuid';
import type { Executor } from '../../database/connectDatabase';
import type { Dependencies } from '../../dependencies';
import { verifyPassword } from '../accounts/passwords';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { type EmailCodePurpose, type EmailCodeRow, emailCodes } from './tables';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Spans all the codes of an account, so that requesting a new one does not renew the attempts. */
function getGuessRateLimit(purpose: EmailCodePurpose): RateLimit {
  return { name: `guess_code:${purpose}`, maxAttempts: 15, windowMs: DAY_MS };
}

/** An address that has no account has no `id`. It costs the same work and gets the same errors. */
interface CodeAccount {
  id?: string;
  email: string;
}

/**
 * Counts one attempt, and returns the code's row if `code` is right. Call it outside a transaction,
 * so that a wrong attempt is not rolled back, and pass the result to `consumeEmailCode`.
 */
export async function checkEmailCode(
  dependencies: Dependencies,
  account: CodeAccount,
  purpose: EmailCodePurpose,
  code: string,
  attemptSubject = account.email,
): Promise<EmailCodeRow> {
  await consumeRateLimit(dependencies, getGuessRateLimit(purpose), attemptSubject);

  // The attempt is counted before the comparison, so concurrent requests share the limit.
  const [emailCode] = await dependencies.database
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        eq(emailCodes.userId, account.id ?? NIL_UUID),
        eq(emailCodes.purpose, purpose),
        lt(emailCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(emailCodes.expiresAt, dependencies.clock.getNow()),
      ),
    )
    .returning();
  const isCodeValid = await verifyPassword(emailCode?.codeHash, code);
  if (!emailCode || !isCodeValid) {
    throw new ApiError('invalid_email_code');
  }
  return emailCode;
}

/** Deletes a checked code. It throws if the code was used, replaced or revoked since the check. */
export async function consumeEmailCode(executor: Executor, emailCode: EmailCodeRow): Promise<void> {
  const { rowCount } = await executor.delete(emailCodes).where(eq(emailCodes.id, emailCode.id));
  if (rowCount === 0) {
    throw new ApiError('invalid_email_code');
  }
}
