import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Unlike Drizzle's `sum`, it returns a number, and 0 for no rows. */
export function sumOrZero(expression: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${expression}), 0)`.mapWith(Number);
}
