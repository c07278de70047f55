import {
  correctIdRequestSchema,
  createPageSchema,
  failedCardRefundSchema,
  idParamsSchema,
  ledgerEntrySchema,
  liabilitiesSchema,
  pageQuerySchema,
  userDetailsSchema,
  userSchema,
  userSearchQuerySchema,
} from '@cocuyo/core/schemas';
import { z } from 'zod';
import type { RoutePlugin } from '../../dependencies';
import { listLedgerEntries } from '../ledger/listLedgerEntries';
import { listFailedCardRefunds, retryCardRefund } from './failedCardRefunds';
import { getLiabilities } from './getLiabilities';
import { correctIdNumber, getUserDetails, searchUsers } from './userSupport';

export const adminRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database } = dependencies;

  server.get(
    '/admin/users',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'Find users by email, phone number or ID number',
        querystring: userSearchQuerySchema,
        response: { 200: createPageSchema(userSchema) },
      },
    },
    ({ query }) => searchUsers(database, query),
  );

  server.get(
    '/admin/users/:id',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'Get a user with what they hold',
        params: idParamsSchema,
        response: { 200: userDetailsSchema },
      },
    },
    ({ params }) => getUserDetails(database, params.id),
  );

  server.patch(
    '/admin/users/:id',
    {
      config: { access: ['admin'] },
      schema: {
        summary: "Correct a user's ID type and number",
        params: idParamsSchema,
        body: correctIdRequestSchema,
        response: { 200: userDetailsSchema },
      },
    },
    ({ actor, params, body }) => correctIdNumber(dependencies, actor, params.id, body),
  );

  server.get(
    '/admin/users/:id/ledger',
    {
      config: { access: ['admin'] },
      schema: {
        summary: "List a user's ledger entries, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(ledgerEntrySchema) },
      },
    },
    ({ params, query }) => listLedgerEntries(database, params.id, query),
  );

  server.get(
    '/admin/liabilities',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'Get the latest snapshot of what the network owes in balances, vouchers and coins',
        response: { 200: liabilitiesSchema },
      },
    },
    () => getLiabilities(dependencies),
  );

  server.get(
    '/admin/failed-card-refunds',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'List the card refunds whose last attempt failed',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(failedCardRefundSchema) },
      },
    },
    ({ query }) => listFailedCardRefunds(database, query),
  );

  server.post(
    '/admin/failed-card-refunds/:id/retry',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'Retry a failed card refund now',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ actor, params }, reply) => {
      await retryCardRefund(dependencies, actor, params.id);
      return reply.status(204).send();
    },
  );
};
