import {
  createPageSchema,
  createVenueRequestSchema,
  idParamsSchema,
  listedVenueSchema,
  managedVenueSchema,
  venueListQuerySchema,
  venueSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
import { createVenue } from './createVenue';
import { listVenues } from './listVenues';
import { getVenueRow } from './venueQueries';

export const venueRoutes: RoutePlugin = async (server, { dependencies }) => {
  server.get(
    '/venues',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'List the active venues: nearest first with lat and lng, otherwise by name',
        querystring: venueListQuerySchema,
        response: { 200: createPageSchema(listedVenueSchema) },
      },
    },
    (request) => listVenues(dependencies.database, request.query, dependencies.clock.getNow()),
  );

  server.get(
    '/venues/:id',
    {
      config: { access: 'authenticated' },
      schema: { summary: 'Get a venue', params: idParamsSchema, response: { 200: venueSchema } },
    },
    (request) => getVenueRow(dependencies.database, request.params.id),
  );

  server.post(
    '/admin/venues',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'Create a venue',
        headers: idempotencyHeadersSchema,
        body: createVenueRequestSchema,
        response: { 201: managedVenueSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await createVenue(dependencies, request)),
  );
};
