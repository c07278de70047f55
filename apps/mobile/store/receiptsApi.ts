import type {
  ClaimReceiptRequest,
  ClaimReceiptResponse,
  Page,
  Receipt,
  ReceiptDetail,
} from '@cocuyo/core';
import { api, type IdempotentRequest } from './api';
import { type Cursor, CURSOR_PAGINATION } from './pagination';

export const receiptsApi = api.injectEndpoints({
  endpoints: (build) => ({
    claimReceipt: build.mutation<ClaimReceiptResponse, IdempotentRequest<ClaimReceiptRequest>>({
      query: (request) => ({ url: '/receipts/claim', method: 'POST', ...request }),
      invalidatesTags: (response) => (response ? ['Receipts', 'Wallet'] : []),
    }),
    getReceipts: build.infiniteQuery<Page<Receipt>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/receipts', params: { cursor: pageParam } }),
      providesTags: ['Receipts'],
    }),
    getReceipt: build.query<ReceiptDetail, string>({
      query: (receiptId) => ({ url: `/receipts/${receiptId}` }),
      providesTags: ['Receipts'],
    }),
  }),
});

export const { useClaimReceiptMutation, useGetReceiptsInfiniteQuery, useGetReceiptQuery } =
  receiptsApi;
