import {
  createPageSchema,
  idParamsSchema,
  purchaseListQuerySchema,
  purchaseRequestSchema,
  purchaseSchema,
  voucherPurchaseRequestSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { cancelCardOrder } from '../cardPayments/failCardOrder';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
import { getPurchase, listPurchases } from './purchaseQueries';
import { purchaseTickets } from './purchaseTickets';
import { purchaseVoucher } from './purchaseVoucher';

export const purchaseRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database, clock } = dependencies;

  server.post(
    '/purchases',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Buy tickets with balance and coins; a card pays the rest',
        headers: idempotencyHeadersSchema,
        body: purchaseRequestSchema,
        response: { 201: purchaseSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await purchaseTickets(dependencies, request)),
  );

  server.post(
    '/voucher-purchases',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "Buy a venue's voucher with balance and coins; a card pays the rest",
        headers: idempotencyHeadersSchema,
        body: voucherPurchaseRequestSchema,
        response: { 201: purchaseSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await purchaseVoucher(dependencies, request)),
  );

  server.get(
    '/purchases',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "List the user's purchases, newest first",
        querystring: purchaseListQuerySchema,
        response: { 200: createPageSchema(purchaseSchema) },
      },
    },
    ({ actor, query }) => listPurchases(database, actor.id, query, clock.getNow()),
  );

  server.get(
    '/purchases/:id',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Get a purchase',
        params: idParamsSchema,
        response: { 200: purchaseSchema },
      },
    },
    ({ actor, params }) => getPurchase(database, actor.id, params.id, clock.getNow()),
  );

  server.post(
    '/purchases/:id/cancel',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Cancel a purchase if it is still pending, releasing its holds',
        params: idParamsSchema,
        response: { 200: purchaseSchema },
      },
    },
    async ({ actor, params }) => {
      await cancelCardOrder(database, { orderType: 'purchase', id: params.id, userId: actor.id });
      return getPurchase(database, actor.id, params.id, clock.getNow());
    },
  );
};
