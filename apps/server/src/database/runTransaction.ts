import type pg from 'pg';
import { createExecutor, type Database, type Executor } from './connectDatabase';

export type Transaction = Executor & { $client: pg.PoolClient };

// A connection keeps its executor, because prepared statements are cached by executor.
const executorsByClient = new WeakMap<pg.PoolClient, Transaction>();

function getExecutor(client: pg.PoolClient): Transaction {
  let executor = executorsByClient.get(client);
  if (!executor) {
    executor = createExecutor(client);
    executorsByClient.set(client, executor);
  }
  return executor;
}

/**
 * Runs `operation` in a transaction and rolls it back if `operation` throws.
 *
 * Rows are locked in this order, so that transactions cannot deadlock: idempotency key, a venue or
 * an event, CUFEs, wallets (by user id), a bill, the records that those users own (tickets before
 * vouchers), ticket types (by id).
 *
 * Drizzle's own `transaction()` is not used: it leaks the connection when BEGIN fails.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  let connectionError: Error | undefined;
  try {
    await client.query('begin');
    const result = await operation(getExecutor(client));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch((rollbackError: Error) => {
      connectionError = rollbackError;
    });
    throw error;
  } finally {
    // The pool discards a client that is released with an error.
    client.release(connectionError);
  }
}
