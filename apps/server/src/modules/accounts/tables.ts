import { ID_TYPES, LANGUAGES } from '@cocuyo/core';
import { ROLES } from '@cocuyo/core/schemas';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn, generateId } from '../../database/columns';
import { venues } from '../venues/tables';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    name: text().notNull(),
    email: text().notNull().unique(),
    emailVerifiedAt: createTimestampColumn(),
    passwordHash: text(),
    /** The hash of the `deviceId` that last signed in with the password. */
    knownDeviceHash: text(),
    phone: text(),
    idType: text({ enum: ID_TYPES }),
    // Not unique: an ID number is unverified, so registering one must not lock out its holder.
    idNumber: text(),
    role: text({ enum: ROLES }).notNull().default('guest'),
    staffVenueId: uuid().references(() => venues.id),
    language: text({ enum: LANGUAGES }).notNull(),
    biometricEnabled: boolean().notNull().default(false),
    acceptedTermsAt: createTimestampColumn(),
    /** Set while a deletion request is pending. */
    erasureDueAt: createTimestampColumn(),
    erasedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('users_id_number_index').on(table.idNumber),
    index('users_phone_index').on(table.phone),
    index('users_staff_venue_index')
      .on(table.staffVenueId, table.id)
      .where(sql`${table.staffVenueId} is not null`),
    index('users_erasure_due_index')
      .on(table.erasureDueAt)
      .where(sql`${table.erasureDueAt} is not null`),
    index('users_erased_index')
      .on(table.id)
      .where(sql`${table.erasedAt} is not null`),
    check(
      'users_staff_have_a_venue',
      sql`(${table.role} in ('staff', 'manager')) = (${table.staffVenueId} is not null)`,
    ),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedAt: createTimestampColumn().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);
