import {
  type AdmissionContext,
  createScanResult,
  type DoorScanResult,
  getCodeId,
  type RejectionCode,
} from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { prepareInsert } from '../../database/prepareInsert';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import type { Actor } from '../accounts/sessions';
import { getStaffVenueId } from '../accounts/venueAccess';
import type { IdempotentRequest } from '../idempotency/runIdempotently';
import { type DoorTicket, lockDoorTicket, toTicketSummary } from './doorTicket';
import { doorScans } from './tables';

export interface ScanContext extends AdmissionContext {
  staffId: string;
}

export interface ScanDecision {
  rejectionCode: RejectionCode | null;
  ticket?: DoorTicket;
}

export function createScanContext(actor: Actor, now: Date): ScanContext {
  return { staffId: actor.id, staffVenueId: getStaffVenueId(actor), now };
}

/**
 * Identifies a scan by its key and ticket. The live request, a retry with a later rotation of the
 * code and the upload from the offline queue are therefore one operation.
 */
export function toScanRequest(
  actor: Actor,
  idempotencyKey: string | undefined,
  payload: string,
): IdempotentRequest {
  const headers = { 'idempotency-key': idempotencyKey };
  return { actor, url: '/door/scan', headers, body: getCodeId(payload) };
}

function toScanResult({ rejectionCode, ticket }: ScanDecision): DoorScanResult {
  return createScanResult(rejectionCode, ticket && toTicketSummary(ticket));
}

const insertDoorScans = prepareInsert(doorScans);

export async function recordScan(
  transaction: Transaction,
  scanId: string,
  decision: ScanDecision,
  { staffId, staffVenueId, now }: ScanContext,
): Promise<DoorScanResult> {
  await insertDoorScans(transaction, [
    {
      id: scanId,
      venueId: staffVenueId,
      staffId,
      ticketId: decision.ticket?.id ?? null,
      rejectionCode: decision.rejectionCode,
      scannedAt: now,
    },
  ]);
  return toScanResult(decision);
}

export async function getScanResult(
  transaction: Transaction,
  scanId: string,
): Promise<DoorScanResult> {
  const { ticketId, rejectionCode } = requireRow(
    await transaction.select().from(doorScans).where(eq(doorScans.id, scanId)),
  );
  const ticket = ticketId ? await lockDoorTicket(transaction, ticketId) : undefined;
  return toScanResult({ rejectionCode, ticket });
}
