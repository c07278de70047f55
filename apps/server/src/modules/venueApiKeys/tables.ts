import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn, generateId } from '../../database/columns';
import { venues } from '../venues/tables';

/** Credentials of point-of-sale systems. A key authorizes its venue's invoice uploads only. */
export const venueApiKeys = pgTable(
  'venue_api_keys',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    name: text().notNull(),
    keyHash: text().notNull().unique(),
    keySuffix: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
    lastUsedAt: createTimestampColumn(),
    revokedAt: createTimestampColumn(),
  },
  (table) => [index('venue_api_keys_venue_index').on(table.venueId, table.id)],
);
export type VenueApiKeyRow = typeof venueApiKeys.$inferSelect;
