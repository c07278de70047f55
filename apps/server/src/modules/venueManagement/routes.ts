import {
  createPageSchema,
  idParamsSchema,
  managedVenueSchema,
  networkVenueListQuerySchema,
  networkVenueSchema,
  updateVenueRequestSchema,
  updateVenueTermsRequestSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES } from '../../plugins/accessControl';
import { toManagedVenue } from '../venues/venueQueries';
import { listNetworkVenues } from './listNetworkVenues';
import { getManagedVenueRow } from './managedVenues';
import { updateVenue } from './updateVenue';

export const venueManagementRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database, clock } = dependencies;

  server.get(
    '/manage/venues/:id',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Get a venue with its tax ID, commission and status',
        params: idParamsSchema,
        response: { 200: managedVenueSchema },
      },
    },
    async ({ actor, params }) =>
      toManagedVenue(await getManagedVenueRow(database, actor, params.id)),
  );

  server.patch(
    '/manage/venues/:id',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "Change a venue's details, hours or stamp card",
        params: idParamsSchema,
        body: updateVenueRequestSchema,
        response: { 200: managedVenueSchema },
      },
    },
    ({ actor, params, body }) => updateVenue(dependencies, actor, params.id, body),
  );

  server.get(
    '/admin/venues',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'List all venues by name, with what each is owed',
        querystring: networkVenueListQuerySchema,
        response: { 200: createPageSchema(networkVenueSchema) },
      },
    },
    ({ query }) => listNetworkVenues(database, query, clock.getNow()),
  );

  server.patch(
    '/admin/venues/:id',
    {
      config: { access: ['admin'] },
      schema: {
        summary: "Change a venue's tax ID or commission, or suspend or reactivate it",
        params: idParamsSchema,
        body: updateVenueTermsRequestSchema,
        response: { 200: managedVenueSchema },
      },
    },
    ({ actor, params, body }) => updateVenue(dependencies, actor, params.id, body),
  );
};
