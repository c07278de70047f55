import { type OpeningHours, VENUE_CATEGORIES } from '@cocuyo/core';
import { VENUE_STATUSES } from '@cocuyo/core/schemas';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn, generateId } from '../../database/columns';

const cube = customType<{ data: string }>({ dataType: () => 'cube' });
const int4multirange = customType<{ data: string }>({ dataType: () => 'int4multirange' });

export const venues = pgTable(
  'venues',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    name: text().notNull(),
    category: text({ enum: VENUE_CATEGORIES }).notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull(),
    neighborhood: text().notNull(),
    city: text().notNull(),
    hours: jsonb().$type<OpeningHours[]>().notNull(),
    tags: text().array().notNull(),
    description: text().notNull(),
    arrivalNotes: text().notNull(),
    photoUrls: text().array().notNull(),
    acceptsReservations: boolean().notNull(),
    stampGoal: integer().notNull(),
    stampMinimumCop: integer().notNull(),
    stampRewardCop: integer().notNull(),
    /** The NIT without its check digit. Venues of one company share it. */
    taxId: text().notNull(),
    commissionBasisPoints: integer().notNull(),
    status: text({ enum: VENUE_STATUSES }).notNull().default('active'),
    createdAt: createTimestampColumn().notNull(),

    // Derived by the database, for filters and sorting.
    normalizedName: text().generatedAlwaysAs(sql`normalize_search_text(name)`),
    normalizedCity: text().generatedAlwaysAs(sql`normalize_search_text(city)`),
    normalizedNeighborhood: text().generatedAlwaysAs(sql`normalize_search_text(neighborhood)`),
    normalizedAddress: text().generatedAlwaysAs(sql`normalize_address(address)`),
    position: cube().generatedAlwaysAs(sql`to_earth_position(lat, lng)`),
    openMinutes: int4multirange().generatedAlwaysAs(sql`to_open_minutes(hours)`),
  },
  (table) => [
    index('venues_name_index').on(table.name, table.id),
    index('venues_normalized_name_index').on(table.normalizedName, table.id),
    index('venues_city_index').on(table.normalizedCity, table.normalizedName, table.id),
    index('venues_neighborhood_index').on(table.normalizedNeighborhood),
    index('venues_area_index')
      .on(table.city, table.neighborhood, table.lat, table.lng)
      .where(sql`${table.status} = 'active'`),
    index('venues_name_trigram_index').using('gin', table.normalizedName.op('gin_trgm_ops')),
    index('venues_address_trigram_index').using('gin', table.normalizedAddress.op('gin_trgm_ops')),
    index('venues_position_index').using('gist', table.position),
    index('venues_tax_id_index').on(table.taxId),
  ],
);
export type VenueRow = typeof venues.$inferSelect;
