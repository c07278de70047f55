import type { ReturnPreview, Ticket } from '@cocuyo/core';
import { api, type IdempotentRequest } from './api';
import { type CachedTicket, cacheTickets } from './ticketsApi';

export const returnsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReturnPreview: build.query<ReturnPreview, string>({
      query: (ticketId) => ({ url: `/tickets/${ticketId}/return-preview` }),
      // The amounts depend on the purchase's other tickets, and the outcome on the time.
      keepUnusedDataFor: 0,
    }),
    returnTicket: build.mutation<CachedTicket, IdempotentRequest<{ ticketId: string }>>({
      async queryFn({ body, idempotencyKey }, queryApi, _options, sendRequest) {
        const url = `/tickets/${body.ticketId}/return`;
        const { data, error } = await sendRequest({ url, method: 'POST', idempotencyKey });
        if (error) return { error };
        await cacheTickets([data as Ticket], queryApi);
        return { data: data as Ticket };
      },
      invalidatesTags: ['Events', 'Tickets', 'Wallet'],
    }),
  }),
});

export const { useGetReturnPreviewQuery, useReturnTicketMutation } = returnsApi;
