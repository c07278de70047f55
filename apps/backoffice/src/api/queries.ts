import type { Page, User } from '@cocuyo/core';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { apiClient } from './apiClient';
import { getSessionToken } from './sessionToken';

type QueryParameters = Record<string, string | number | undefined>;

interface QueryOptions {
  refetchInterval?: number;
  gcTime?: number;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Polls while the tab is visible, for data that other people change. */
export const LIVE_QUERY_OPTIONS: QueryOptions = { refetchInterval: 5_000 };

export function useApiQuery<Data>(
  path: string,
  params?: QueryParameters,
  options?: QueryOptions,
): UseQueryResult<Data> {
  return useQuery({
    ...options,
    queryKey: [path, params],
    queryFn: async ({ signal }) => (await apiClient.get<Data>(path, { params, signal })).data,
  });
}

/** `data` holds the items of every page loaded so far. */
export function usePagedQuery<Item>(
  path: string,
  params?: QueryParameters,
  options?: QueryOptions,
): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryKey: [path, params, 'pages'],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await apiClient.get<Page<Item>>(path, { params: { ...params, cursor }, signal })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** `data` is `null` when nobody is signed in. */
export function useSessionUser(): UseQueryResult<User | null> {
  return useQuery({
    queryKey: ['/me'],
    queryFn: async () => (getSessionToken() ? (await apiClient.get<User>('/me')).data : null),
    refetchOnMount: false,
  });
}

export function useIsAdmin(): boolean {
  return useSessionUser().data?.role === 'admin';
}
