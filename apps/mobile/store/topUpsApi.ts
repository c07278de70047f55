import type { Page, TopUp, TopUpRequest } from '@cocuyo/core';
import { api, type IdempotentRequest } from './api';

const TAGS_CHANGED_BY_TOP_UP = ['PendingOrders', 'Wallet'] as const;

export const topUpsApi = api.injectEndpoints({
  endpoints: (build) => ({
    createTopUp: build.mutation<TopUp, IdempotentRequest<TopUpRequest>>({
      query: (request) => ({ url: '/topups', method: 'POST', ...request }),
      invalidatesTags: TAGS_CHANGED_BY_TOP_UP,
    }),
    cancelTopUp: build.mutation<TopUp, string>({
      query: (topUpId) => ({ url: `/topups/${topUpId}/cancel`, method: 'POST' }),
      invalidatesTags: TAGS_CHANGED_BY_TOP_UP,
    }),
    getTopUp: build.query<TopUp, string>({
      async queryFn(topUpId, { dispatch }, _options, sendRequest) {
        const { data, error } = await sendRequest({ url: `/topups/${topUpId}` });
        if (error) return { error };
        const topUp = data as TopUp;
        if (topUp.status !== 'pending')
          dispatch(api.util.invalidateTags([...TAGS_CHANGED_BY_TOP_UP]));
        return { data: topUp };
      },
    }),
    getPendingTopUps: build.query<TopUp[], void>({
      query: () => ({ url: '/topups', params: { status: 'pending' } }),
      transformResponse: (page: Page<TopUp>) => page.items,
      providesTags: ['PendingOrders'],
    }),
  }),
});

export const {
  useCreateTopUpMutation,
  useCancelTopUpMutation,
  useGetTopUpQuery,
  useGetPendingTopUpsQuery,
} = topUpsApi;
