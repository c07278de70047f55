import { accountHoldingsSchema, userSchema } from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { cancelDeletion, requestDeletion } from './deletionRequests';
import { getAccountHoldings } from './getAccountHoldings';

export const accountDeletionRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database, clock } = dependencies;

  server.get(
    '/me/holdings',
    {
      config: { access: 'any_session' },
      schema: {
        summary: 'Get what the user would lose by deleting the account',
        response: { 200: accountHoldingsSchema },
      },
    },
    ({ actor }) => getAccountHoldings(database, actor.id, clock.getNow()),
  );

  server.post(
    '/me/deletion',
    {
      config: { access: 'any_session' },
      schema: { summary: 'Request the deletion of the account', response: { 200: userSchema } },
    },
    ({ actor }) => requestDeletion(dependencies, actor),
  );

  server.delete(
    '/me/deletion',
    {
      config: { access: 'any_session' },
      schema: { summary: 'Cancel the deletion request', response: { 200: userSchema } },
    },
    ({ actor }) => cancelDeletion(dependencies, actor),
  );
};
