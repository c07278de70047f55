import { ORDER_FAILURE_CODES, ORDER_STATUSES } from '@cocuyo/core';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import { users } from '../accounts/tables';

export const topUps = pgTable(
  'top_ups',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    amountCop: integer().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull().default('pending'),
    failureCode: text({ enum: ORDER_FAILURE_CODES }),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index('top_ups_user_index').on(table.userId, table.id)],
);
