import { parseCronItems, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import { removeQueryParameters } from '../adapters/logger';
import type { Dependencies } from '../dependencies';
import { createJobLogger } from './createJobLogger';
import type { Job } from './job';
import { QUEUED_JOBS, RECURRING_JOBS } from './jobRegistry';

const JOB_CONCURRENCY = 4;

function createTask(dependencies: Dependencies, job: Job<unknown>): Task {
  return (payload) =>
    job.run(dependencies, payload).catch((error: Error) => {
      // graphile-worker logs the error and stores its message with the job.
      throw removeQueryParameters(error);
    });
}

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const jobs: Job<unknown>[] = [...QUEUED_JOBS, ...RECURRING_JOBS];
  return {
    pgPool: dependencies.database.$client,
    logger: createJobLogger(dependencies.logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(dependencies, job)])),
    noHandleSignals: true,
  };
}

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  // A recurring job is not retried, because its next run does the same work.
  const cronItems = RECURRING_JOBS.map((job) => ({
    task: job.name,
    match: job.schedule,
    options: { maxAttempts: 1 },
  }));
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
