import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn, generateId } from '../../database/columns';
import { users } from '../accounts/tables';

/** Mail that waits to be sent. A row is deleted on delivery, so the table is almost empty. */
export const outgoingMails = pgTable('outgoing_mails', {
  id: uuid().primaryKey().$defaultFn(generateId),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  recipient: text().notNull(),
  subject: text().notNull(),
  text: text().notNull(),
  createdAt: createTimestampColumn().notNull(),
});
