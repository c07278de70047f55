import {
  createdVenueApiKeySchema,
  createPageSchema,
  createVenueApiKeyRequestSchema,
  idParamsSchema,
  pageQuerySchema,
  venueApiKeySchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES } from '../../plugins/accessControl';
import { assertManagesVenue } from '../accounts/venueAccess';
import { createVenueApiKey, listVenueApiKeys, revokeVenueApiKey } from './venueApiKeys';

export const venueApiKeyRoutes: RoutePlugin = async (server, { dependencies }) => {
  server.post(
    '/manage/venues/:id/api-keys',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Create a key with which a point-of-sale system uploads invoices',
        params: idParamsSchema,
        body: createVenueApiKeyRequestSchema,
        response: { 201: createdVenueApiKeySchema },
      },
    },
    async ({ actor, params, body }, reply) =>
      reply
        .status(201)
        .send(await createVenueApiKey(dependencies, actor, { venueId: params.id, ...body })),
  );

  server.get(
    '/manage/venues/:id/api-keys',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "List a venue's API keys, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(venueApiKeySchema) },
      },
    },
    ({ actor, params, query }) => {
      assertManagesVenue(actor, params.id);
      return listVenueApiKeys(dependencies.database, params.id, query);
    },
  );

  server.post(
    '/manage/api-keys/:id/revoke',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Revoke an API key with immediate effect',
        params: idParamsSchema,
        response: { 200: venueApiKeySchema },
      },
    },
    ({ actor, params }) => revokeVenueApiKey(dependencies, actor, params.id),
  );
};
