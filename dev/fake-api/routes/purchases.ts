import type { Purchase } from '@cocuyo/core';
import {
  createPageSchema,
  idParamsSchema,
  orderListQuerySchema,
  purchaseRequestSchema,
  purchaseSchema,
} from '@cocuyo/core/schemas';
import type { FakeRoutePlugin } from '../dependencies';
import { getRecord, type PurchaseRecord, selectPage, type UserRecord } from '../FakeStore';
import { purchaseTickets } from '../purchaseTickets';
import { runIdempotently } from '../runIdempotently';
import { toTicket } from './tickets';

export const purchaseRoutes: FakeRoutePlugin = async (server, dependencies) => {
  const { store, clock } = dependencies;

  function toPurchase(record: PurchaseRecord): Purchase {
    return { ...record, tickets: record.tickets.map((ticket) => toTicket(ticket, clock.getNow())) };
  }

  function listPurchases(user: UserRecord): Purchase[] {
    return store.purchases.filter(({ userId }) => userId === user.id).map(toPurchase);
  }

  server.post(
    '/purchases',
    { schema: { body: purchaseRequestSchema, response: { 201: purchaseSchema } } },
    async (request, reply) => {
      const purchase = runIdempotently(store, request, () =>
        purchaseTickets(dependencies, request.fakeUser, request.body),
      );
      return reply.status(201).send(toPurchase(purchase));
    },
  );

  server.get(
    '/purchases',
    {
      schema: {
        querystring: orderListQuerySchema,
        response: { 200: createPageSchema(purchaseSchema) },
      },
    },
    ({ fakeUser, query }) => {
      const purchases = listPurchases(fakeUser).filter(
        ({ status }) => !query.status || status === query.status,
      );
      return selectPage(purchases, query);
    },
  );

  server.get(
    '/purchases/:id',
    { schema: { params: idParamsSchema, response: { 200: purchaseSchema } } },
    ({ fakeUser, params }) => getRecord(listPurchases(fakeUser), params.id),
  );
};
