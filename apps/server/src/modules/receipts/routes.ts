import {
  claimReceiptRequestSchema,
  claimReceiptResponseSchema,
  confirmClaimRequestSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  receiptClaimListQuerySchema,
  receiptClaimSchema,
  receiptDetailSchema,
  receiptSchema,
  rejectClaimRequestSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES } from '../../plugins/accessControl';
import { assertManagesVenue } from '../accounts/venueAccess';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
import { claimReceipt } from './claimReceipt';
import { getReceiptDetail, listReceiptClaims, listReceipts } from './receiptQueries';
import { confirmClaim, rejectClaim } from './reviewClaim';

export const receiptRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database } = dependencies;

  server.post(
    '/receipts/claim',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "Claim the coins of a receipt from its QR's text or its CUFE",
        headers: idempotencyHeadersSchema,
        body: claimReceiptRequestSchema,
        response: { 201: claimReceiptResponseSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await claimReceipt(dependencies, request)),
  );

  server.get(
    '/receipts',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "List the user's receipts, last issued first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(receiptSchema) },
      },
    },
    ({ actor, query }) => listReceipts(database, actor.id, query),
  );

  server.get(
    '/receipts/:id',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Get a receipt with its lines and taxes',
        params: idParamsSchema,
        response: { 200: receiptDetailSchema },
      },
    },
    ({ actor, params }) => getReceiptDetail(database, actor.id, params.id),
  );

  server.get(
    '/manage/venues/:id/receipt-claims',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "List a venue's claims: pending ones oldest first, settled ones newest first",
        params: idParamsSchema,
        querystring: receiptClaimListQuerySchema,
        response: { 200: createPageSchema(receiptClaimSchema) },
      },
    },
    ({ actor, params, query }) => {
      assertManagesVenue(actor, params.id);
      return listReceiptClaims(database, { ...query, venueId: params.id });
    },
  );

  server.get(
    '/admin/receipt-claims',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'List the claims of every venue, by default those left unconfirmed',
        querystring: receiptClaimListQuerySchema,
        response: { 200: createPageSchema(receiptClaimSchema) },
      },
    },
    ({ query }) => listReceiptClaims(database, query),
  );

  server.post(
    '/manage/receipt-claims/:id/confirm',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Confirm a claim, optionally correcting its total or time',
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: confirmClaimRequestSchema,
        response: { 200: receiptClaimSchema },
      },
    },
    (request) => confirmClaim(dependencies, request, request.params.id),
  );

  server.post(
    '/manage/receipt-claims/:id/reject',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Reject a claim, reversing its coins and freeing its CUFE',
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: rejectClaimRequestSchema,
        response: { 200: receiptClaimSchema },
      },
    },
    (request) => rejectClaim(dependencies, request, request.params.id),
  );
};
