import { DEFAULT_LANGUAGE, parseClaimCode } from '@cocuyo/core';
import {
  claimCodeRequestSchema,
  createPageSchema,
  giftListQuerySchema,
  giftRequestSchema,
  giftSchema,
  idParamsSchema,
} from '@cocuyo/core/schemas';
import { z } from 'zod';
import type { RoutePlugin } from '../../dependencies';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
import { CLAIM_PAGE_HEADERS, renderClaimPage } from './claimPage';
import { listGifts, toGift } from './giftQueries';
import { redeemClaimCode } from './redeemClaimCode';
import { GIFT_ACCEPTANCE, GIFT_CANCELLATION, GIFT_DECLINE, resolveGift } from './resolveGift';
import { sendGift } from './sendGift';

const RESOLUTION_ROUTES = [
  { url: '/gifts/:id/accept', summary: 'Accept a received gift', resolution: GIFT_ACCEPTANCE },
  { url: '/gifts/:id/decline', summary: 'Decline a received gift', resolution: GIFT_DECLINE },
  { url: '/gifts/:id/cancel', summary: 'Cancel a sent gift', resolution: GIFT_CANCELLATION },
];

export const giftRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { settings } = dependencies;

  server.post(
    '/gifts',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "Send a ticket, or a voucher's whole balance, to an email address or phone number",
        headers: idempotencyHeadersSchema,
        body: giftRequestSchema,
        response: { 201: giftSchema },
      },
    },
    async (request, reply) => {
      const gift = await sendGift(dependencies, request);
      return reply.status(201).send(toGift(gift, request.actor.id, settings));
    },
  );

  server.get(
    '/gifts',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "List the user's sent and received gifts, newest first",
        querystring: giftListQuerySchema,
        response: { 200: createPageSchema(giftSchema) },
      },
    },
    ({ actor, query }) => listGifts(dependencies, actor.id, query),
  );

  for (const { url, summary, resolution } of RESOLUTION_ROUTES) {
    server.post(
      url,
      {
        config: { access: 'authenticated' },
        schema: { summary, params: idParamsSchema, response: { 200: giftSchema } },
      },
      async ({ actor, params }) => {
        const target = { userId: actor.id, giftId: params.id };
        return toGift(await resolveGift(dependencies, target, resolution), actor.id, settings);
      },
    );
  }

  server.post(
    '/gifts/redeem-code',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "Enter a phone gift's claim code, so that the gift can be accepted or declined",
        body: claimCodeRequestSchema,
        response: { 200: giftSchema },
      },
    },
    async ({ actor, body }) =>
      toGift(await redeemClaimCode(dependencies, actor.id, body.claimCode), actor.id, settings),
  );

  server.get(
    '/g/:claimCode',
    {
      config: { access: 'public' },
      schema: {
        summary: "Get the web page that shows a phone gift's claim code and opens the app",
        params: z.object({ claimCode: z.string() }),
      },
    },
    ({ params, headers }, reply) => {
      const claimCode = parseClaimCode(params.claimCode);
      const language = headers['accept-language']?.startsWith('en') ? 'en' : DEFAULT_LANGUAGE;
      return reply
        .status(claimCode ? 200 : 404)
        .headers(CLAIM_PAGE_HEADERS)
        .send(renderClaimPage(claimCode, language));
    },
  );
};
