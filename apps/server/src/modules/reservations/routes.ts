import {
  createPageSchema,
  idParamsSchema,
  managedReservationListQuerySchema,
  managedReservationSchema,
  reservationListQuerySchema,
  reservationRequestSchema,
  reservationSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES } from '../../plugins/accessControl';
import { assertManagesVenue } from '../accounts/venueAccess';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
import { changeReservationStatus } from './changeReservationStatus';
import { createReservation } from './createReservation';
import { listGuestReservations, listVenueReservations } from './reservationQueries';

const MANAGER_ACTIONS = [
  { path: 'confirm', targetStatus: 'confirmed', summary: 'Confirm a pending reservation' },
  { path: 'decline', targetStatus: 'declined', summary: 'Decline a reservation before its time' },
  { path: 'no-show', targetStatus: 'no_show', summary: 'Mark a confirmed reservation a no-show' },
] as const;

export const reservationRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database, clock } = dependencies;

  server.post(
    '/reservations',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Request a table',
        headers: idempotencyHeadersSchema,
        body: reservationRequestSchema,
        response: { 201: reservationSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await createReservation(dependencies, request)),
  );

  server.get(
    '/reservations',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "List the user's reservations",
        querystring: reservationListQuerySchema,
        response: { 200: createPageSchema(reservationSchema) },
      },
    },
    ({ actor, query }) => listGuestReservations(database, actor.id, query, clock.getNow()),
  );

  server.post(
    '/reservations/:id/cancel',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Cancel a reservation before its time',
        params: idParamsSchema,
        response: { 200: reservationSchema },
      },
    },
    ({ actor, params }) => changeReservationStatus(dependencies, actor, params.id, 'cancelled'),
  );

  server.get(
    '/manage/reservations',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "List a venue's reservations, earliest first",
        querystring: managedReservationListQuerySchema,
        response: { 200: createPageSchema(managedReservationSchema) },
      },
    },
    ({ actor, query }) => {
      assertManagesVenue(actor, query.venueId);
      return listVenueReservations(database, query, clock.getNow());
    },
  );

  for (const { path, targetStatus, summary } of MANAGER_ACTIONS) {
    server.post(
      `/manage/reservations/:id/${path}`,
      {
        config: { access: MANAGEMENT_ROLES },
        schema: { summary, params: idParamsSchema, response: { 200: managedReservationSchema } },
      },
      ({ actor, params }) => changeReservationStatus(dependencies, actor, params.id, targetStatus),
    );
  }
};
