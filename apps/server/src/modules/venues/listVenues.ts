import type { Coordinates, ListedVenue, Page, Venue, VenueListQuery } from '@cocuyo/core';
import { createTextSchema, idSchema } from '@cocuyo/core/schemas';
import { and, inArray, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connectDatabase';
import { createPage, decodeCursor } from '../../database/pagination';
import { events } from '../events/tables';
import { venues } from './tables';
import {
  getOrigin,
  hasEventInPeriod,
  isListedEvent,
  matchVenueFilter,
  selectDistanceMeters,
} from './venueFilter';

interface SortOrder {
  sortValue: SQL<string | number>;
  sortValueSchema: z.ZodType<string | number>;
}

function getSortOrder(origin: Coordinates | undefined): SortOrder {
  return origin
    ? { sortValue: selectDistanceMeters(origin), sortValueSchema: z.number() }
    : { sortValue: sql`${venues.normalizedName}`, sortValueSchema: createTextSchema(400) };
}

export async function attachTonightEvents(
  executor: Executor,
  venueRows: Venue[],
  now: Date,
): Promise<ListedVenue[]> {
  const venueIds = venueRows.map((venue) => venue.id);
  const eventRows = await executor
    .selectDistinctOn([events.venueId])
    .from(events)
    .where(and(inArray(events.venueId, venueIds), isListedEvent(now, 'tonight')))
    .orderBy(events.venueId, events.startsAt, events.id);

  const eventsByVenueId = new Map(
    eventRows.map((event) => [
      event.venueId,
      { ...event, startsAt: event.startsAt.toISOString(), endsAt: event.endsAt.toISOString() },
    ]),
  );
  return venueRows.map((venue) => ({
    ...venue,
    tonightEvent: eventsByVenueId.get(venue.id) ?? null,
  }));
}

/** Lists the active venues that match `query`: nearest first if it has coordinates, else by name. */
export async function listVenues(
  executor: Executor,
  query: VenueListQuery,
  now: Date,
): Promise<Page<ListedVenue>> {
  const { sortValue, sortValueSchema } = getSortOrder(getOrigin(query));
  const lastKey = decodeCursor(query.cursor, z.object({ value: sortValueSchema, id: idSchema }));
  const rows = await executor
    .select({ venue: venues, sortValue })
    .from(venues)
    .where(
      and(
        matchVenueFilter(query, now),
        query.period && hasEventInPeriod(query.period, now),
        lastKey && sql`(${sortValue}, ${venues.id}) > (${lastKey.value}, ${lastKey.id})`,
      ),
    )
    .orderBy(sortValue, venues.id)
    .limit(query.limit + 1);

  const page = createPage(rows, query.limit, (row) => ({ value: row.sortValue, id: row.venue.id }));
  const venueRows = page.items.map((row) => row.venue);
  return { ...page, items: await attachTonightEvents(executor, venueRows, now) };
}
