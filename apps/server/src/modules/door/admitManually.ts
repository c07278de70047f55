import { ApiError, type DoorScanResult, findTicketRejection } from '@cocuyo/core';
import type { Dependencies } from '../../dependencies';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { admitTicket } from './admitTicket';
import { lockDoorTicket } from './doorTicket';
import { createScanContext, getScanResult, recordScan } from './scanRecords';

/** Admits a ticket without its code, under every other rule of a scan. */
export function admitManually(
  { database, clock }: Dependencies,
  request: IdempotentRequest,
  ticketId: string,
): Promise<DoorScanResult> {
  const now = clock.getNow();
  const context = createScanContext(request.actor, now);

  return runIdempotently(database, request, {
    async execute(transaction, scanId) {
      const ticket = await lockDoorTicket(transaction, ticketId);
      if (ticket?.venueId !== context.staffVenueId) {
        throw new ApiError('not_found');
      }
      const rejectionCode = findTicketRejection(ticket, context);
      if (rejectionCode !== null) {
        return recordScan(transaction, scanId, { rejectionCode, ticket }, context);
      }

      await admitTicket(transaction, ticket, now);
      await recordAuditEntry(transaction, {
        actorId: request.actor.id,
        action: 'ticket_admitted_manually',
        venueId: ticket.venueId,
        targetId: ticket.ownerId,
        details: { ticketId, amountCop: ticket.creditCop },
        createdAt: now,
      });
      const decision = { rejectionCode, ticket: { ...ticket, usedAt: now } };
      return recordScan(transaction, scanId, decision, context);
    },
    replay: getScanResult,
  });
}
