import { MINUTE_MS } from '@cocuyo/core';
import { useServerTime } from '../../hooks';
import { PREFER_CACHE } from '../../store/api';
import { flattenPages } from '../../store/pagination';
import { useGetPastTicketsInfiniteQuery, useGetUpcomingTicketsQuery } from '../../store/ticketsApi';
import type { ListQuery } from '../ui';
import { groupPastTickets, groupUpcomingTickets, type TicketGroup } from './ticketGroups';

export const TICKET_PERIODS = ['upcoming', 'past'] as const;
type TicketPeriod = (typeof TICKET_PERIODS)[number];

/** Returns the synced tickets of each period, without a request. */
export function useTicketGroups(): Record<
  TicketPeriod,
  { query: ListQuery; groups: TicketGroup[] | undefined }
> {
  const now = useServerTime(MINUTE_MS);
  const upcomingQuery = useGetUpcomingTicketsQuery(undefined, PREFER_CACHE);
  const pastQuery = useGetPastTicketsInfiniteQuery(undefined, PREFER_CACHE);
  const upcomingTickets = upcomingQuery.data;
  const pastTickets = flattenPages(pastQuery.data);

  return {
    upcoming: {
      query: upcomingQuery,
      groups: upcomingTickets && groupUpcomingTickets(upcomingTickets, now),
    },
    past: {
      query: pastQuery,
      groups: pastTickets && groupPastTickets(pastTickets, upcomingTickets ?? [], now),
    },
  };
}
