import {
  type AdmissionContext,
  type DoorScanRequest,
  type DoorScanResult,
  findScanRejection,
  parseRotatingCode,
} from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { getStaffVenueId } from '../accounts/venueAccess';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { verifyCodeSignature } from '../tickets/qrSecrets';
import { admitTicket } from './admitTicket';
import { lockDoorTicket, type ScanDecision, toScanResult } from './doorTicket';
import { doorScans } from './tables';

async function admitByPayload(
  transaction: Transaction,
  payload: string,
  context: AdmissionContext,
): Promise<ScanDecision> {
  const code = parseRotatingCode(payload);
  if (!code) {
    return { rejectionCode: 'malformed_code' };
  }
  const ticket = await lockDoorTicket(transaction, code.itemId);
  if (!ticket) {
    return { rejectionCode: 'unknown_ticket' };
  }

  const isSignatureValid = verifyCodeSignature(ticket.qrSecret, code);
  const rejectionCode = findScanRejection(ticket, { ...code, isSignatureValid }, context);
  if (rejectionCode === 'invalid_signature' || rejectionCode === 'wrong_venue') {
    // The holder's name is shown only for a genuine code, and only to the ticket's own venue.
    return { rejectionCode };
  }
  if (rejectionCode !== null) {
    return { rejectionCode, ticket };
  }

  await admitTicket(transaction, ticket, context.now);
  return { rejectionCode: null, ticket: { ...ticket, usedAt: context.now } };
}

async function getScanResult(transaction: Transaction, scanId: string): Promise<DoorScanResult> {
  const { ticketId, rejectionCode } = requireRow(
    await transaction.select().from(doorScans).where(eq(doorScans.id, scanId)),
  );
  const ticket = ticketId ? await lockDoorTicket(transaction, ticketId) : undefined;
  return toScanResult({ rejectionCode, ticket });
}

export function scanTicket(
  { database, clock }: Dependencies,
  request: IdempotentRequest<DoorScanRequest>,
): Promise<DoorScanResult> {
  const context = { staffVenueId: getStaffVenueId(request.actor), now: clock.getNow() };

  return runIdempotently(database, request, {
    async execute(transaction, scanId) {
      const decision = await admitByPayload(transaction, request.body.payload, context);
      await transaction.insert(doorScans).values({
        id: scanId,
        venueId: context.staffVenueId,
        staffId: request.actor.id,
        ticketId: decision.ticket?.id,
        rejectionCode: decision.rejectionCode,
        scannedAt: context.now,
      });
      return toScanResult(decision);
    },
    replay: getScanResult,
  });
}
