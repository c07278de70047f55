import { formatBogotaTime, type Instant } from '../common/bogotaTime';
import { isTimeStepCurrent, parseRotatingCode } from '../common/rotatingCode';
import type { EventStatus } from '../events/schemas';
import { getDoorOpenTime, hasEventEnded, type TicketStatus } from '../tickets/ticketStatus';
import type { DoorScanResult, DoorTicketSummary } from './schemas';

export const REJECTION_CODES = [
  'malformed_code',
  'unknown_ticket',
  'invalid_signature',
  'wrong_venue',
  'already_used',
  'event_cancelled',
  'ticket_returned',
  'gift_pending',
  'event_ended',
  'door_not_open',
  'code_expired',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

const REJECTION_REASONS: Record<RejectionCode, string> = {
  malformed_code: 'Not a Cocuyo ticket',
  unknown_ticket: 'Unknown ticket',
  invalid_signature: 'Invalid code',
  wrong_venue: 'Ticket is for another venue',
  already_used: 'Already used',
  event_cancelled: 'Event was cancelled',
  ticket_returned: 'Ticket was returned',
  gift_pending: 'Ticket is a pending gift',
  event_ended: 'Event has ended',
  door_not_open: 'Too early for this event',
  code_expired: 'Code has expired',
};

export interface AdmissionTicket {
  venueId: string;
  status: TicketStatus;
  event: { status: EventStatus; startsAt: Instant; endsAt: Instant };
}

export interface AdmissionContext {
  staffVenueId: string;
  now: Date;
}

export interface ScannedCode {
  timeStep: number;
  isSignatureValid: boolean;
}

/** Every rotation of a ticket's code has the same id. */
export function getCodeId(payload: string): string {
  return parseRotatingCode(payload)?.itemId ?? payload;
}

/** Returns why `ticket` cannot be admitted, whichever way it is presented, or `null` to admit. */
export function findTicketRejection(
  ticket: AdmissionTicket,
  { staffVenueId, now }: AdmissionContext,
): RejectionCode | null {
  if (ticket.venueId !== staffVenueId) return 'wrong_venue';
  if (ticket.status === 'used') return 'already_used';
  if (ticket.event.status === 'cancelled') return 'event_cancelled';
  if (ticket.status === 'returned') return 'ticket_returned';
  if (ticket.status === 'gifted_pending') return 'gift_pending';
  if (ticket.status === 'expired' || hasEventEnded(ticket.event, now)) return 'event_ended';
  if (now < getDoorOpenTime(ticket.event)) return 'door_not_open';
  return null;
}

/**
 * Returns why a scanned code does not admit `ticket`, or `null` to admit. The code's age is checked
 * last, so that an old screenshot of a used ticket reports when the ticket was used.
 */
export function findScanRejection(
  ticket: AdmissionTicket,
  code: ScannedCode,
  context: AdmissionContext,
): RejectionCode | null {
  if (!code.isSignatureValid) return 'invalid_signature';
  const ticketRejection = findTicketRejection(ticket, context);
  if (ticketRejection) return ticketRejection;
  return isTimeStepCurrent(code.timeStep, context.now) ? null : 'code_expired';
}

/** Returns the English text of a rejection. */
export function formatRejectionReason(code: RejectionCode, usedAt: Instant | null): string {
  const reason = REJECTION_REASONS[code];
  return code === 'already_used' && usedAt ? `${reason} at ${formatBogotaTime(usedAt)}` : reason;
}

/** The result names the holder only for a genuine code, and only to the ticket's own venue. */
export function createScanResult(
  code: RejectionCode | null,
  ticket?: DoorTicketSummary,
): DoorScanResult {
  if (code === null) return { result: 'ADMIT', ticket };
  const reason = formatRejectionReason(code, ticket?.usedAt ?? null);
  const isTicketHidden = code === 'invalid_signature' || code === 'wrong_venue';
  return { result: 'REJECT', code, reason, ticket: isTicketHidden ? undefined : ticket };
}
