import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';

export const rateLimitWindows = pgTable('rate_limit_windows', {
  keyHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  endsAt: createTimestampColumn().notNull(),
});
