import {
  type AdmissionTicket,
  type DoorScanResult,
  formatRejectionReason,
  type RejectionCode,
} from '@cocuyo/core';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { users } from '../accounts/tables';
import { type EventRow, events, ticketTypes } from '../events/tables';
import { type TicketRow, tickets } from '../tickets/tables';

export type DoorTicket = AdmissionTicket &
  TicketRow & { holderName: string; ticketTypeName: string; event: EventRow };

/** Reads a ticket and locks it against another scan, a gift or a return. */
export async function lockDoorTicket(
  transaction: Transaction,
  ticketId: string,
): Promise<DoorTicket | undefined> {
  const [ticket] = await transaction
    .select({
      ...getTableColumns(tickets),
      holderName: users.name,
      ticketTypeName: ticketTypes.name,
      event: events,
    })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.ownerId))
    .innerJoin(ticketTypes, eq(ticketTypes.id, tickets.ticketTypeId))
    .innerJoin(events, eq(events.id, tickets.eventId))
    .where(eq(tickets.id, ticketId))
    .for('no key update', { of: tickets });
  return ticket;
}

export interface ScanDecision {
  rejectionCode: RejectionCode | null;
  ticket?: DoorTicket;
}

export function toScanResult({ rejectionCode, ticket }: ScanDecision): DoorScanResult {
  const ticketSummary = ticket && {
    id: ticket.id,
    holderName: ticket.holderName,
    ticketTypeName: ticket.ticketTypeName,
    eventTitle: ticket.event.title,
    startsAt: ticket.event.startsAt.toISOString(),
    creditCop: ticket.creditCop,
    usedAt: ticket.usedAt?.toISOString() ?? null,
  };
  if (rejectionCode === null) {
    return { result: 'ADMIT', ticket: ticketSummary };
  }
  const reason = formatRejectionReason(rejectionCode, ticket?.usedAt ?? null);
  return { result: 'REJECT', code: rejectionCode, reason, ticket: ticketSummary };
}
