import { createPageSchema, ticketListQuerySchema, ticketSchema } from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { listTickets } from './ticketQueries';

export const ticketRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database, clock } = dependencies;

  server.get(
    '/tickets',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "List the user's tickets, newest first",
        querystring: ticketListQuerySchema,
        response: { 200: createPageSchema(ticketSchema) },
      },
    },
    ({ actor, query }) => listTickets(database, actor.id, query, clock.getNow()),
  );
};
