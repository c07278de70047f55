import {
  type AdmissionContext,
  type DoorTicketSummary,
  findTicketRejection,
  type GuestTicket,
} from '@cocuyo/core';
import { eq, sql } from 'drizzle-orm';
import { type Placeholders, prepareStatement } from '../../database/prepareStatement';
import type { Transaction } from '../../database/runTransaction';
import { users } from '../accounts/tables';
import { type EventRow, events, ticketTypes } from '../events/tables';
import { type TicketRow, tickets } from '../tickets/tables';

export interface DoorTicket extends Pick<
  TicketRow,
  'id' | 'eventId' | 'venueId' | 'ownerId' | 'status' | 'qrSecret' | 'usedAt' | 'creditCop'
> {
  holderName: string;
  ticketTypeName: string;
  event: Pick<EventRow, 'title' | 'status' | 'startsAt' | 'endsAt'>;
}

export const doorTicketColumns = {
  id: tickets.id,
  eventId: tickets.eventId,
  venueId: tickets.venueId,
  ownerId: tickets.ownerId,
  status: tickets.status,
  qrSecret: tickets.qrSecret,
  usedAt: tickets.usedAt,
  creditCop: tickets.creditCop,
  // A join would drop the row if the ticket changes owner while the statement waits for its lock.
  holderName: sql<string>`(select name from ${users} holders where holders.id = ${tickets.ownerId})`,
  ticketTypeName: ticketTypes.name,
  event: {
    title: events.title,
    status: events.status,
    startsAt: events.startsAt,
    endsAt: events.endsAt,
  },
};

const selectDoorTicketForUpdate = prepareStatement(
  'select_door_ticket_for_update',
  (executor, { ticketId }: Placeholders<{ ticketId: string }>) =>
    executor
      .select(doorTicketColumns)
      .from(tickets)
      .innerJoin(ticketTypes, eq(ticketTypes.id, tickets.ticketTypeId))
      .innerJoin(events, eq(events.id, tickets.eventId))
      .where(eq(tickets.id, ticketId))
      .for('no key update', { of: tickets }),
);

/** Reads a ticket and locks it against another scan, a gift or a return. */
export async function lockDoorTicket(
  transaction: Transaction,
  ticketId: string,
): Promise<DoorTicket | undefined> {
  const [ticket] = await selectDoorTicketForUpdate(transaction, { ticketId });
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
