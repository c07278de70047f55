import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import { type Logger, removeQueryParameters } from '../adapters/logger';
import { createPool } from '../database/connectDatabase';
import type { Dependencies } from '../dependencies';
import { createJobLogger } from './createJobLogger';
import { type Job, WORKER_POOLS } from './job';
import { QUEUED_JOBS, RECURRING_JOBS } from './jobRegistry';

const JOBS_PER_WORKER_POOL = 4;
// Each worker pool keeps one connection for LISTEN. The others fetch and complete jobs.
const QUEUE_CONNECTION_COUNT = WORKER_POOLS.length + 2;
const RESTART_DELAY_MS = 2_000;

const ALL_JOBS: Job<unknown>[] = [...QUEUED_JOBS, ...RECURRING_JOBS];

// A recurring job is not retried, because its next run does the same work.
const CRON_ITEMS = parseCronItems(
  RECURRING_JOBS.map((job) => ({
    task: job.name,
    match: job.schedule,
    options: { maxAttempts: 1 },
  })),
);

function createTask(dependencies: Dependencies, job: Job<unknown>): Task {
  return (payload) =>
    job.run(dependencies, payload).catch((error: Error) => {
      // graphile-worker logs the error and stores its message with the job.
      throw removeQueryParameters(error);
    });
}

export function createRunnerOptions(dependencies: Dependencies, jobs = ALL_JOBS): RunnerOptions {
  return {
    pgPool: dependencies.database.$client,
    logger: createJobLogger(dependencies.logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(dependencies, job)])),
    noHandleSignals: true,
  };
}

/** Resolves when the runner has failed, or has stopped because `signal` was aborted. */
async function runWorkerPool(options: RunnerOptions, signal: AbortSignal): Promise<void> {
  const runner = await run(options);
  function stopRunner(): void {
    // `stop` rejects if the runner is already stopping.
    runner.stop().catch(() => undefined);
  }
  if (signal.aborted) {
    stopRunner();
  }
  signal.addEventListener('abort', stopRunner);
  try {
    // After `pool:fatalError`, graphile-worker 0.17 can leave `runner.promise` pending forever.
    await Promise.race([runner.promise, once(runner.events, 'pool:fatalError')]);
  } finally {
    signal.removeEventListener('abort', stopRunner);
    stopRunner();
  }
}

/** A runner stops when it cannot record a job's result, as in a database outage. */
async function superviseWorkerPool(
  options: RunnerOptions,
  signal: AbortSignal,
  logger: Logger,
): Promise<void> {
  while (!signal.aborted) {
    await runWorkerPool(options, signal).catch((error: Error) =>
      logger.error({ err: error }, 'Worker pool failed'),
    );
    if (!signal.aborted) {
      await setTimeout(RESTART_DELAY_MS);
    }
  }
}

/** Runs jobs until `signal` is aborted, and resolves when those in progress have finished. */
export async function runJobs(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  const { database, logger } = dependencies;
  const pgPool = createPool({ ...database.$client.options, max: QUEUE_CONNECTION_COUNT }, logger);

  const supervisors = WORKER_POOLS.map((poolName) => {
    const jobs = ALL_JOBS.filter(({ workerPool = 'default' }) => workerPool === poolName);
    const options: RunnerOptions = {
      ...createRunnerOptions(dependencies, jobs),
      pgPool,
      concurrency: JOBS_PER_WORKER_POOL,
      parsedCronItems: poolName === 'default' ? CRON_ITEMS : [],
      // Without batching, a failure to record a job's result is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
    return superviseWorkerPool(options, signal, logger);
  });
  await Promise.all(supervisors);
  await pgPool.end();
}
