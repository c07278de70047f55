import { sql } from 'drizzle-orm';
import { customType, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import { events } from '../events/tables';
import { venues } from '../venues/tables';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** One row for each searchable text. Triggers on `venues` and `events` write this table. */
export const searchEntries = pgTable(
  'search_entries',
  {
    venueId: uuid()
      .notNull()
      .references(() => venues.id, { onDelete: 'cascade' }),
    source: text({ enum: ['name', 'tag', 'description', 'area', 'category', 'event'] }).notNull(),
    content: text().notNull(),
    vector: tsvector().generatedAlwaysAs(sql`to_tsvector('simple', stem_search_text(content))`),

    // Set only if `source` is 'event'.
    eventId: uuid().references(() => events.id, { onDelete: 'cascade' }),
    startsAt: createTimestampColumn(),
    endsAt: createTimestampColumn(),
  },
  (table) => [
    index('search_entries_vector_index').using('gin', table.vector).with({ fastupdate: false }),
    index('search_entries_venue_index').on(table.venueId),
    index('search_entries_event_index').on(table.eventId),
  ],
);
export type SearchSource = typeof searchEntries.$inferSelect.source;

/** Every word that `search_entries` has held, for correcting typos. A trigger writes this table. */
export const searchWords = pgTable('search_words', { word: text().primaryKey() }, (table) => [
  index('search_words_trigram_index').using('gist', table.word.op('gist_trgm_ops')),
]);
