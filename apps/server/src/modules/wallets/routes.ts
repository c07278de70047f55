import {
  createPageSchema,
  ledgerEntrySchema,
  pageQuerySchema,
  walletSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { listLedgerEntries } from '../ledger/listLedgerEntries';
import { getWallet } from './walletQueries';

export const walletRoutes: RoutePlugin = async (server, { dependencies }) => {
  server.get(
    '/wallet',
    {
      config: { access: 'authenticated' },
      schema: { summary: 'Get the stored balance and coins', response: { 200: walletSchema } },
    },
    (request) => getWallet(dependencies.database, request.actor.id),
  );

  server.get(
    '/wallet/ledger',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "List the user's ledger entries, newest first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(ledgerEntrySchema) },
      },
    },
    ({ actor, query }) => listLedgerEntries(dependencies.database, actor.id, query),
  );
};
