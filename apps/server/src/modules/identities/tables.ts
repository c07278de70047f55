import type { IdentityProviderName } from '@cocuyo/core';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

/** The Google and Apple accounts that sign in as a user. */
export const identities = pgTable(
  'identities',
  {
    provider: text().$type<IdentityProviderName>().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Kept only to be revoked. It is unusable without the operator's Apple key. */
    appleRefreshToken: text(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_user_index').on(table.userId),
  ],
);
