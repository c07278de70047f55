import {
  createPageSchema,
  idParamsSchema,
  orderListQuerySchema,
  topUpRequestSchema,
  topUpSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { cancelCardOrder } from '../cardPayments/failCardOrder';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
import { createTopUp } from './createTopUp';
import { getTopUp, listTopUps } from './topUpQueries';

export const topUpRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database } = dependencies;

  server.post(
    '/topups',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Start a top-up by card or external wallet',
        headers: idempotencyHeadersSchema,
        body: topUpRequestSchema,
        response: { 201: topUpSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await createTopUp(dependencies, request)),
  );

  server.get(
    '/topups',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "List the user's top-ups, newest first",
        querystring: orderListQuerySchema,
        response: { 200: createPageSchema(topUpSchema) },
      },
    },
    ({ actor, query }) => listTopUps(database, actor.id, query),
  );

  server.get(
    '/topups/:id',
    {
      config: { access: 'authenticated' },
      schema: { summary: 'Get a top-up', params: idParamsSchema, response: { 200: topUpSchema } },
    },
    ({ actor, params }) => getTopUp(database, actor.id, params.id),
  );

  server.post(
    '/topups/:id/cancel',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Cancel a top-up if it is still pending',
        params: idParamsSchema,
        response: { 200: topUpSchema },
      },
    },
    async ({ actor, params }) => {
      await cancelCardOrder(database, { orderType: 'topup', id: params.id, userId: actor.id });
      return getTopUp(database, actor.id, params.id);
    },
  );
};
