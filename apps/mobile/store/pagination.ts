import { MAX_PAGE_SIZE, type Page } from '@cocuyo/core';
import type { ApiRequest } from '../services/api/apiClient';
import type { RequestError } from '../services/api/requestError';

export type Cursor = string | null;

export type QueryResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: RequestError };
export type SendRequest = (
  request: ApiRequest,
) => QueryResult<unknown> | PromiseLike<QueryResult<unknown>>;

/** The `infiniteQueryOptions` of every list that loads as it scrolls. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] | undefined {
  return data?.pages.flatMap((page) => page.items);
}

/** Follows `nextCursor` to the last page, for a `queryFn` that needs the whole list. */
export async function fetchAllPages<Item>(
  sendRequest: SendRequest,
  { url, params }: ApiRequest,
): Promise<QueryResult<Item[]>> {
  const items: Item[] = [];
  let cursor: Cursor = null;
  do {
    const result = await sendRequest({ url, params: { ...params, cursor, limit: MAX_PAGE_SIZE } });
    if (result.error) return { error: result.error };
    const page = result.data as Page<Item>;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { data: items };
}
