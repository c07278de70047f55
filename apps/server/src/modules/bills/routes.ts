import {
  billRequestSchema,
  billSchema,
  idParamsSchema,
  staffBillSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { VENUE_STAFF_ROLES } from '../../plugins/accessControl';
import { getStaffVenueId } from '../accounts/venueAccess';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
import { getBill, getStaffBill } from './billQueries';
import { cancelBill } from './closeBill';
import { createBill } from './createBill';

export const billRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database, clock } = dependencies;

  server.get(
    '/bills/:id',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Get the bill that a QR code identifies',
        params: idParamsSchema,
        response: { 200: billSchema },
      },
    },
    ({ params }) => getBill(database, params.id, clock.getNow()),
  );

  server.post(
    '/staff/bills',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: 'Create a bill for a guest to scan',
        headers: idempotencyHeadersSchema,
        body: billRequestSchema,
        response: { 201: staffBillSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await createBill(dependencies, request)),
  );

  server.get(
    '/staff/bills/:id',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: 'Get a bill and its payment',
        params: idParamsSchema,
        response: { 200: staffBillSchema },
      },
    },
    ({ actor, params }) =>
      getStaffBill(database, { id: params.id, venueId: getStaffVenueId(actor) }, clock.getNow()),
  );

  server.post(
    '/staff/bills/:id/cancel',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: 'Cancel a bill unless it is already paid',
        params: idParamsSchema,
        response: { 200: staffBillSchema },
      },
    },
    ({ actor, params }) =>
      cancelBill(dependencies, { id: params.id, venueId: getStaffVenueId(actor) }),
  );
};
