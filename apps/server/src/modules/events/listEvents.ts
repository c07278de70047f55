import type { EventListQuery, ListedEvent, Page } from '@cocuyo/core';
import { idSchema, timestampInputSchema } from '@cocuyo/core/schemas';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connectDatabase';
import { createPage, decodeCursor } from '../../database/pagination';
import { venues } from '../venues/tables';
import { isListedEvent, matchVenueFilter } from '../venues/venueFilter';
import { attachTicketTypes } from './eventQueries';
import { events } from './tables';

const sortKeySchema = z.object({ startsAt: timestampInputSchema, id: idSchema });

/** Any event that started earlier has ended, so this bound lets an index scan skip the history. */
async function getEarliestListedStart(executor: Executor, now: Date): Promise<Date> {
  const [longestEvent] = await executor
    .select({
      durationMs: sql`1000 * extract(epoch from max(ends_at - starts_at))`.mapWith(Number),
    })
    .from(events);
  return new Date(now.getTime() - (longestEvent?.durationMs ?? 0));
}

/** Lists the scheduled events of active venues that have not ended, earliest first. */
export async function listEvents(
  executor: Executor,
  query: EventListQuery,
  now: Date,
): Promise<Page<ListedEvent>> {
  const { venueId, period, cursor, limit } = query;
  const { name, category, neighborhood, city, lat, lng, photoUrls } = getTableColumns(venues);
  const lastKey = decodeCursor(cursor, sortKeySchema);
  const earliestStart = await getEarliestListedStart(executor, now);

  const rows = await executor
    .select({
      ...getTableColumns(events),
      venue: { name, category, neighborhood, city, lat, lng, photoUrls },
    })
    .from(events)
    .innerJoin(venues, eq(venues.id, events.venueId))
    .where(
      and(
        matchVenueFilter(query, now),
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
