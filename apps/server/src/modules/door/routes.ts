import { doorScanRequestSchema, doorScanResultSchema } from '@cocuyo/core';
import type { RoutePlugin } from '../../dependencies';
import { VENUE_STAFF_ROLES } from '../../plugins/accessControl';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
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
};
