import type { NotificationContent } from '@cocuyo/core';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn, generateId } from '../../database/columns';
import { users } from '../accounts/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The user whose action is reported. The name is joined when read, so erasure removes it. */
    actorId: uuid().references(() => users.id),
    content: jsonb().$type<NotificationContent>().notNull(),
    /** A user gets at most one notification for each key, so a job can safely run again. */
    deduplicationKey: text(),
    readAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('notifications_user_index').on(table.userId, table.id),
    index('notifications_created_at_index').on(table.createdAt),
    uniqueIndex('notifications_deduplication_index').on(table.userId, table.deduplicationKey),
  ],
);
