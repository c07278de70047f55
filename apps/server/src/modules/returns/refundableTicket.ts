import { calculateTicketRefund, getReturnTerms, type TicketRefund } from '@cocuyo/core';
import { and, eq, ne } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import { type EventRow, events } from '../events/tables';
import { purchases } from '../purchases/tables';
import { lockOwnedTicket } from '../tickets/lockOwnedTicket';
import { type TicketRow, tickets } from '../tickets/tables';
import { lockWallets } from '../wallets/lockWallets';

export type OwnedTicketKey = Pick<TicketRow, 'id' | 'ownerId'>;

/** A ticket with its current return terms, and the refund that its purchaser would receive. */
export interface RefundableTicket extends TicketRow {
  event: EventRow;
  purchaserId: string;
  refund: TicketRefund;
  /** The other tickets of the purchase that have not been refunded. */
  remainingTicketCount: number;
}

/** Throws `not_found` unless `ownerId` owns the ticket. */
export async function getRefundableTicket(
  executor: Executor,
  { id, ownerId }: OwnedTicketKey,
): Promise<RefundableTicket> {
  const { ticket, event, purchaserId } = requireRow(
    await executor
      .select({ ticket: tickets, event: events, purchaserId: purchases.userId })
      .from(tickets)
      .innerJoin(events, eq(events.id, tickets.eventId))
      .innerJoin(purchases, eq(purchases.id, tickets.purchaseId))
      .where(and(eq(tickets.id, id), eq(tickets.ownerId, ownerId))),
  );
  const remainingTickets = await executor
    .select()
    .from(tickets)
    .where(
      and(
        eq(tickets.purchaseId, ticket.purchaseId),
        ne(tickets.id, id),
        ne(tickets.status, 'returned'),
      ),
    );

  return {
    ...ticket,
    ...getReturnTerms(ticket, event),
    event,
    purchaserId,
    refund: calculateTicketRefund(ticket, remainingTickets),
    remainingTicketCount: remainingTickets.length,
  };
}

/** The purchaser's wallet lock also serializes the refunds of one purchase's tickets. */
export async function lockRefundableTicket(
  transaction: Transaction,
  key: OwnedTicketKey,
): Promise<RefundableTicket> {
  const { purchaserId } = await getRefundableTicket(transaction, key);
  await lockWallets(transaction, [key.ownerId, purchaserId]);
  await lockOwnedTicket(transaction, key);
  return getRefundableTicket(transaction, key);
}
