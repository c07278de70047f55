import type { Page, Venue, VenueEvent } from '@cocuyo/core';
import { api } from './api';
import { type Cursor, CURSOR_PAGINATION, fetchAllPages } from './pagination';

export const venuesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getVenues: build.infiniteQuery<Page<Venue>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/venues', params: { cursor: pageParam } }),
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
