import { and, eq, getTableColumns } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import { type EventRow, events } from '../events/tables';
import { type TicketRow, tickets } from './tables';

/** Locks a ticket against a scan, a gift or a return. Throws `not_found` unless `ownerId` owns it. */
export async function lockOwnedTicket(
  transaction: Transaction,
  { id, ownerId }: Pick<TicketRow, 'id' | 'ownerId'>,
): Promise<TicketRow & { event: EventRow }> {
  return requireRow(
    await transaction
      .select({ ...getTableColumns(tickets), event: events })
      .from(tickets)
      .innerJoin(events, eq(events.id, tickets.eventId))
      .where(and(eq(tickets.id, id), eq(tickets.ownerId, ownerId)))
      .for('no key update', { of: tickets }),
  );
}
