import type { InboxNotification, MarkNotificationsReadRequest, Page } from '@cocuyo/core';
import { api } from './api';
import { type Cursor, CURSOR_PAGINATION } from './pagination';

// Small, because the push service polls this query.
const PAGE_SIZE = 20;

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNotifications: build.infiniteQuery<Page<InboxNotification>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/notifications',
        params: { cursor: pageParam, limit: PAGE_SIZE },
      }),
      providesTags: ['Notifications'],
    }),
    markNotificationsRead: build.mutation<unknown, MarkNotificationsReadRequest>({
      query: (body) => ({ url: '/notifications/read', method: 'POST', body }),
      invalidatesTags: ['Notifications'],
    }),
  }),
});

export const { useGetNotificationsInfiniteQuery, useMarkNotificationsReadMutation } =
  notificationsApi;
