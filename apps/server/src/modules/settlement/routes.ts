import {
  createPageSchema,
  idParamsSchema,
  nightlySalesSchema,
  pageQuerySchema,
  payoutRequestSchema,
  payoutSchema,
  periodSchema,
  statementCsvQuerySchema,
  statementSchema,
  venueBalanceSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES } from '../../plugins/accessControl';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
import { getManagedVenueRow } from '../venueManagement/managedVenues';
import { formatStatementCsv } from './formatStatementCsv';
import { listNightlySales } from './listNightlySales';
import { listPayouts, recordPayout, reversePayout } from './payouts';
import { getStatement, getVenueBalance } from './statements';

export const settlementRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database, clock } = dependencies;

  server.get(
    '/manage/venues/:id/sales',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "List a venue's sales for each business date of a period",
        params: idParamsSchema,
        querystring: periodSchema,
        response: { 200: createPageSchema(nightlySalesSchema) },
      },
    },
    async ({ actor, params, query }) => {
      const venue = await getManagedVenueRow(database, actor, params.id);
      return { items: await listNightlySales(database, venue.id, query), nextCursor: null };
    },
  );

  server.get(
    '/manage/venues/:id/balance',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Get what the network owes a venue now',
        params: idParamsSchema,
        response: { 200: venueBalanceSchema },
      },
    },
    async ({ actor, params }) => {
      const venue = await getManagedVenueRow(database, actor, params.id);
      return getVenueBalance(database, venue.id, clock.getNow());
    },
  );

  server.get(
    '/manage/venues/:id/statement',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "Get a venue's settlement statement for a period",
        params: idParamsSchema,
        querystring: periodSchema,
        response: { 200: statementSchema },
      },
    },
    async ({ actor, params, query }) => {
      const venue = await getManagedVenueRow(database, actor, params.id);
      return getStatement(database, venue.id, query, clock.getNow());
    },
  );

  server.get(
    '/manage/venues/:id/statement.csv',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "Download a venue's settlement statement as CSV",
        params: idParamsSchema,
        querystring: statementCsvQuerySchema,
      },
    },
    async ({ actor, params, query }, reply) => {
      const venue = await getManagedVenueRow(database, actor, params.id);
      const statement = await getStatement(database, venue.id, query, clock.getNow());
      return reply
        .type('text/csv; charset=utf-8')
        .send(formatStatementCsv(venue, statement, query.language));
    },
  );

  server.get(
    '/manage/venues/:id/payouts',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "List a venue's payouts, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(payoutSchema) },
      },
    },
    async ({ actor, params, query }) => {
      const venue = await getManagedVenueRow(database, actor, params.id);
      return listPayouts(database, venue.id, query);
    },
  );

  server.post(
    '/admin/venues/:id/payouts',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'Record a bank transfer to a venue',
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: payoutRequestSchema,
        response: { 201: payoutSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await recordPayout(dependencies, request, request.params.id)),
  );

  server.post(
    '/admin/payouts/:id/reverse',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'Reverse a payout that was mistaken or that the bank returned',
        params: idParamsSchema,
        response: { 200: payoutSchema },
      },
    },
    ({ actor, params }) => reversePayout(dependencies, actor, params.id),
  );
};
