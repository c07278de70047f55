import {
  getDoorOpenTime,
  getEffectiveTicketStatus,
  isTicketUpcoming,
  toEpochMs,
} from '@cocuyo/core';
import type { CachedTicket } from '../../store/ticketsApi';

/** The tickets of one event, which lists show as one pass. `id` is the event's. */
export interface TicketGroup {
  id: string;
  tickets: CachedTicket[];
  /** The ticket that the pass shows and opens: the first active one, if any. */
  primaryTicket: CachedTicket;
}

// The id breaks ties, so that "2 of 4" is the same ticket after every sync.
function compareTickets(first: CachedTicket, second: CachedTicket): number {
  return (
    toEpochMs(first.event.startsAt) - toEpochMs(second.event.startsAt) ||
    first.id.localeCompare(second.id)
  );
}

function groupByEvent(tickets: CachedTicket[]): TicketGroup[] {
  const groups = new Map<string, TicketGroup>();
  for (const ticket of [...tickets].sort(compareTickets)) {
    const group = groups.get(ticket.eventId) ?? {
      id: ticket.eventId,
      tickets: [],
      primaryTicket: ticket,
    };
    group.tickets.push(ticket);
    if (ticket.status === 'active' && group.primaryTicket.status !== 'active')
      group.primaryTicket = ticket;
    groups.set(group.id, group);
  }
  return [...groups.values()];
}

/** Returns the groups whose event has not ended, soonest first. */
export function groupUpcomingTickets(upcomingTickets: CachedTicket[], now: Date): TicketGroup[] {
  return groupByEvent(upcomingTickets.filter((ticket) => isTicketUpcoming(ticket, now)));
}

/** Whether `ticket` is active and its door is open at `now`. */
export function isTicketAdmissible(ticket: CachedTicket, now: Date): boolean {
  return getEffectiveTicketStatus(ticket, now) === 'active' && now >= getDoorOpenTime(ticket.event);
}

export function findAdmissibleGroup(
  upcomingGroups: TicketGroup[],
  now: Date,
): TicketGroup | undefined {
  return upcomingGroups.find(({ primaryTicket }) => isTicketAdmissible(primaryTicket, now));
}

/** Returns the past groups, latest first, including tickets that ended after the last sync. */
export function groupPastTickets(
  pastTickets: CachedTicket[],
  upcomingTickets: CachedTicket[],
  now: Date,
): TicketGroup[] {
  const pastIds = new Set(pastTickets.map(({ id }) => id));
  const endedTickets = upcomingTickets.filter(
    (ticket) => !isTicketUpcoming(ticket, now) && !pastIds.has(ticket.id),
  );
  return groupByEvent([...endedTickets, ...pastTickets]).reverse();
}
