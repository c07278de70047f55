import type { ListedVenue, Page, PageQuery, Venue, VenueEvent, VenueListQuery } from '@cocuyo/core';
import { api } from './api';
import { type Cursor, CURSOR_PAGINATION, fetchAllPages } from './pagination';

export type VenueFilter = Omit<VenueListQuery, keyof PageQuery>;

export const venuesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getVenues: build.infiniteQuery<Page<ListedVenue>, VenueFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/venues',
        params: { ...queryArg, cursor: pageParam },
      }),
    }),
    getVenue: build.query<Venue, string>({
      query: (venueId) => ({ url: `/venues/${venueId}` }),
    }),
    getVenueEvents: build.query<VenueEvent[], string>({
      queryFn: (venueId, _api, _options, sendRequest) =>
        fetchAllPages<VenueEvent>(sendRequest, { url: '/events', params: { venueId } }),
      providesTags: ['Events'],
    }),
    getEvent: build.query<VenueEvent, string>({
      query: (eventId) => ({ url: `/events/${eventId}` }),
      providesTags: ['Events'],
    }),
  }),
});

export const {
  useGetVenuesInfiniteQuery,
  useGetVenueQuery,
  useGetVenueEventsQuery,
  useGetEventQuery,
} = venuesApi;
