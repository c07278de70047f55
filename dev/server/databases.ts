import { createLogger } from '@cocuyo/server/adapters/logger';
import { connectDatabase } from '@cocuyo/server/database/connectDatabase';
import { type SQL, sql } from 'drizzle-orm';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/cocuyo_dev';

/** Returns the address of the database `databaseName` on the server of `DEV_DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function executeOnMaintenanceDatabase(statement: SQL): Promise<unknown[]> {
  const database = await connectDatabase(getDatabaseUrl('postgres'), createLogger('silent'));
  try {
    return (await database.execute(statement)).rows;
  } finally {
    await database.$client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rows = await executeOnMaintenanceDatabase(
    sql`select from pg_database where datname = ${name}`,
  );
  if (rows.length === 0) {
    await executeOnMaintenanceDatabase(
      sql`create database ${sql.identifier(name)} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = sql.identifier(getDatabaseName(databaseUrl));
  await executeOnMaintenanceDatabase(sql`drop database if exists ${name} with (force)`);
}
