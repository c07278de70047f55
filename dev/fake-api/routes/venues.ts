import {
  createPageSchema,
  eventListQuerySchema,
  idParamsSchema,
  listedEventSchema,
  listedVenueSchema,
  venueEventSchema,
  venueListQuerySchema,
  venueSchema,
} from '@cocuyo/core/schemas';
import type { FakeRoutePlugin } from '../dependencies';
import { getRecord, selectPage } from '../FakeStore';
import { listEvents, listVenues } from '../venueQueries';

export const venueRoutes: FakeRoutePlugin = async (server, { store, clock }) => {
  server.get(
    '/venues',
    {
      schema: {
        querystring: venueListQuerySchema,
        response: { 200: createPageSchema(listedVenueSchema) },
      },
    },
    ({ query }) => selectPage(listVenues(store, query, clock.getNow()), query),
  );

  server.get(
    '/venues/:id',
    { schema: { params: idParamsSchema, response: { 200: venueSchema } } },
    ({ params }) => getRecord(store.venues, params.id),
  );

  server.get(
    '/events',
    {
      schema: {
        querystring: eventListQuerySchema,
        response: { 200: createPageSchema(listedEventSchema) },
      },
    },
    ({ query }) => {
      const now = clock.getNow();
      const venueIds = listVenues(store, query, now).map((venue) => venue.id);
      const events = listEvents(store, now, query.period)
        .filter(({ venueId }) => venueIds.includes(venueId))
        .filter(({ venueId }) => !query.venueId || venueId === query.venueId)
        .map((event) => ({ ...event, venue: getRecord(store.venues, event.venueId) }));
      return selectPage(events, query);
    },
  );

  server.get(
    '/events/:id',
    { schema: { params: idParamsSchema, response: { 200: venueEventSchema } } },
    ({ params }) => getRecord(store.events, params.id),
  );
};
