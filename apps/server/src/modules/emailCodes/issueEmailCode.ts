import { randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES, HOUR_MS, MINUTE_MS } from '@cocuyo/core';
import { and, eq, gt, lte } from 'drizzle-orm';
import { generateId } from '../../database/columns';
import { runTransaction, type Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { enqueueJob, EVERY_HOUR, type Job, type RecurringJob } from '../../jobs/job';
import { hashPassword } from '../accounts/passwords';
import type { UserRow } from '../accounts/tables';
import { getUserRow } from '../accounts/users';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { formatCodeMail } from './formatCodeMail';
import { type EmailCodePurpose, type EmailCodeRow, emailCodes } from './tables';

type EmailCodeRequest = Pick<EmailCodeRow, 'userId' | 'purpose' | 'email'>;

/** Its subject is the address. Purposes are counted apart, so one reveals nothing of another. */
export function getCodeRequestRateLimit(purpose: EmailCodePurpose): RateLimit {
  return { name: `request_code:${purpose}`, maxAttempts: 5, windowMs: HOUR_MS };
}

function generateEmailCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
}

// The job generates the code and bypasses the mail outbox, so that no table holds it in clear text.
export const sendEmailCodeJob: Job<{ emailCodeId: string }> = {
  name: 'sendEmailCode',
  workerPool: 'mail',
  async run({ database, mailer, clock }, { emailCodeId }) {
    const code = generateEmailCode();
    // A password hash, because a fast hash of six digits is reversed by enumeration.
    const codeHash = await hashPassword(code);
    const [emailCode] = await database
      .update(emailCodes)
      .set({ codeHash })
      .where(and(eq(emailCodes.id, emailCodeId), gt(emailCodes.expiresAt, clock.getNow())))
      .returning();
    if (emailCode) {
      const { language } = await getUserRow(database, emailCode.userId);
      const content = formatCodeMail(language, emailCode.purpose, code);
      await mailer.sendMail({ to: emailCode.email, ...content });
    }
  },
};

/** Replaces the user's code for this purpose, and mails the new one once `transaction` commits. */
export async function issueEmailCode(
  transaction: Transaction,
  request: EmailCodeRequest,
  now: Date,
): Promise<void> {
  const emailCode: EmailCodeRow = {
    ...request,
    id: generateId(),
    codeHash: null,
    attemptCount: 0,
    expiresAt: new Date(now.getTime() + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await transaction
    .insert(emailCodes)
    .values(emailCode)
    .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: emailCode });
  // Every sign-up sends a verification code, and a burst of those must not delay a sign-in.
  const priority = request.purpose === 'verify_email' ? 0 : -1;
  await enqueueJob(transaction, { ...sendEmailCodeJob, priority }, { emailCodeId: emailCode.id });
}

/** Issues a code, within the rate limit of its address. */
export async function requestEmailCode(
  dependencies: Dependencies,
  request: EmailCodeRequest,
): Promise<void> {
  await consumeRateLimit(dependencies, getCodeRequestRateLimit(request.purpose), request.email);
  await runTransaction(dependencies.database, (transaction) =>
    issueEmailCode(transaction, request, dependencies.clock.getNow()),
  );
}

export async function deleteEmailCodes(transaction: Transaction, user: UserRow): Promise<void> {
  await transaction.delete(emailCodes).where(eq(emailCodes.userId, user.id));
}

export const deleteExpiredEmailCodesJob: RecurringJob = {
  name: 'deleteExpiredEmailCodes',
  schedule: EVERY_HOUR,
  async run({ database, clock }) {
    await database.delete(emailCodes).where(lte(emailCodes.expiresAt, clock.getNow()));
  },
};
