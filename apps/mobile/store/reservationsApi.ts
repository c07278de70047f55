import type { Page, Reservation, ReservationRequest } from '@cocuyo/core';
import { api, type IdempotentRequest } from './api';
import { type Cursor, CURSOR_PAGINATION, fetchAllPages } from './pagination';

export const reservationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getUpcomingReservations: build.query<Reservation[], void>({
      queryFn: (_argument, _api, _options, sendRequest) =>
        fetchAllPages<Reservation>(sendRequest, {
          url: '/reservations',
          params: { period: 'upcoming' },
        }),
      providesTags: ['Reservations'],
    }),
    getPastReservations: build.infiniteQuery<Page<Reservation>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/reservations',
        params: { period: 'past', cursor: pageParam },
      }),
      providesTags: ['Reservations'],
    }),
    createReservation: build.mutation<Reservation, IdempotentRequest<ReservationRequest>>({
      query: (request) => ({ url: '/reservations', method: 'POST', ...request }),
      invalidatesTags: ['Reservations'],
    }),
    cancelReservation: build.mutation<Reservation, string>({
      query: (reservationId) => ({ url: `/reservations/${reservationId}/cancel`, method: 'POST' }),
      invalidatesTags: ['Reservations'],
    }),
  }),
});

export const {
  useGetUpcomingReservationsQuery,
  useGetPastReservationsInfiniteQuery,
  useCreateReservationMutation,
  useCancelReservationMutation,
} = reservationsApi;
