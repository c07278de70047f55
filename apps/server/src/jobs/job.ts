import { sql } from 'drizzle-orm';
import type { Executor } from '../database/connectDatabase';
import type { Dependencies } from '../dependencies';

/** Background work. A job that throws is retried with backoff, so `run` must be idempotent. */
export interface Job<Payload> {
  name: string;
  /** Jobs with a smaller number run first; the default is 0. */
  priority?: number;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

export interface RecurringJob extends Job<void> {
  /** A cron expression, in UTC. */
  schedule: string;
}

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';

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
      priority => ${job.priority ?? 0},
      job_key => ${deduplicationKey ? `${job.name}:${deduplicationKey}` : null}
    )`);
}
