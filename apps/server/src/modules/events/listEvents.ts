import {
  type EventListQuery,
  idSchema,
  type ListedEvent,
  type Page,
  timestampInputSchema,
} from '@cocuyo/core';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connectDatabase';
import { createPage, decodeCursor } from '../../database/pagination';
import { venues } from '../venues/tables';
import { isListedEvent, matchesVenueFilter } from '../venues/venueFilter';
import { attachTicketTypes } from './eventQueries';
import { events } from './tables';

const sortKeySchema = z.object({ startsAt: timestampInputSchema, id: idSchema });

/** Lists the scheduled events of active venues that have not ended, earliest first. */
export async function listEvents(
  executor: Executor,
  query: EventListQuery,
  now: Date,
): Promise<Page<ListedEvent>> {
  const { venueId, period, cursor, limit } = query;
  const { name, category, neighborhood, city, lat, lng, photoUrls } = getTableColumns(venues);
  const lastKey = decodeCursor(cursor, sortKeySchema);

  // Any event that started earlier has ended, so the scan of events_start_index skips the history.
  const earliestStart = sql`${now}::timestamptz - (select max(ends_at - starts_at) from events)`;

  const rows = await executor
    .select({
      ...getTableColumns(events),
      venue: { name, category, neighborhood, city, lat, lng, photoUrls },
    })
    .from(events)
    .innerJoin(venues, eq(venues.id, events.venueId))
    .where(
      and(
        matchesVenueFilter(query, now),
        isListedEvent(now, period),
        gt(events.startsAt, earliestStart),
        venueId ? eq(events.venueId, venueId) : undefined,
        lastKey && sql`(${events.startsAt}, ${events.id}) > (${lastKey.startsAt}, ${lastKey.id})`,
      ),
    )
    .orderBy(events.startsAt, events.id)
    .limit(limit + 1);
  const items = await attachTicketTypes(executor, rows);
  return createPage(items, limit, ({ startsAt, id }) => ({ startsAt, id }));
}
