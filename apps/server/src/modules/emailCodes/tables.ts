import { integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import { users } from '../accounts/tables';

export type EmailCodePurpose =
  'verify_email' | 'change_email' | 'reset_password' | 'link_identity' | 'reauthenticate';

/** A user has at most one code for each purpose. A new one replaces it. */
export const emailCodes = pgTable(
  'email_codes',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    purpose: text().$type<EmailCodePurpose>().notNull(),
    /** The address that the code is sent to, and that entering it proves. */
    email: text().notNull(),
    /** Null until the mail job generates the code. */
    codeHash: text(),
    attemptCount: integer().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [uniqueIndex('email_codes_user_purpose_index').on(table.userId, table.purpose)],
);
export type EmailCodeRow = typeof emailCodes.$inferSelect;
