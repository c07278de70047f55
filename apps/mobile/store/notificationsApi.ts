import type { InboxNotification, MarkNotificationsReadRequest, Page } from '@cocuyo/core';
import { api } from './api';
import { type Cursor, CURSOR_PAGINATION } from './pagination';

// Small, because the push service polls this query.
const PAGE_SIZE = 20;

/** What to refetch when a notification arrives. */
export const TAGS_CHANGED_BY_NOTIFICATION = [
  'Events',
  'Gifts',
  'Reservations',
  'Tickets',
  'Vouchers',
  'Wallet',
] as const;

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
      // The inbox screen can load a notification before the push service has delivered it.
      invalidatesTags: ['Notifications', ...TAGS_CHANGED_BY_NOTIFICATION],
    }),
  }),
});

export const { useGetNotificationsInfiniteQuery, useMarkNotificationsReadMutation } =
  notificationsApi;
