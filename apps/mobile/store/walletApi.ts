import type { LedgerEntry, Page, Wallet } from '@cocuyo/core';
import { api } from './api';
import { type Cursor, CURSOR_PAGINATION } from './pagination';

export const walletApi = api.injectEndpoints({
  endpoints: (build) => ({
    getWallet: build.query<Wallet, void>({
      query: () => ({ url: '/wallet' }),
      providesTags: ['Wallet'],
    }),
    getLedgerEntries: build.infiniteQuery<Page<LedgerEntry>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/wallet/ledger', params: { cursor: pageParam } }),
      providesTags: ['Wallet'],
    }),
  }),
});

export const { useGetWalletQuery, useGetLedgerEntriesInfiniteQuery } = walletApi;
