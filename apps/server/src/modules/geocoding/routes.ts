import {
  createPageSchema,
  directionsSchema,
  geocodeQuerySchema,
  geocodeResultSchema,
  idParamsSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { getVenueRow } from '../venues/venueQueries';
import { createDirections } from './createDirections';
import { geocodeText } from './geocodeText';

export const geocodingRoutes: RoutePlugin = async (server, { dependencies: { database } }) => {
  server.get(
    '/geocode',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "Locate one of the network's cities, neighborhoods or venue addresses",
        querystring: geocodeQuerySchema,
        response: { 200: createPageSchema(geocodeResultSchema) },
      },
    },
    async (request) => ({
      items: await geocodeText(database, request.query.query),
      nextCursor: null,
    }),
  );

  server.get(
    '/venues/:id/directions',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "Get a venue's address, arrival notes and links to maps apps",
        params: idParamsSchema,
        response: { 200: directionsSchema },
      },
    },
    async ({ params }) => createDirections(await getVenueRow(database, params.id)),
  );
};
