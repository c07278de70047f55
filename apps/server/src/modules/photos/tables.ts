import { customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { venues } from '../venues/tables';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** WebP images. They are stored in PostgreSQL so that every server process can serve them. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    content: bytea().notNull(),
  },
  (table) => [index('photos_venue_index').on(table.venueId)],
);
