import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from '../adapters/logger';
import { createJobLogger } from '../jobs/createJobLogger';
import { createExecutor, type Database } from './connectDatabase';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(database: Database, logger: Logger): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('cocuyo_migrations'))");
    await migrate(createExecutor(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client, logger: createJobLogger(logger) });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}
