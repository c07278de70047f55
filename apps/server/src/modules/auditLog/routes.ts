import {
  auditEntrySchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES } from '../../plugins/accessControl';
import { getManagedVenueRow } from '../venueManagement/managedVenues';
import { listAuditEntries } from './listAuditEntries';

export const auditLogRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database } = dependencies;

  server.get(
    '/manage/venues/:id/audit-entries',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "List the actions on a venue's money or access, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(auditEntrySchema) },
      },
    },
    async ({ actor, params, query }) => {
      const venue = await getManagedVenueRow(database, actor, params.id);
      return listAuditEntries(database, { ...query, venueId: venue.id });
    },
  );

  server.get(
    '/admin/audit-entries',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'List every action on money or access, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(auditEntrySchema) },
      },
    },
    ({ query }) => listAuditEntries(database, query),
  );
};
