import {
  createEventRequestSchema,
  createPageSchema,
  createTicketTypeRequestSchema,
  eventListQuerySchema,
  idParamsSchema,
  listedEventSchema,
  ticketTypeSchema,
  venueEventSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES } from '../../plugins/accessControl';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
import { createEvent } from './createEvent';
import { createTicketType } from './createTicketType';
import { getEvent } from './eventQueries';
import { listEvents } from './listEvents';

export const eventRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database, clock } = dependencies;

  server.get(
    '/events',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'List the events that have not ended, earliest first',
        querystring: eventListQuerySchema,
        response: { 200: createPageSchema(listedEventSchema) },
      },
    },
    (request) => listEvents(database, request.query, clock.getNow()),
  );

  server.get(
    '/events/:id',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Get an event with its ticket types',
        params: idParamsSchema,
        response: { 200: venueEventSchema },
      },
    },
    (request) => getEvent(database, request.params.id),
  );

  server.post(
    '/manage/events',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Create an event',
        headers: idempotencyHeadersSchema,
        body: createEventRequestSchema,
        response: { 201: venueEventSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await createEvent(dependencies, request)),
  );

  server.post(
    '/manage/events/:id/ticket-types',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Put a ticket type on sale',
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: createTicketTypeRequestSchema,
        response: { 201: ticketTypeSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await createTicketType(dependencies, request, request.params.id)),
  );
};
