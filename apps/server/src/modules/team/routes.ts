import {
  addTeamMemberRequestSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  teamMemberSchema,
} from '@cocuyo/core/schemas';
import { z } from 'zod';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES } from '../../plugins/accessControl';
import { getManagedVenueRow } from '../venueManagement/managedVenues';
import { addTeamMember, listTeamMembers, removeTeamMember } from './teamMembers';

/** A manager adds and removes staff; only the admin adds and removes managers. */
const ROLE_ROUTES = [
  { role: 'staff', path: '/manage/venues/:id/staff', access: MANAGEMENT_ROLES },
  { role: 'manager', path: '/admin/venues/:id/managers', access: ['admin'] },
] as const;

export const teamRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database } = dependencies;

  server.get(
    '/manage/venues/:id/team',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "List a venue's managers and staff",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(teamMemberSchema) },
      },
    },
    async ({ actor, params, query }) => {
      const venue = await getManagedVenueRow(database, actor, params.id);
      return listTeamMembers(database, venue.id, query);
    },
  );

  for (const { role, path, access } of ROLE_ROUTES) {
    server.post(
      path,
      {
        config: { access },
        schema: {
          summary: `Give the ${role} role to the account that verified an email`,
          params: idParamsSchema,
          body: addTeamMemberRequestSchema,
          response: { 200: teamMemberSchema },
        },
      },
      ({ actor, params, body }) =>
        addTeamMember(dependencies, actor, { venueId: params.id, role }, body.email),
    );

    server.delete(
      `${path}/:userId`,
      {
        config: { access },
        schema: {
          summary: `Revoke the ${role} role with immediate effect`,
          params: idParamsSchema.extend({ userId: idSchema }),
          response: { 204: z.undefined() },
        },
      },
      async ({ actor, params }, reply) => {
        await removeTeamMember(dependencies, actor, { venueId: params.id, role }, params.userId);
        return reply.status(204).send();
      },
    );
  }
};
