import type { Instant } from '../common/bogotaTime';
import { hasEventEnded } from '../tickets/ticketStatus';

/** Credit is unusable from `endsAt`, whether or not the ledger has recorded its lapse yet. */
export function getUsableCreditCop(
  ticket: { creditRemainingCop: number; event: { endsAt: Instant } },
  now: Date,
): number {
  return hasEventEnded(ticket.event, now) ? 0 : ticket.creditRemainingCop;
}
