import {
  createPageSchema,
  pageQuerySchema,
  venuePaymentSchema,
  voucherRedemptionRequestSchema,
  voucherScanRequestSchema,
  voucherScanSchema,
  voucherSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { VENUE_STAFF_ROLES } from '../../plugins/accessControl';
import { getStaffVenueId } from '../accounts/venueAccess';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
import { listVouchers } from './listVouchers';
import { redeemVoucher } from './redeemVoucher';
import { scanVoucher } from './scanVoucher';

export const voucherRoutes: RoutePlugin = async (server, { dependencies }) => {
  server.get(
    '/vouchers',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "List the user's vouchers and stamp cards, one for each venue",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(voucherSchema) },
      },
    },
    ({ actor, query }) => listVouchers(dependencies.database, actor.id, query),
  );

  server.post(
    '/staff/voucher-scans',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: "Check a voucher's QR code and authorize one redemption",
        body: voucherScanRequestSchema,
        response: { 200: voucherScanSchema },
      },
    },
    ({ actor, body }) => scanVoucher(dependencies, getStaffVenueId(actor), body.payload),
  );

  server.post(
    '/staff/voucher-redemptions',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: 'Redeem an amount from a scanned voucher',
        headers: idempotencyHeadersSchema,
        body: voucherRedemptionRequestSchema,
        response: { 201: venuePaymentSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await redeemVoucher(dependencies, request)),
  );
};
