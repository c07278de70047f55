import { walletSchema } from '@cocuyo/core';
import type { RoutePlugin } from '../../dependencies';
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
};
