import { randomUUID } from 'node:crypto';
import { assertWithinMaxBalance, type TopUp, type TopUpRequest } from '@cocuyo/core';
import {
  createPageSchema,
  idParamsSchema,
  orderListQuerySchema,
  topUpRequestSchema,
  topUpSchema,
  walletSchema,
} from '@cocuyo/core/schemas';
import type { FakeRoutePlugin } from '../dependencies';
import { getRecord, selectPage, type UserRecord } from '../FakeStore';
import { runIdempotently } from '../runIdempotently';
import { openCheckout } from './checkouts';

export const walletRoutes: FakeRoutePlugin = async (server, dependencies) => {
  const { store, clock } = dependencies;

  function listTopUps(user: UserRecord): TopUp[] {
    return store.topUps.filter(({ userId }) => userId === user.id);
  }

  function createTopUp({ id: userId, wallet }: UserRecord, request: TopUpRequest): TopUp {
    const { amountCop } = request;
    assertWithinMaxBalance(wallet, amountCop);

    const topUp = {
      ...request,
      id: randomUUID(),
      userId,
      status: 'pending' as const,
      failureCode: null,
      createdAt: clock.getNow().toISOString(),
    };
    store.topUps.unshift(topUp);
    wallet.pendingTopUpCop += amountCop;
    openCheckout(dependencies, {
      order: topUp,
      releaseHolds: () => (wallet.pendingTopUpCop -= amountCop),
      fulfillOrder: () => (wallet.balanceCop += amountCop),
    });
    return topUp;
  }

  server.get(
    '/wallet',
    { schema: { response: { 200: walletSchema } } },
    ({ fakeUser }) => fakeUser.wallet,
  );

  server.post(
    '/topups',
    { schema: { body: topUpRequestSchema, response: { 201: topUpSchema } } },
    async (request, reply) => {
      const { fakeUser, body } = request;
      const topUp = runIdempotently(store, request, () => createTopUp(fakeUser, body));
      return reply.status(201).send(topUp);
    },
  );

  server.get(
    '/topups',
    {
      schema: {
        querystring: orderListQuerySchema,
        response: { 200: createPageSchema(topUpSchema) },
      },
    },
    ({ fakeUser, query }) => {
      const topUps = listTopUps(fakeUser).filter(
        ({ status }) => !query.status || status === query.status,
      );
      return selectPage(topUps, query);
    },
  );

  server.get(
    '/topups/:id',
    { schema: { params: idParamsSchema, response: { 200: topUpSchema } } },
    ({ fakeUser, params }) => getRecord(listTopUps(fakeUser), params.id),
  );
};
