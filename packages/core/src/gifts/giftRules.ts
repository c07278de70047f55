import { type Instant, toEpochMs } from '../common/bogotaTime';
import { ApiError } from '../errors';
import type { EventStatus } from '../events/schemas';
import { assertEventOpen } from '../purchases/ticketSale';
import type { TicketStatus } from '../tickets/ticketStatus';

export function assertTicketGiftable(
  ticket: { status: TicketStatus; event: { status: EventStatus; endsAt: Instant } },
  now: Date,
): void {
  assertEventOpen(ticket.event, now);
  if (ticket.status !== 'active') {
    throw new ApiError('ticket_not_active');
  }
}

/** A ticket gift expires no later than its event ends. `event` is null for a voucher gift. */
export function getGiftExpiryTime(gift: {
  expiresAt: Date;
  event: { endsAt: Instant } | null;
}): Date {
  const { expiresAt, event } = gift;
  return event ? new Date(Math.min(expiresAt.getTime(), toEpochMs(event.endsAt))) : expiresAt;
}
