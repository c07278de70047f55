import { once } from 'node:events';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createTestUser } from '../../test/fixtures/users';
import { postTopUp } from '../../test/fixtures/wallets';
import { setUpTestServer } from '../../test/setUpTestServer';
import { runJobs } from './jobRunner';

const testContext = setUpTestServer();

// More than the job slots of all worker pools together.
const STALLED_JOB_COUNT = 13;
const FAILED_RESULT_COUNT = 4;
const POLL_OPTIONS = { timeout: 30_000 };

let shutdownController;
let jobsStopped;

beforeEach(() => {
  shutdownController = new AbortController();
  jobsStopped = runJobs(testContext.dependencies, shutdownController.signal);
});

afterEach(async () => {
  vi.restoreAllMocks();
  shutdownController.abort();
  await jobsStopped;
});

function stallMethod(adapter, methodName) {
  vi.spyOn(adapter, methodName).mockReturnValue(once(shutdownController.signal, 'abort'));
}

async function requestCode(guest) {
  await guest.post('/auth/password-reset/code', { email: guest.email });
}

async function approveCancelledTopUp(guest) {
  const { body: topUp } = await postTopUp(guest, 50_000);
  await guest.post(`/topups/${topUp.id}/cancel`);
  await testContext.cardProcessor.completePayment(topUp.id, 'approved');
  return testContext.cardProcessor.getPayment(topUp.id);
}

it('mails a code while refunds wait for a stalled card processor', async () => {
  const guest = await createTestUser(testContext);
  stallMethod(testContext.dependencies.paymentGateway, 'refundPayment');
  for (let jobCount = 0; jobCount < STALLED_JOB_COUNT; jobCount += 1) {
    await approveCancelledTopUp(guest);
  }

  await requestCode(guest);

  await expect.poll(() => testContext.mailer.getMailsTo(guest.email), POLL_OPTIONS).toHaveLength(1);
});

it('refunds a charge while mail waits for a stalled SMTP server', async () => {
  stallMethod(testContext.mailer, 'sendMail');
  for (let jobCount = 0; jobCount < STALLED_JOB_COUNT; jobCount += 1) {
    await requestCode(await createTestUser(testContext));
  }

  const charge = await approveCancelledTopUp(await createTestUser(testContext));

  await expect.poll(() => charge.status, POLL_OPTIONS).toBe('refunded');
});

it("keeps running jobs after it could not record a job's result", async () => {
  const { database, logLines, mailer } = testContext;
  const guest = await createTestUser(testContext);
  await database.$client.query(`
    create function refuse_statement() returns trigger language plpgsql as 'begin raise ''refused''; end';
    create trigger refuse_delete before delete on graphile_worker._private_jobs
      execute function refuse_statement()`);
  for (let failureCount = 0; failureCount < FAILED_RESULT_COUNT; failureCount += 1) {
    logLines.length = 0;
    await requestCode(await createTestUser(testContext));
    await expect.poll(() => logLines.join(''), POLL_OPTIONS).toContain('Failed to complete jobs');
  }
  await database.$client.query('drop function refuse_statement cascade');

  await requestCode(guest);

  await expect.poll(() => mailer.getMailsTo(guest.email), POLL_OPTIONS).toHaveLength(1);
});
