import { getBusinessDateInterval } from '@cocuyo/core';
import { type Column, type SQL, sql } from 'drizzle-orm';

/** The SQL counterpart of `getBusinessDate`. */
export function toBusinessDateSql(timestamp: SQL): SQL<string> {
  return sql`to_char((${timestamp}) at time zone 'America/Bogota' - interval '6 hours', 'YYYY-MM-DD')`;
}

/** Matches a timestamp `column` within `businessDate`, as a range that an index can search. */
export function matchBusinessDate(column: Column, businessDate: string): SQL {
  const { start, end } = getBusinessDateInterval(businessDate);
  return sql`(${column} >= ${start} and ${column} < ${end})`;
}
