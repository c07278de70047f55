import { createInterface } from 'node:readline';
import { ApiError } from '@cocuyo/core';
import { createAdminRequestSchema } from '@cocuyo/core/schemas';
import { systemClock } from './adapters/clock';
import { createLogger } from './adapters/logger';
import { readDatabaseUrl } from './config';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { createAdmin } from './modules/admin/createAdmin';
import { exitOnStartupError, formatIssues, StartupError } from './startupError';

const USAGE =
  'Usage: npm run create-admin -- EMAIL "FULL NAME"\nThe password is read from standard input.';

/** Reads one line. The interface has no output stream, so a terminal does not echo it. */
async function readPassword(): Promise<string> {
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  process.stderr.write('Password: ');
  const { value: password = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  process.stderr.write('\n');
  return password;
}

async function runCommand(commandArguments: string[]): Promise<void> {
  const [email, name] = commandArguments;
  if (commandArguments.length !== 2) {
    throw new StartupError(USAGE);
  }
  const logger = createLogger('warn');
  const database = await connectDatabase(readDatabaseUrl(process.env), logger);

  try {
    const input = createAdminRequestSchema.safeParse({
      email,
      name,
      password: await readPassword(),
    });
    if (!input.success) {
      throw new StartupError(formatIssues(input.error).join('\n'));
    }
    await migrateDatabase(database, logger);
    await createAdmin(database, input.data, systemClock.getNow());
    console.log(`Created the admin ${input.data.email}`);
  } catch (error) {
    throw error instanceof ApiError ? new StartupError(error.message) : error;
  } finally {
    await database.$client.end();
  }
}

await runCommand(process.argv.slice(2)).catch(exitOnStartupError);
