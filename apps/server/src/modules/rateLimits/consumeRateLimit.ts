import { hash } from 'node:crypto';
import { ApiError, MINUTE_MS } from '@cocuyo/core';
import { eq, lte, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import type { Dependencies } from '../../dependencies';
import { EVERY_HOUR, type RecurringJob } from '../../jobs/job';
import { rateLimitWindows } from './tables';

/** Allows `maxAttempts` in a window of `windowMs` that starts at the first attempt. */
export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMs: number;
}

function hashKey(rateLimit: RateLimit, subject: string): string {
  return hash('sha256', `${rateLimit.name}:${subject}`, 'hex');
}

/**
 * Counts one attempt by `subject` (a user, an address or a device), or throws `rate_limited`.
 * IP addresses are not subjects: a whole venue shares one.
 *
 * Call it before opening a transaction. It commits on its own connection, so a failed attempt
 * still counts, and in one statement, so concurrent attempts cannot exceed the limit.
 */
export async function consumeRateLimit(
  { database, clock }: Dependencies,
  rateLimit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.getNow();
  const hasEnded = lte(rateLimitWindows.endsAt, now);
  const { attemptCount, endsAt } = requireRow(
    await database
      .insert(rateLimitWindows)
      .values({
        keyHash: hashKey(rateLimit, subject),
        attemptCount: 1,
        endsAt: new Date(now.getTime() + rateLimit.windowMs),
      })
      .onConflictDoUpdate({
        target: rateLimitWindows.keyHash,
        set: {
          attemptCount: sql`case when ${hasEnded} then 1 else ${rateLimitWindows.attemptCount} + 1 end`,
          endsAt: sql`case when ${hasEnded} then excluded.ends_at else ${rateLimitWindows.endsAt} end`,
        },
      })
      .returning(),
  );
  if (attemptCount > rateLimit.maxAttempts) {
    const retryAfterMinutes = Math.ceil((endsAt.getTime() - now.getTime()) / MINUTE_MS);
    throw new ApiError('rate_limited', { details: { retryAfterMinutes } });
  }
}

export async function resetRateLimit(
  executor: Executor,
  rateLimit: RateLimit,
  subject: string,
): Promise<void> {
  await executor
    .delete(rateLimitWindows)
    .where(eq(rateLimitWindows.keyHash, hashKey(rateLimit, subject)));
}

export const deleteEndedRateLimitWindowsJob: RecurringJob = {
  name: 'deleteEndedRateLimitWindows',
  schedule: EVERY_HOUR,
  async run({ database, clock }) {
    await database.delete(rateLimitWindows).where(lte(rateLimitWindows.endsAt, clock.getNow()));
  },
};
