import { sql } from 'drizzle-orm';
import type { Executor } from '../database/connectDatabase';
import type { Dependencies } from '../dependencies';

/** Each pool has its own job slots, so a stalled service delays only the jobs that call it. */
export const WORKER_POOLS = ['default', 'mail', 'paymentGateway'] as const;

// About four days, since a retry is at most six minutes after the previous attempt.
const MAX_ATTEMPTS = 1_000;

/** Background work. A job that throws is retried with backoff, so `run` must be idempotent. */
export interface Job<Payload> {
  name: string;
  /** Jobs with a smaller number run first; the default is 0. */
  priority?: number;
  workerPool?: (typeof WORKER_POOLS)[number];
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

export interface RecurringJob extends Job<void> {
  /** A cron expression, in UTC. */
  schedule: string;
}

export const EVERY_MINUTE = '* * * * *';
export const EVERY_FIVE_MINUTES = '*/5 * * * *';
export const EVERY_FIFTEEN_MINUTES = '*/15 * * * *';
export const EVERY_HOUR = '0 * * * *';
/** At 09:00 in Bogotá, when venues are least busy. */
export const EVERY_DAY = '0 14 * * *';

/**
 * Enqueues `job`. Pass the transaction that causes it, so that both commit or neither does.
 * A waiting job with the same name and `deduplicationKey` is replaced.
 */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
  deduplicationKey?: string,
): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      max_attempts => ${MAX_ATTEMPTS},
      priority => ${job.priority ?? 0},
      job_key => ${deduplicationKey ? `${job.name}:${deduplicationKey}` : null}
    )`);
}
