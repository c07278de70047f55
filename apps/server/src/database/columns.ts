import { timestamp } from 'drizzle-orm/pg-core';

/** Time-ordered, so that ordering by id is ordering by creation and index inserts stay local. */
export { v7 as generateId } from 'uuid';

export function createTimestampColumn(): ReturnType<typeof timestamp<'date'>> {
  return timestamp({ withTimezone: true, precision: 3 });
}
