import type { TicketType, VenueEvent } from '@cocuyo/core';
import { eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import type { Actor } from '../accounts/sessions';
import { assertManagesVenue } from '../accounts/venueAccess';
import { type EventRow, events, type TicketTypeRow, ticketTypes } from './tables';

export function toTicketType({ held, ...row }: TicketTypeRow): TicketType {
  return { ...row, available: row.capacity - row.sold - held };
}

export async function attachTicketTypes<Row extends EventRow>(
  executor: Executor,
  eventRows: Row[],
): Promise<(Omit<Row, 'startsAt' | 'endsAt'> & VenueEvent)[]> {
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

export async function getManagedEventRow(
  executor: Executor,
  actor: Actor,
  eventId: string,
): Promise<EventRow> {
  const event = requireRow(await executor.select().from(events).where(eq(events.id, eventId)));
  assertManagesVenue(actor, event.venueId);
  return event;
}
