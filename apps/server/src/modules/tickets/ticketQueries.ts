import {
  getEffectiveTicketStatus,
  getUsableCreditCop,
  getReturnTerms,
  type Page,
  type Ticket,
  type TicketListQuery,
} from '@cocuyo/core';
import { and, desc, eq, gt, lte, ne, or, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { type EventRow, events, ticketTypes } from '../events/tables';
import { venues } from '../venues/tables';
import { type TicketRow, tickets } from './tables';

export const passVenueColumns = {
  name: venues.name,
  category: venues.category,
  address: venues.address,
};

/** The related records that a ticket's pass shows. */
interface PassDetails {
  ticketType: { name: string };
  event: EventRow;
  venue: Ticket['venue'];
}

/** The SQL counterpart of `isTicketUpcoming`. The query must join `events`. */
export function matchUpcomingTickets(now: Date): SQL | undefined {
  return and(ne(tickets.status, 'returned'), gt(events.endsAt, now));
}

export function toTicket(row: TicketRow, details: PassDetails, now: Date): Ticket {
  const { ticketType, event, venue } = details;
  const status = getEffectiveTicketStatus({ status: row.status, event }, now);
  const { returnable, returnDeadlineHours } = getReturnTerms(row, event);
  return {
    id: row.id,
    ticketTypeId: row.ticketTypeId,
    eventId: row.eventId,
    venueId: row.venueId,
    ownerId: row.ownerId,
    purchaseId: row.purchaseId,
    priceCop: row.priceCop,
    creditCop: row.creditCop,
    returnable,
    returnDeadlineHours,
    status,
    qrSecret: status === 'active' ? row.qrSecret : undefined,
    usedAt: row.usedAt?.toISOString() ?? null,
    creditRemainingCop: getUsableCreditCop(
      { creditRemainingCop: row.creditRemainingCop, event },
      now,
    ),
    ticketTypeName: ticketType.name,
    event: {
      title: event.title,
      status: event.status,
      startsAt: event.startsAt.toISOString(),
      endsAt: event.endsAt.toISOString(),
    },
    venue,
  };
}

/** Returns at most `limit` tickets that match `condition`, newest first. */
export async function findTickets(
  executor: Executor,
  { condition, limit }: { condition: SQL | undefined; limit: number },
  now: Date,
): Promise<Ticket[]> {
  const rows = await executor
    .select({
      ticket: tickets,
      ticketType: { name: ticketTypes.name },
      event: events,
      venue: passVenueColumns,
    })
    .from(tickets)
    .innerJoin(ticketTypes, eq(ticketTypes.id, tickets.ticketTypeId))
    .innerJoin(events, eq(events.id, tickets.eventId))
    .innerJoin(venues, eq(venues.id, tickets.venueId))
    .where(condition)
    .orderBy(desc(tickets.id))
    .limit(limit);
  return rows.map(({ ticket, ...details }) => toTicket(ticket, details, now));
}

export async function listTickets(
  executor: Executor,
  ownerId: string,
  { period, cursor, limit }: TicketListQuery,
  now: Date,
): Promise<Page<Ticket>> {
  const periodConditions = {
    upcoming: matchUpcomingTickets(now),
    past: or(eq(tickets.status, 'returned'), lte(events.endsAt, now)),
  };
  const condition = and(
    eq(tickets.ownerId, ownerId),
    period && periodConditions[period],
    isBeforeIdCursor(tickets.id, cursor),
  );
  const items = await findTickets(executor, { condition, limit: limit + 1 }, now);
  return createPage(items, limit, (ticket) => ticket.id);
}
