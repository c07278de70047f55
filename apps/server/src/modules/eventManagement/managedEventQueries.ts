import type { ManagedEvent, ManagedEventListQuery, Page } from '@cocuyo/core';
import { idSchema, timestampInputSchema } from '@cocuyo/core/schemas';
import { and, count, desc, eq, gt, inArray, lte, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connectDatabase';
import { createPage, decodeCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { sumOrZero } from '../../database/sumOrZero';
import type { Actor } from '../accounts/sessions';
import { attachTicketTypes, getManagedEventRow } from '../events/eventQueries';
import { type EventRow, events } from '../events/tables';
import { tickets } from '../tickets/tables';

const sortKeySchema = z.object({ endsAt: timestampInputSchema, id: idSchema });

function sumField<Field extends string>(rows: Record<Field, number>[], field: Field): number {
  return rows.reduce((total, row) => total + row[field], 0);
}

async function attachCounts(executor: Executor, eventRows: EventRow[]): Promise<ManagedEvent[]> {
  const eventIds = eventRows.map((event) => event.id);
  const totals = await executor
    .select({
      ticketTypeId: tickets.ticketTypeId,
      admitted: count(tickets.usedAt),
      salesCop: sumOrZero(tickets.priceCop),
    })
    .from(tickets)
    .where(and(inArray(tickets.eventId, eventIds), ne(tickets.status, 'returned')))
    .groupBy(tickets.ticketTypeId);
  const totalsById = new Map(totals.map((row) => [row.ticketTypeId, row]));

  return (await attachTicketTypes(executor, eventRows)).map((event) => {
    const ticketTypes = event.ticketTypes.map((ticketType) => {
      const { admitted = 0, salesCop = 0 } = totalsById.get(ticketType.id) ?? {};
      return { ...ticketType, admitted, salesCop };
    });
    return {
      ...event,
      ticketTypes,
      capacity: sumField(ticketTypes, 'capacity'),
      sold: sumField(ticketTypes, 'sold'),
      admitted: sumField(ticketTypes, 'admitted'),
      salesCop: sumField(ticketTypes, 'salesCop'),
    };
  });
}

export async function getManagedEvent(
  executor: Executor,
  actor: Actor,
  eventId: string,
): Promise<ManagedEvent> {
  const event = await getManagedEventRow(executor, actor, eventId);
  return requireRow(await attachCounts(executor, [event]));
}

/** Lists upcoming events earliest first, or past events latest first. */
export async function listManagedEvents(
  executor: Executor,
  venueId: string,
  { period, cursor, limit }: ManagedEventListQuery,
  now: Date,
): Promise<Page<ManagedEvent>> {
  const lastKey = decodeCursor(cursor, sortKeySchema);
  const sortKey = sql`(${events.endsAt}, ${events.id})`;
  const periodQueries = {
    upcoming: {
      isInPeriod: gt(events.endsAt, now),
      isAfterCursor: lastKey && sql`${sortKey} > (${lastKey.endsAt}, ${lastKey.id})`,
      order: [events.endsAt, events.id],
    },
    past: {
      isInPeriod: lte(events.endsAt, now),
      isAfterCursor: lastKey && sql`${sortKey} < (${lastKey.endsAt}, ${lastKey.id})`,
      order: [desc(events.endsAt), desc(events.id)],
    },
  };
  const { isInPeriod, isAfterCursor, order } = periodQueries[period];

  const rows = await executor
    .select()
    .from(events)
    .where(and(eq(events.venueId, venueId), isInPeriod, isAfterCursor))
    .orderBy(...order)
    .limit(limit + 1);
  return createPage(await attachCounts(executor, rows), limit, ({ endsAt, id }) => ({
    endsAt,
    id,
  }));
}
