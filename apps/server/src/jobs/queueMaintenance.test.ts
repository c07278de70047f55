import { beforeEach, expect, it } from 'vitest';
import { createTestUser } from '../../test/fixtures/users';
import { setUpTestServer } from '../../test/setUpTestServer';
import { runTransaction } from '../database/runTransaction';
import { enqueueMail } from '../modules/mail/enqueueMail';
import { unlockAbandonedJobsJob } from './queueMaintenance';

const testContext = setUpTestServer();
let guest;

function executeQuery(query) {
  return testContext.database.$client.query(query);
}

function updateMailJob(assignments) {
  return executeQuery(`update graphile_worker._private_jobs set ${assignments}`);
}

async function countJobs(condition = 'true') {
  return (await executeQuery(`select from graphile_worker.jobs where ${condition}`)).rowCount;
}

beforeEach(async () => {
  await executeQuery('delete from graphile_worker._private_jobs');
  guest = await createTestUser(testContext);
  const mail = { userId: guest.id, to: guest.email, subject: 'Hola', text: 'Hola' };
  await runTransaction(testContext.database, (transaction) =>
    enqueueMail(transaction, mail, testContext.clock.getNow()),
  );
});

it('runs a job that another process locked 3 minutes ago', async () => {
  await updateMailJob("locked_by = 'other', locked_at = now() - interval '3 minutes'");

  await testContext.runJobs();

  expect(testContext.mailer.getMailsTo(guest.email)).toHaveLength(1);
});

it('leaves a job to the process that locked it 30 seconds ago', async () => {
  await updateMailJob("locked_by = 'other', locked_at = now() - interval '30 seconds'");

  await unlockAbandonedJobsJob.run(testContext.dependencies);

  expect(await countJobs("locked_by = 'other'")).toBe(1);
});

it('shortens a retry delay of 6 hours to 5 minutes', async () => {
  await updateMailJob("attempts = 10, run_at = now() + interval '6 hours'");

  await testContext.runJobs();

  expect(await countJobs("run_at <= now() + interval '5 minutes'")).toBe(1);
});

it('retries a job that has failed 500 times', async () => {
  await updateMailJob('attempts = 500');

  await testContext.runJobs();

  expect(testContext.mailer.getMailsTo(guest.email)).toHaveLength(1);
});

it('deletes a job 31 days after its last attempt', async () => {
  await updateMailJob("attempts = max_attempts, run_at = now() - interval '31 days'");

  await testContext.runJobs();

  expect(await countJobs()).toBe(0);
});
