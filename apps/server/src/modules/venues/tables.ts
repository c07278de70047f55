import { type OpeningHours, VENUE_CATEGORIES, VENUE_STATUSES } from '@cocuyo/core';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn, generateId } from '../../database/columns';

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
  },
  (table) => [
    index('venues_name_index').on(table.name, table.id),
    index('venues_tax_id_index').on(table.taxId),
  ],
);
export type VenueRow = typeof venues.$inferSelect;
