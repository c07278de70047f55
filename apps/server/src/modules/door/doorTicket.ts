import {
  type AdmissionContext,
  type AdmissionTicket,
  type DoorTicketSummary,
  findTicketRejection,
  type GuestTicket,
} from '@cocuyo/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { users } from '../accounts/tables';
import { type EventRow, events, ticketTypes } from '../events/tables';
import { type TicketRow, tickets } from '../tickets/tables';

export type DoorTicket = AdmissionTicket &
  TicketRow & { holderName: string; ticketTypeName: string; event: EventRow };

export const doorTicketColumns = {
  ...getTableColumns(tickets),
  // A join would drop the row if the ticket changes owner while the statement waits for its lock.
  holderName: sql<string>`(select name from ${users} holders where holders.id = ${tickets.ownerId})`,
  ticketTypeName: ticketTypes.name,
  event: events,
};

/** Reads a ticket and locks it against another scan, a gift or a return. */
export async function lockDoorTicket(
  transaction: Transaction,
  ticketId: string,
): Promise<DoorTicket | undefined> {
  const [ticket] = await transaction
    .select(doorTicketColumns)
    .from(tickets)
    .innerJoin(ticketTypes, eq(ticketTypes.id, tickets.ticketTypeId))
    .innerJoin(events, eq(events.id, tickets.eventId))
    .where(eq(tickets.id, ticketId))
    .for('no key update', { of: tickets });
  return ticket;
}

export function toTicketSummary(ticket: DoorTicket): DoorTicketSummary {
  return {
    id: ticket.id,
    holderName: ticket.holderName,
    ticketTypeName: ticket.ticketTypeName,
    eventTitle: ticket.event.title,
    startsAt: ticket.event.startsAt.toISOString(),
    creditCop: ticket.creditCop,
    usedAt: ticket.usedAt?.toISOString() ?? null,
  };
}

export function toGuestTicket(ticket: DoorTicket, context: AdmissionContext): GuestTicket {
  return { ...toTicketSummary(ticket), rejectionCode: findTicketRejection(ticket, context) };
}
