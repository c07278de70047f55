import type { ClaimCodeRequest, Gift, GiftRequest, Page } from '@cocuyo/core';
import { api, type IdempotentRequest } from './api';
import { type Cursor, CURSOR_PAGINATION } from './pagination';
import { ticketsApi } from './ticketsApi';

/** What to refetch when a gift is sent or ends, or when verifying an address delivers gifts. */
export const TAGS_CHANGED_BY_GIFT = ['Gifts', 'Tickets', 'Vouchers', 'Wallet'] as const;

export type GiftAction = 'accept' | 'decline' | 'cancel';

export const giftsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getGifts: build.infiniteQuery<Page<Gift>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/gifts', params: { cursor: pageParam } }),
      providesTags: ['Gifts'],
    }),
    sendGift: build.mutation<Gift, IdempotentRequest<GiftRequest>>({
      async queryFn(request, { dispatch }, _options, sendRequest) {
        const { data, error } = await sendRequest({ url: '/gifts', method: 'POST', ...request });
        if (error) return { error };
        const gift = data as Gift;
        // The ticket's code is already revoked, so it is hidden even if the next sync fails.
        dispatch(
          ticketsApi.util.updateQueryData('getUpcomingTickets', undefined, (tickets) => {
            const ticket = tickets.find(({ id }) => id === gift.itemId);
            if (ticket && gift.status === 'sent') ticket.status = 'gifted_pending';
          }),
        );
        return { data: gift };
      },
      invalidatesTags: TAGS_CHANGED_BY_GIFT,
    }),
    resolveGift: build.mutation<Gift, { giftId: string; action: GiftAction }>({
      query: ({ giftId, action }) => ({ url: `/gifts/${giftId}/${action}`, method: 'POST' }),
      invalidatesTags: TAGS_CHANGED_BY_GIFT,
    }),
    redeemClaimCode: build.mutation<Gift, ClaimCodeRequest>({
      query: (body) => ({ url: '/gifts/redeem-code', method: 'POST', body }),
      invalidatesTags: ['Gifts'],
    }),
  }),
});

export const {
  useGetGiftsInfiniteQuery,
  useSendGiftMutation,
  useResolveGiftMutation,
  useRedeemClaimCodeMutation,
} = giftsApi;
