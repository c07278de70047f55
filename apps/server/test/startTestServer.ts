import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { runOnce } from 'graphile-worker';
import { FakeCardProcessor } from '../../../dev/server/cardProcessor/FakeCardProcessor';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../../../dev/server/databases';
import { FakeIdentityProvider } from '../../../dev/server/identityProvider/FakeIdentityProvider';
import { createHttpPaymentGateway } from '../src/adapters/httpPaymentGateway';
import { createLogger } from '../src/adapters/logger';
import { buildServer } from '../src/buildServer';
import { connectDatabase } from '../src/database/connectDatabase';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { RECURRING_JOBS } from '../src/jobs/jobRegistry';
import { createRunnerOptions } from '../src/jobs/jobRunner';
import { TestClock } from './TestClock';
import { TestMailer } from './TestMailer';

/** `runOnce` resolves before it has recorded the result of its last job. */
async function waitForJobsToUnlock(database) {
  const lockedJobsQuery = 'select from graphile_worker.jobs where locked_at is not null';
  while ((await database.$client.query(lockedJobsQuery)).rowCount > 0) {
    await setTimeout(5);
  }
}

/**
 * Starts the real server on a new database and a free loopback port, with the stand-ins of dev/.
 * Jobs run only when a test calls `runJobs`. The result is the `testContext` that fixtures take.
 */
export async function startTestServer({ clock = new TestClock() } = {}) {
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });

  const databaseUrl = getDatabaseUrl(`cocuyo_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfMissing(databaseUrl);
  const database = await connectDatabase(databaseUrl, logger);
  await migrateDatabase(database, logger);

  const cardProcessor = new FakeCardProcessor();
  const paymentGateway = createHttpPaymentGateway(await cardProcessor.start());

  const mailer = new TestMailer();
  const identityProvider = new FakeIdentityProvider(clock);

  const dependencies = {
    mailer,
    database,
    clock,
    logger,
    paymentGateway,
    identityProviders: await identityProvider.start(),
    settings: {
      publicUrl: '',
      dataPolicyUrl: 'https://example.com/data-policy',
      termsUrl: 'https://example.com/terms',
    },
  };
  const server = buildServer(dependencies);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  dependencies.settings.publicUrl = url;

  return {
    url,
    server,
    dependencies,
    database,
    databaseUrl,
    clock,
    cardProcessor,
    identityProvider,
    mailer,
    logLines,

    /** Runs every recurring job once, then every queued job that is due. */
    async runJobs() {
      for (const job of RECURRING_JOBS) {
        await job.run(dependencies);
      }
      await runOnce(createRunnerOptions(dependencies));
      await waitForJobsToUnlock(database);
    },

    /** Makes the jobs that are waiting for a retry due now. */
    async skipJobBackoff() {
      await database.$client.query(`
        select from graphile_worker.reschedule_jobs(
          array(select id from graphile_worker.jobs), run_at => now()
        )`);
    },

    async stop() {
      await server.close();
      await cardProcessor.stop();
      await identityProvider.stop();
      await database.$client.end();
      await dropDatabase(databaseUrl);
    },
  };
}
