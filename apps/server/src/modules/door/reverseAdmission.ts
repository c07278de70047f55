import { ApiError, assertEventOpen, type GuestTicket } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { events } from '../events/tables';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { postTransfers } from '../ledger/postTransfers';
import { revokeStamp } from '../stamps/revokeStamp';
import { lockOwnedTicket } from '../tickets/lockOwnedTicket';
import { type TicketRow, tickets } from '../tickets/tables';
import { lockWallet } from '../wallets/walletQueries';
import { lockDoorTicket, toGuestTicket } from './doorTicket';
import { createScanContext, type ScanContext } from './scanRecords';

async function lockReversibleTicket(
  transaction: Transaction,
  ticketId: string,
  { staffVenueId, now }: ScanContext,
): Promise<TicketRow & { usedAt: Date }> {
  // The event's lock makes a concurrent cancellation wait, so that it refunds the restored ticket.
  const { ownerId, event } = requireRow(
    await transaction
      .select({ ownerId: tickets.ownerId, event: events })
      .from(tickets)
      .innerJoin(events, eq(events.id, tickets.eventId))
      .where(and(eq(tickets.id, ticketId), eq(tickets.venueId, staffVenueId)))
      .for('share', { of: events }),
  );
  assertEventOpen(event, now);

  await lockWallet(transaction, ownerId);
  const { usedAt, ...ticket } = await lockOwnedTicket(transaction, { id: ticketId, ownerId });
  if (usedAt === null) {
    throw new ApiError('ticket_not_admitted');
  }
  if (ticket.creditRemainingCop < ticket.creditCop) {
    throw new ApiError('credit_already_spent');
  }
  return { ...ticket, usedAt };
}

/** Makes a used ticket active again, and takes back its credit and a stamp that only it earned. */
export function reverseAdmission(
  { database, clock }: Dependencies,
  request: IdempotentRequest,
  ticketId: string,
): Promise<GuestTicket> {
  const now = clock.getNow();
  const context = createScanContext(request.actor, now);

  async function getGuestTicket(transaction: Transaction): Promise<GuestTicket> {
    const ticket = await lockDoorTicket(transaction, ticketId);
    if (!ticket) {
      throw new ApiError('not_found');
    }
    return toGuestTicket(ticket, context);
  }

  return runIdempotently(database, request, {
    async execute(transaction) {
      const ticket = await lockReversibleTicket(transaction, ticketId, context);
      const { ownerId: userId, venueId, creditCop, usedAt } = ticket;

      await transaction
        .update(tickets)
        .set({ status: 'active', usedAt: null })
        .where(eq(tickets.id, ticketId));
      await postTransfers(
        transaction,
        { userId, venueId, refType: 'ticket', refId: ticketId, createdAt: now },
        [
          {
            type: 'reversal',
            source: { kind: 'cover_credit', id: ticketId },
            destination: { kind: 'venue_promotions', id: venueId },
            amount: creditCop,
          },
        ],
      );
      await revokeStamp(transaction, { userId, venueId, occurredAt: usedAt }, now);
      await recordAuditEntry(transaction, {
        actorId: request.actor.id,
        action: 'admission_reversed',
        venueId,
        targetId: userId,
        details: { ticketId, amountCop: creditCop, usedAt: usedAt.toISOString() },
        createdAt: now,
      });
      return getGuestTicket(transaction);
    },
    replay: getGuestTicket,
  });
}
