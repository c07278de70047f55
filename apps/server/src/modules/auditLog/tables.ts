import { AUDIT_ACTIONS } from '@cocuyo/core';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn, generateId } from '../../database/columns';
import { users } from '../accounts/tables';
import { venues } from '../venues/tables';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    venueId: uuid().references(() => venues.id),
    targetId: uuid().notNull(),
    /** Amounts and ids only: entries outlive account erasure, so they hold no personal data. */
    details: jsonb().$type<Record<string, string | number | boolean>>().notNull().default({}),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index('audit_entries_venue_index').on(table.venueId, table.id)],
);
