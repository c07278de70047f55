import type { Page, Purchase, PurchaseRequest, VoucherPurchaseRequest } from '@cocuyo/core';
import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { api, type IdempotentRequest, TAGS_CHANGED_BY_ORDER } from './api';
import { cacheTickets } from './ticketsApi';

export type PurchaseSummary = Omit<Purchase, 'tickets'>;

/** Stores the tickets of a purchase response, and returns the rest. */
async function receivePurchase(
  response: unknown,
  queryApi: BaseQueryApi,
): Promise<PurchaseSummary> {
  const { tickets, ...purchase } = response as Purchase;
  await cacheTickets(tickets, queryApi);
  return purchase;
}

/** Also caches the purchase, so that its screen shows the result without another request. */
async function receiveNewPurchase(
  response: unknown,
  queryApi: BaseQueryApi,
): Promise<PurchaseSummary> {
  const purchase = await receivePurchase(response, queryApi);
  queryApi.dispatch(
    purchasesApi.util.upsertQueryEntries([
      { endpointName: 'getPurchase', arg: purchase.id, value: purchase },
    ]),
  );
  return purchase;
}

export const purchasesApi = api.injectEndpoints({
  endpoints: (build) => ({
    createPurchase: build.mutation<PurchaseSummary, IdempotentRequest<PurchaseRequest>>({
      async queryFn(request, queryApi, _options, sendRequest) {
        const { data, error } = await sendRequest({
          url: '/purchases',
          method: 'POST',
          ...request,
        });
        return error ? { error } : { data: await receiveNewPurchase(data, queryApi) };
      },
      invalidatesTags: TAGS_CHANGED_BY_ORDER,
    }),
    createVoucherPurchase: build.mutation<
      PurchaseSummary,
      IdempotentRequest<VoucherPurchaseRequest>
    >({
      async queryFn(request, queryApi, _options, sendRequest) {
        const { data, error } = await sendRequest({
          url: '/voucher-purchases',
          method: 'POST',
          ...request,
        });
        return error ? { error } : { data: await receiveNewPurchase(data, queryApi) };
      },
      invalidatesTags: TAGS_CHANGED_BY_ORDER,
    }),
    cancelPurchase: build.mutation<unknown, string>({
      query: (purchaseId) => ({ url: `/purchases/${purchaseId}/cancel`, method: 'POST' }),
      // The purchase screen polls for the outcome, which may be `paid`.
      transformResponse: () => null,
      invalidatesTags: TAGS_CHANGED_BY_ORDER,
    }),
    getPurchase: build.query<PurchaseSummary, string>({
      async queryFn(purchaseId, queryApi, _options, sendRequest) {
        const { data, error } = await sendRequest({ url: `/purchases/${purchaseId}` });
        if (error) return { error };
        const purchase = await receivePurchase(data, queryApi);
        if (purchase.status !== 'pending') {
          queryApi.dispatch(api.util.invalidateTags(TAGS_CHANGED_BY_ORDER));
        }
        return { data: purchase };
      },
    }),
    getPendingPurchases: build.query<PurchaseSummary[], void>({
      query: () => ({ url: '/purchases', params: { status: 'pending' } }),
      transformResponse: (page: Page<Purchase>) => page.items,
      providesTags: ['PendingOrders'],
    }),
  }),
});

export const {
  useCreatePurchaseMutation,
  useCreateVoucherPurchaseMutation,
  useCancelPurchaseMutation,
  useGetPurchaseQuery,
  useGetPendingPurchasesQuery,
} = purchasesApi;
