import { getBusinessDate } from '@cocuyo/core';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  paymentVerificationSchema,
  venueFundsSchema,
  venuePaymentListQuerySchema,
  venuePaymentRequestSchema,
  venuePaymentSchema,
} from '@cocuyo/core/schemas';
import { and, eq } from 'drizzle-orm';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES, VENUE_STAFF_ROLES } from '../../plugins/accessControl';
import { assertManagesVenue, getStaffVenueId } from '../accounts/venueAccess';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
import { getVenueFunds } from './getVenueFunds';
import { payVenue } from './payVenue';
import { resolvePayment } from './resolvePayment';
import { venuePayments } from './tables';
import { getVenuePayment, listVenuePayments } from './venuePaymentQueries';
import { verifyPayment } from './verifyPayment';
import { voidPayment } from './voidPayment';

const paymentPageSchema = createPageSchema(venuePaymentSchema);

export const venuePaymentRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database, clock } = dependencies;

  server.get(
    '/venues/:id/funds',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Get what the user can spend at a venue now',
        params: idParamsSchema,
        response: { 200: venueFundsSchema },
      },
    },
    ({ actor, params }) => getVenueFunds(database, actor.id, params.id, clock.getNow()),
  );

  server.post(
    '/payments',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Pay a bill or a typed amount at a venue',
        headers: idempotencyHeadersSchema,
        body: venuePaymentRequestSchema,
        response: { 201: venuePaymentSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await payVenue(dependencies, request)),
  );

  server.post(
    '/payments/resolve',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Get the payment made with an Idempotency-Key, or stop that key from paying',
        headers: idempotencyHeadersSchema.required(),
        response: { 200: venuePaymentSchema },
      },
    },
    ({ actor, headers }) => resolvePayment(database, actor.id, headers['idempotency-key']),
  );

  server.get(
    '/payments',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "List the user's venue payments, newest first",
        querystring: pageQuerySchema,
        response: { 200: paymentPageSchema },
      },
    },
    ({ actor, query }) => listVenuePayments(database, eq(venuePayments.userId, actor.id), query),
  );

  server.get(
    '/payments/:id',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "Get one of the user's venue payments",
        params: idParamsSchema,
        response: { 200: venuePaymentSchema },
      },
    },
    ({ actor, params }) =>
      getVenuePayment(
        database,
        and(eq(venuePayments.id, params.id), eq(venuePayments.userId, actor.id)),
      ),
  );

  server.get(
    '/staff/payments',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: "List the venue's payments on the current business date, newest first",
        querystring: pageQuerySchema,
        response: { 200: paymentPageSchema },
      },
    },
    ({ actor, query }) =>
      listVenuePayments(database, eq(venuePayments.venueId, getStaffVenueId(actor)), {
        ...query,
        businessDate: getBusinessDate(clock.getNow()),
      }),
  );

  server.post(
    '/staff/payments/:id/verify',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: "Verify a guest's payment QR code",
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        response: { 200: paymentVerificationSchema },
      },
    },
    (request) => verifyPayment(dependencies, request, request.params.id),
  );

  server.get(
    '/manage/venues/:id/payments',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "List a venue's payments and voucher redemptions, newest first",
        params: idParamsSchema,
        querystring: venuePaymentListQuerySchema,
        response: { 200: paymentPageSchema },
      },
    },
    ({ actor, params, query }) => {
      assertManagesVenue(actor, params.id);
      return listVenuePayments(database, eq(venuePayments.venueId, params.id), query);
    },
  );

  server.post(
    '/manage/payments/:id/void',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Void a payment or a voucher redemption',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        response: { 200: venuePaymentSchema },
      },
    },
    (request) => voidPayment(dependencies, request, request.params.id),
  );
};
