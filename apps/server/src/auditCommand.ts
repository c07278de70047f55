import { createLogger } from './adapters/logger';
import { readDatabaseUrl } from './config';
import { connectDatabase } from './database/connectDatabase';
import { auditLedger } from './modules/ledger/auditLedger';
import { exitOnStartupError } from './startupError';

/** Prints every difference that `auditLedger` finds, and exits with status 1 if there is one. */
async function runAudit(): Promise<void> {
  const database = await connectDatabase(readDatabaseUrl(process.env), createLogger('warn'));
  const differences = await auditLedger(database).finally(() => database.$client.end());

  if (differences.length === 0) {
    console.log('Audit passed: no differences.');
    return;
  }
  for (const { figure, id, stored, expected } of differences) {
    console.error(`${figure} of ${id}: stored ${stored}, expected ${expected}`);
  }
  console.error(`Audit failed. Differences: ${differences.length}.`);
  process.exitCode = 1;
}

await runAudit().catch(exitOnStartupError);
