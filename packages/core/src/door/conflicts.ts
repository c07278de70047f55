import {
  type AdmissionContext,
  type AdmissionTicket,
  findScanRejection,
  type RejectionCode,
  type ScannedCode,
} from './admission';
import { MAX_OFFLINE_SCAN_AGE_MS } from './limits';

export const CONFLICT_REASONS = [
  'admitted_twice',
  'ticket_gifted',
  'ticket_returned',
  'event_cancelled',
  'invalid_time',
] as const;
export type ConflictReason = (typeof CONFLICT_REASONS)[number];

const CONFLICT_REASONS_BY_REJECTION: Partial<Record<RejectionCode, ConflictReason>> = {
  already_used: 'admitted_twice',
  // The scanner verified the signature, and only a gift replaces a ticket's secret.
  invalid_signature: 'ticket_gifted',
  gift_pending: 'ticket_gifted',
  ticket_returned: 'ticket_returned',
  event_cancelled: 'event_cancelled',
};

/** Returns why an uploaded scan does not admit `ticket`. `scanContext.now` is the scan's time. */
export function findOfflineRejection(
  ticket: AdmissionTicket,
  code: ScannedCode,
  scanContext: AdmissionContext,
  uploadedAt: Date,
): RejectionCode | null {
  const scanAgeMs = uploadedAt.getTime() - scanContext.now.getTime();
  const ageRejection = scanAgeMs > MAX_OFFLINE_SCAN_AGE_MS ? 'code_expired' : null;
  return findScanRejection(ticket, code, scanContext) ?? ageRejection;
}

/** Explains the server's rejection of a scan that the scanner had admitted offline. */
export function toConflictReason(rejectionCode: RejectionCode): ConflictReason {
  return CONFLICT_REASONS_BY_REJECTION[rejectionCode] ?? 'invalid_time';
}
