import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from './connectDatabase';

/** A query parameter for each of `Values`. pg serializes the values, not the columns' encoders. */
export type Placeholders<Values> = { [Name in keyof Values]: SQL };

export type PreparedStatement<Values, Result> = (
  executor: Executor,
  values: Values,
) => Promise<Result>;

interface PreparedQuery<Result> {
  execute(values?: object): Promise<Result>;
}

export function createPlaceholder(name: string): SQL {
  return sql.placeholder(name).getSQL();
}

/** Types do not exist at run time, so each placeholder is created when its property is read. */
function createPlaceholders<Values>(): Placeholders<Values> {
  return new Proxy({} as Placeholders<Values>, {
    get: (_target, name: string) => createPlaceholder(name),
  });
}

/**
 * Declares a statement that Drizzle builds, and PostgreSQL parses and plans, once for each
 * connection. `name` must be unique in the server. Calling the result sends the statement at once.
 */
export function prepareStatement<Values extends object, Result>(
  name: string,
  buildQuery: (
    executor: Executor,
    placeholders: Placeholders<Values>,
  ) => { prepare(name: string): PreparedQuery<Result> },
): PreparedStatement<Values, Result> {
  // A Drizzle query is bound to its executor: one built on the pool would bypass a transaction.
  const queriesByExecutor = new WeakMap<Executor, PreparedQuery<Result>>();

  return async (executor, values) => {
    let query = queriesByExecutor.get(executor);
    if (!query) {
      query = buildQuery(executor, createPlaceholders()).prepare(name);
      queriesByExecutor.set(executor, query);
    }
    return query.execute(values);
  };
}
