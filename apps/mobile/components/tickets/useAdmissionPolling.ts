import { MINUTE_MS } from '@cocuyo/core';
import { useIsOnline, usePolling, useServerTime } from '../../hooks';
import type { CachedTicket } from '../../store/ticketsApi';
import { isTicketAdmissible } from './ticketGroups';

const POLL_INTERVAL_MS = 5_000;

/**
 * Refetches `tickets` while the door can admit one of them. The guest may lose the signal inside,
 * so this is when the phone learns of the cover credit and schedules its reminder.
 */
export function useAdmissionPolling(tickets: CachedTicket[], refetchTickets: () => void): void {
  const isOnline = useIsOnline();
  const now = useServerTime(MINUTE_MS);
  const canBeAdmitted = tickets.some((ticket) => isTicketAdmissible(ticket, now));
  usePolling(() => isOnline && canBeAdmitted && refetchTickets(), POLL_INTERVAL_MS);
}
