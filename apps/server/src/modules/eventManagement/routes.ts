import {
  createPageSchema,
  idParamsSchema,
  managedEventListQuerySchema,
  managedEventSchema,
  ticketTypeSchema,
  updateEventRequestSchema,
  updateTicketTypeRequestSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES } from '../../plugins/accessControl';
import { getManagedVenueRow } from '../venueManagement/managedVenues';
import { duplicateEvent } from './duplicateEvent';
import { getManagedEvent, listManagedEvents } from './managedEventQueries';
import { updateEvent } from './updateEvent';
import { updateTicketType } from './updateTicketType';

export const eventManagementRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database, clock } = dependencies;

  server.get(
    '/manage/venues/:id/events',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "List a venue's events with their sold and admitted counts",
        params: idParamsSchema,
        querystring: managedEventListQuerySchema,
        response: { 200: createPageSchema(managedEventSchema) },
      },
    },
    async ({ actor, params, query }) => {
      const venue = await getManagedVenueRow(database, actor, params.id);
      return listManagedEvents(database, venue.id, query, clock.getNow());
    },
  );

  server.get(
    '/manage/events/:id',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Get an event with its sold and admitted counts',
        params: idParamsSchema,
        response: { 200: managedEventSchema },
      },
    },
    ({ actor, params }) => getManagedEvent(database, actor, params.id),
  );

  server.patch(
    '/manage/events/:id',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "Change an event's title and genre",
        params: idParamsSchema,
        body: updateEventRequestSchema,
        response: { 200: managedEventSchema },
      },
    },
    ({ actor, params, body }) => updateEvent(dependencies, actor, params.id, body),
  );

  server.post(
    '/manage/events/:id/duplicate',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Copy an event and its ticket types to the next week, unless the copy exists',
        params: idParamsSchema,
        response: { 200: managedEventSchema },
      },
    },
    ({ actor, params }) => duplicateEvent(dependencies, actor, params.id),
  );

  server.patch(
    '/manage/ticket-types/:id',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Change the terms of a ticket type, or pause its sales',
        params: idParamsSchema,
        body: updateTicketTypeRequestSchema,
        response: { 200: ticketTypeSchema },
      },
    },
    ({ actor, params, body }) => updateTicketType(dependencies, actor, params.id, body),
  );
};
