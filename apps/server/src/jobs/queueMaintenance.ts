import { sql } from 'drizzle-orm';
import { EVERY_DAY, EVERY_MINUTE, type RecurringJob } from './job';

const LOCK_TIMEOUT = sql`interval '2 minutes'`;
const MAX_RETRY_DELAY = sql`interval '5 minutes'`;
const FAILED_JOB_RETENTION = sql`interval '30 days'`;

/**
 * Releases the jobs of a process that died, which graphile-worker keeps locked for four hours.
 * A job that is still running after `LOCK_TIMEOUT` therefore starts a second time, as do the other
 * jobs that its worker pool is running: locks belong to the pool.
 */
export const unlockAbandonedJobsJob: RecurringJob = {
  name: 'unlockAbandonedJobs',
  schedule: EVERY_MINUTE,
  async run({ database }) {
    await database.execute(sql`
      select from graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - ${LOCK_TIMEOUT}
      ))`);
  },
};

/** graphile-worker's backoff grows to six hours, which would delay a refund long after an outage. */
export const limitRetryDelaysJob: RecurringJob = {
  name: 'limitRetryDelays',
  schedule: EVERY_MINUTE,
  async run({ database }) {
    await database.execute(sql`
      select from graphile_worker.reschedule_jobs(
        array(
          select id from graphile_worker.jobs
          where attempts > 0 and run_at > now() + ${MAX_RETRY_DELAY}
        ),
        run_at => now() + ${MAX_RETRY_DELAY}
      )`);
  },
};

export const deleteFailedJobsJob: RecurringJob = {
  name: 'deleteFailedJobs',
  schedule: EVERY_DAY,
  async run({ database }) {
    await database.execute(sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where attempts >= max_attempts and run_at < now() - ${FAILED_JOB_RETENTION}
      ))`);
  },
};
