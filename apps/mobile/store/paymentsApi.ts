import type { Bill, Page, VenueFunds, VenuePayment, VenuePaymentRequest } from '@cocuyo/core';
import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { RequestError } from '../services/api/requestError';
import { api, type IdempotentRequest } from './api';

const RECENT_PAYMENT_COUNT = 20;
const TAGS_CHANGED_BY_PAYMENT = ['Payments', 'Receipts', 'Tickets', 'Vouchers', 'Wallet'] as const;

/** Makes a successful response's QR code available offline, and returns the response. */
async function cachePayment(
  { data, error }: { data?: unknown; error?: RequestError },
  { dispatch, getState }: BaseQueryApi,
): Promise<{ data: VenuePayment } | { error: RequestError }> {
  if (error) return { error };
  const payment = data as VenuePayment;

  // A sync that started before the payment was made would otherwise remove it.
  await dispatch(paymentsApi.util.getRunningQueryThunk('getRecentPayments', undefined));

  const selectRecent = paymentsApi.endpoints.getRecentPayments.select();
  const cachedPayments = selectRecent(getState() as Parameters<typeof selectRecent>[0]).data ?? [];
  const value = [payment, ...cachedPayments.filter(({ id }) => id !== payment.id)];
  dispatch(
    paymentsApi.util.upsertQueryEntries([
      { endpointName: 'getRecentPayments', arg: undefined, value },
    ]),
  );
  return { data: payment };
}

export const paymentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getVenueFunds: build.query<VenueFunds, string>({
      query: (venueId) => ({ url: `/venues/${venueId}/funds` }),
      providesTags: ['Wallet'],
      keepUnusedDataFor: 0,
    }),
    getBill: build.query<Bill, string>({
      // `billId` can come from a deep link.
      query: (billId) => ({ url: `/bills/${encodeURIComponent(billId)}` }),
      providesTags: ['Payments'],
      keepUnusedDataFor: 0,
    }),
    createPayment: build.mutation<VenuePayment, IdempotentRequest<VenuePaymentRequest>>({
      queryFn: async (request, queryApi, _options, sendRequest) =>
        cachePayment(await sendRequest({ url: '/payments', method: 'POST', ...request }), queryApi),
      invalidatesTags: TAGS_CHANGED_BY_PAYMENT,
    }),
    resolvePayment: build.mutation<VenuePayment, string>({
      queryFn: async (idempotencyKey, queryApi, _options, sendRequest) =>
        cachePayment(
          await sendRequest({ url: '/payments/resolve', method: 'POST', idempotencyKey }),
          queryApi,
        ),
      invalidatesTags: TAGS_CHANGED_BY_PAYMENT,
    }),
    getRecentPayments: build.query<VenuePayment[], void>({
      query: () => ({ url: '/payments', params: { limit: RECENT_PAYMENT_COUNT } }),
      transformResponse: (page: Page<VenuePayment>) => page.items,
      providesTags: ['Payments'],
    }),
    getPayment: build.query<VenuePayment, string>({
      query: (paymentId) => ({ url: `/payments/${paymentId}` }),
    }),
  }),
});

export const {
  useGetVenueFundsQuery,
  useGetBillQuery,
  useCreatePaymentMutation,
  useResolvePaymentMutation,
  useGetRecentPaymentsQuery,
  useGetPaymentQuery,
} = paymentsApi;
