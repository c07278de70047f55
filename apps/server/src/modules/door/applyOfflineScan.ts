import {
  findOfflineRejection,
  type OfflineScan,
  type OfflineScanOutcome,
  parseRotatingCode,
  toConflictReason,
} from '@cocuyo/core';
import { min } from 'date-fns/min';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connectDatabase';
import type { Transaction } from '../../database/runTransaction';
import type { Actor } from '../accounts/sessions';
import { runIdempotently } from '../idempotency/runIdempotently';
import { verifyCodeSignature } from '../tickets/qrSecrets';
import { admitTicket } from './admitTicket';
import { lockDoorTicket } from './doorTicket';
import {
  createScanContext,
  getScanResult,
  recordScan,
  type ScanContext,
  type ScanDecision,
  toScanRequest,
} from './scanRecords';
import { doorScans, offlineAdmissions } from './tables';

interface UploadedScan {
  payload: string;
  /** `now` is the time of the scan. */
  context: ScanContext;
  uploaderId: string;
  uploadedAt: Date;
}

/** Repeats the scanner's checks on the ticket's current state, then admits or records a conflict. */
async function reconcileScan(
  transaction: Transaction,
  scanId: string,
  { payload, context, uploaderId, uploadedAt }: UploadedScan,
): Promise<ScanDecision> {
  const code = parseRotatingCode(payload);
  const ticket = code && (await lockDoorTicket(transaction, code.itemId));
  if (!code || ticket?.venueId !== context.staffVenueId) {
    return { rejectionCode: 'unknown_ticket' };
  }

  const scannedCode = { ...code, isSignatureValid: verifyCodeSignature(ticket.qrSecret, code) };
  const rejectionCode = findOfflineRejection(ticket, scannedCode, context, uploadedAt);
  if (rejectionCode === null) {
    await admitTicket(transaction, ticket, context.now);
  }
  await transaction.insert(offlineAdmissions).values({
    id: scanId,
    ticketId: ticket.id,
    eventId: ticket.eventId,
    venueId: ticket.venueId,
    staffId: context.staffId,
    uploaderId,
    conflictReason: rejectionCode && toConflictReason(rejectionCode),
    otherAdmissionAt: ticket.usedAt,
    scannedAt: context.now,
    uploadedAt,
  });
  return { rejectionCode, ticket };
}

function toOutcome({ rejectionCode, ticket }: ScanDecision): OfflineScanOutcome {
  if (!ticket) return 'invalid';
  return rejectionCode ? 'conflict' : 'admitted';
}

/** Returns the outcome of a scan that was uploaded before, or that its live request admitted. */
async function findFinalOutcome(
  transaction: Transaction,
  scanId: string,
): Promise<OfflineScanOutcome | undefined> {
  // Serializes concurrent uploads of one scan.
  await transaction.select().from(doorScans).where(eq(doorScans.id, scanId)).for('update');
  const [admission] = await transaction
    .select()
    .from(offlineAdmissions)
    .where(eq(offlineAdmissions.id, scanId));
  if (admission) {
    return admission.conflictReason ? 'conflict' : 'admitted';
  }
  const { result } = await getScanResult(transaction, scanId);
  return result === 'ADMIT' ? 'admitted' : undefined;
}

/** Applies an offline admission once, whether it or its timed-out live request arrives first. */
export function applyOfflineScan(
  database: Database,
  uploader: Actor,
  { payload, idempotencyKey, staffId, scannedAt }: OfflineScan,
  now: Date,
): Promise<OfflineScanOutcome> {
  const staff = { ...uploader, id: staffId };
  const context = createScanContext(staff, min([scannedAt, now]));
  const scan = { payload, context, uploaderId: uploader.id, uploadedAt: now };

  return runIdempotently(database, toScanRequest(staff, idempotencyKey, payload), {
    async execute(transaction, scanId) {
      const decision = await reconcileScan(transaction, scanId, scan);
      await recordScan(transaction, scanId, decision, context);
      return toOutcome(decision);
    },
    // A live REJECT that the scanner never received is not final, because the guest is inside.
    async replay(transaction, scanId) {
      const finalOutcome = await findFinalOutcome(transaction, scanId);
      return finalOutcome ?? toOutcome(await reconcileScan(transaction, scanId, scan));
    },
  });
}
