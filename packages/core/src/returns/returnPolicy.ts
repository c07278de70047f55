import { HOUR_MS, type Instant, toEpochMs } from '../common/bogotaTime';
import { DOOR_OPEN_LEAD_HOURS } from '../events/limits';
import type { EventStatus } from '../events/schemas';
import type { TicketStatus } from '../tickets/ticketStatus';

export const RETURN_ERROR_CODES = [
  'ticket_not_active',
  'event_cancelled',
  'ticket_not_returnable',
  'return_deadline_passed',
  'max_balance_exceeded',
  'purchaser_max_balance_exceeded',
] as const;
export type ReturnErrorCode = (typeof RETURN_ERROR_CODES)[number];

export interface ReturnTerms {
  returnable: boolean;
  returnDeadlineHours: number;
}

/**
 * Returns the terms of the purchase, unless the event has since moved to another business date:
 * the ticket is then returnable until the door opens.
 */
export function getReturnTerms(
  ticket: ReturnTerms & { dateRevision: number },
  event: { dateRevision: number },
): ReturnTerms {
  return ticket.dateRevision === event.dateRevision
    ? { returnable: ticket.returnable, returnDeadlineHours: ticket.returnDeadlineHours }
    : { returnable: true, returnDeadlineHours: DOOR_OPEN_LEAD_HOURS };
}

/** Returns the first instant at which a return is refused, or `null` if it always is. */
export function getReturnDeadline(
  ticket: ReturnTerms & { event: { startsAt: Instant } },
): Date | null {
  return ticket.returnable
    ? new Date(toEpochMs(ticket.event.startsAt) - ticket.returnDeadlineHours * HOUR_MS)
    : null;
}

/** Returns why the state or terms of `ticket` forbid a return, or `null` if they allow it. */
export function findReturnError(
  ticket: ReturnTerms & { status: TicketStatus; event: { status: EventStatus; startsAt: Instant } },
  now: Date,
): ReturnErrorCode | null {
  if (ticket.status !== 'active') return 'ticket_not_active';
  if (ticket.event.status === 'cancelled') return 'event_cancelled';
  const deadline = getReturnDeadline(ticket);
  if (deadline === null) return 'ticket_not_returnable';
  return now < deadline ? null : 'return_deadline_passed';
}
