import { HOUR_MS, type Instant, toEpochMs } from '../common/bogotaTime';
import { DOOR_OPEN_LEAD_HOURS } from '../events/limits';

export const TICKET_STATUSES = ['active', 'used', 'returned', 'gifted_pending', 'expired'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export function hasEventEnded(event: { endsAt: Instant }, now: Date): boolean {
  return now.getTime() >= toEpochMs(event.endsAt);
}

export function getDoorOpenTime(event: { startsAt: Instant }): Date {
  return new Date(toEpochMs(event.startsAt) - DOOR_OPEN_LEAD_HOURS * HOUR_MS);
}

/** `expired` is derived from the time, so it is also right in an offline cache. */
export function getEffectiveTicketStatus(
  ticket: { status: TicketStatus; event: { endsAt: Instant } },
  now: Date,
): TicketStatus {
  return ticket.status === 'active' && hasEventEnded(ticket.event, now) ? 'expired' : ticket.status;
}

/** A used ticket stays upcoming until its event ends, because it carries the cover credit. */
export function isTicketUpcoming(
  ticket: { status: TicketStatus; event: { endsAt: Instant } },
  now: Date,
): boolean {
  return ticket.status !== 'returned' && !hasEventEnded(ticket.event, now);
}
