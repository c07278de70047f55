import type { Page, Ticket } from '@cocuyo/core';
import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { api } from './api';
import { type Cursor, CURSOR_PAGINATION, fetchAllPages } from './pagination';
import { collectQrSecrets, omitQrSecret } from './qrSecrets';
import type { StoreDependencies } from './storeDependencies';

export const TICKET_SECRET_NAMESPACE = 'ticket';

export type CachedTicket = Omit<Ticket, 'qrSecret'>;

export const ticketsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getUpcomingTickets: build.query<CachedTicket[], void>({
      async queryFn(_argument, { extra }, _options, sendRequest) {
        const request = { url: '/tickets', params: { period: 'upcoming' } };
        const { data: tickets, error } = await fetchAllPages<Ticket>(sendRequest, request);
        if (error) return { error };
        const { storage } = extra as StoreDependencies;
        await storage.secrets.replace(TICKET_SECRET_NAMESPACE, collectQrSecrets(tickets));
        return { data: tickets.map(omitQrSecret) };
      },
      providesTags: ['Tickets'],
    }),
    getPastTickets: build.infiniteQuery<Page<CachedTicket>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/tickets',
        params: { period: 'past', cursor: pageParam },
      }),
      transformResponse: (page: Page<Ticket>) => ({ ...page, items: page.items.map(omitQrSecret) }),
      providesTags: ['Tickets'],
    }),
  }),
});

export const { useGetUpcomingTicketsQuery, useGetPastTicketsInfiniteQuery } = ticketsApi;

/**
 * Makes `tickets` available offline without another request. A `queryFn` that receives new tickets
 * awaits this before it returns, so that no screen reports success before they are stored.
 * The caller then invalidates `Tickets`, to repeat the sync that this aborts.
 */
export async function cacheTickets(
  tickets: Ticket[],
  { dispatch, getState, extra }: BaseQueryApi,
): Promise<void> {
  if (tickets.length === 0) return;
  // A sync that started before the tickets were issued would delete them, and it may be hanging.
  dispatch(ticketsApi.util.getRunningQueryThunk('getUpcomingTickets', undefined))?.abort();

  const { storage } = extra as StoreDependencies;
  await storage.secrets.write(TICKET_SECRET_NAMESPACE, collectQrSecrets(tickets));

  const selectUpcoming = ticketsApi.endpoints.getUpcomingTickets.select();
  const cachedTickets =
    selectUpcoming(getState() as Parameters<typeof selectUpcoming>[0]).data ?? [];
  const otherTickets = cachedTickets.filter(
    ({ id }) => !tickets.some((ticket) => ticket.id === id),
  );
  const value = [...otherTickets, ...tickets.map(omitQrSecret)];
  dispatch(
    ticketsApi.util.upsertQueryEntries([
      { endpointName: 'getUpcomingTickets', arg: undefined, value },
    ]),
  );
}
