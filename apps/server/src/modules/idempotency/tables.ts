import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    /** The id of the record that the first request created. */
    operationId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
