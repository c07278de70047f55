import type { Bill, Page, VenueFunds, VenuePayment, VenuePaymentRequest } from '@cocuyo/core';
import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { api, type IdempotentRequest } from './api';

const RECENT_PAYMENT_COUNT = 20;

/** Makes the payment's QR code available offline without another request. */
async function cachePayment(
  payment: VenuePayment,
  { dispatch, getState }: BaseQueryApi,
): Promise<void> {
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
      async queryFn(request, queryApi, _options, sendRequest) {
        const { data, error } = await sendRequest({ url: '/payments', method: 'POST', ...request });
        if (error) return { error };
        const payment = data as VenuePayment;
        await cachePayment(payment, queryApi);
        return { data: payment };
      },
      invalidatesTags: ['Payments', 'Receipts', 'Tickets', 'Vouchers', 'Wallet'],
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
  useGetRecentPaymentsQuery,
  useGetPaymentQuery,
} = paymentsApi;
