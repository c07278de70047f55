import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from '../adapters/logger';
import { StartupError } from '../startupError';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 60_000;

/** The pool or an open transaction. A function that only reads accepts either. */
export type Executor = NodePgDatabase;
export type Database = Executor & { $client: pg.Pool };

export function createExecutor<Client extends pg.Pool | pg.PoolClient>(
  client: Client,
): Executor & { $client: Client } {
  return drizzle({ client, casing: 'snake_case' }) as Executor & { $client: Client };
}

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool(config);

  // Without these listeners, a dropped connection is an uncaught exception.
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, 'Database connection lost');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  overrides: pg.PoolConfig = {},
): Promise<Database> {
  const config = {
    connectionString: databaseUrl,
    max: POOL_SIZE,
    pipeline: true,
    // Compiling a settlement query takes several times as long as running it.
    options: '-c jit=off',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...overrides,
  };
  const pool = createPool(config, logger);

  await pool.query('select 1').catch(async (error: NodeJS.ErrnoException) => {
    await pool.end();
    throw new StartupError(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  return createExecutor(pool);
}
