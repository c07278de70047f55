import {
  doorScanRequestSchema,
  doorScanResultSchema,
  guestLookupRequestSchema,
  guestLookupResultSchema,
  guestTicketSchema,
  idParamsSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { VENUE_STAFF_ROLES } from '../../plugins/accessControl';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
import { admitManually } from './admitManually';
import { lookUpGuest } from './lookUpGuest';
import { reverseAdmission } from './reverseAdmission';
import { scanTicket } from './scanTicket';

export const doorRoutes: RoutePlugin = async (server, { dependencies }) => {
  server.post(
    '/door/scan',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: "Admit or reject a ticket's QR code",
        headers: idempotencyHeadersSchema,
        body: doorScanRequestSchema,
        response: { 200: doorScanResultSchema },
      },
    },
    (request) => scanTicket(dependencies, request),
  );

  // A POST keeps the ID number out of URLs, which proxies log.
  server.post(
    '/door/lookup',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: "Find tonight's tickets by their holder's ID number",
        body: guestLookupRequestSchema,
        response: { 200: guestLookupResultSchema },
      },
    },
    ({ actor, body }) => lookUpGuest(dependencies, actor, body.idNumber),
  );

  server.post(
    '/door/tickets/:id/admit',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: 'Admit a ticket without its QR code',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        response: { 200: doorScanResultSchema },
      },
    },
    (request) => admitManually(dependencies, request, request.params.id),
  );

  server.post(
    '/door/tickets/:id/reverse-admission',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: 'Reverse a mistaken admission, unless its cover credit was spent',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        response: { 200: guestTicketSchema },
      },
    },
    (request) => reverseAdmission(dependencies, request, request.params.id),
  );
};
