import {
  type AskRequest,
  type AskResponse,
  type Directions,
  type GeocodeResult,
  type ListedEvent,
  type ListedVenue,
  MAX_PAGE_SIZE,
  type Page,
} from '@cocuyo/core';
import { api } from './api';
import { type Cursor, CURSOR_PAGINATION, fetchAllPages } from './pagination';
import type { VenueFilter } from './venuesApi';

export const exploreApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEvents: build.infiniteQuery<Page<ListedEvent>, VenueFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/events',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Events'],
    }),
    /** With `nearby`, every venue in the radius. Otherwise the page nearest to `lat` and `lng`. */
    getMapVenues: build.query<ListedVenue[], VenueFilter>({
      async queryFn(filter, _api, _options, sendRequest) {
        const request = { url: '/venues', params: { ...filter, limit: MAX_PAGE_SIZE } };
        if (filter.nearby) return fetchAllPages<ListedVenue>(sendRequest, request);
        const { data, error } = await sendRequest(request);
        return error ? { error } : { data: (data as Page<ListedVenue>).items };
      },
    }),
    geocodeText: build.query<GeocodeResult[], string>({
      query: (query) => ({ url: '/geocode', params: { query } }),
      transformResponse: (page: Page<GeocodeResult>) => page.items,
    }),
    getDirections: build.query<Directions, string>({
      query: (venueId) => ({ url: `/venues/${venueId}/directions` }),
    }),
    askQuestion: build.query<AskResponse, AskRequest>({
      query: (body) => ({ url: '/ask', method: 'POST', body }),
    }),
  }),
});

export const {
  useGetEventsInfiniteQuery,
  useGetMapVenuesQuery,
  useGeocodeTextQuery,
  useGetDirectionsQuery,
  useAskQuestionQuery,
} = exploreApi;
