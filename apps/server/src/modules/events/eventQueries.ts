import {
  type EventListQuery,
  idSchema,
  type Page,
  type TicketType,
  timestampInputSchema,
  type VenueEvent,
} from '@cocuyo/core';
import { and, eq, getTableColumns, gt, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connectDatabase';
import { createPage, decodeCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { venues } from '../venues/tables';
import { type EventRow, events, type TicketTypeRow, ticketTypes } from './tables';

const sortKeySchema = z.object({ startsAt: timestampInputSchema, id: idSchema });

export function toTicketType({ held, ...row }: TicketTypeRow): TicketType {
  return { ...row, available: row.capacity - row.sold - held };
}

export async function attachTicketTypes(
  executor: Executor,
  eventRows: EventRow[],
): Promise<VenueEvent[]> {
  const eventIds = eventRows.map((event) => event.id);
  const ticketTypeRows = await executor
    .select()
    .from(ticketTypes)
    .where(inArray(ticketTypes.eventId, eventIds))
    .orderBy(ticketTypes.priceCop, ticketTypes.id);

  return eventRows.map((event) => ({
    ...event,
    startsAt: event.startsAt.toISOString(),
    endsAt: event.endsAt.toISOString(),
    ticketTypes: ticketTypeRows.filter((row) => row.eventId === event.id).map(toTicketType),
  }));
}

export async function getEvent(executor: Executor, eventId: string): Promise<VenueEvent> {
  const rows = await executor.select().from(events).where(eq(events.id, eventId));
  return requireRow(await attachTicketTypes(executor, rows));
}

/** Lists the scheduled events of active venues that have not ended, earliest first. */
export async function listEvents(
  executor: Executor,
  { venueId, cursor, limit }: EventListQuery,
  now: Date,
): Promise<Page<VenueEvent>> {
  const lastKey = decodeCursor(cursor, sortKeySchema);
  const rows = await executor
    .select(getTableColumns(events))
    .from(events)
    .innerJoin(venues, eq(venues.id, events.venueId))
    .where(
      and(
        eq(venues.status, 'active'),
        eq(events.status, 'scheduled'),
        gt(events.endsAt, now),
        venueId ? eq(events.venueId, venueId) : undefined,
        lastKey && sql`(${events.startsAt}, ${events.id}) > (${lastKey.startsAt}, ${lastKey.id})`,
      ),
    )
    .orderBy(events.startsAt, events.id)
    .limit(limit + 1);
  const items = await attachTicketTypes(executor, rows);
  return createPage(items, limit, ({ startsAt, id }) => ({ startsAt, id }));
}
