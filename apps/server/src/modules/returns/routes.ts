import { idParamsSchema, returnPreviewSchema, ticketSchema } from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { idempotencyHeadersSchema } from '../idempotency/runIdempotently';
import { previewReturn, returnTicket } from './returnTicket';

export const returnRoutes: RoutePlugin = async (server, { dependencies }) => {
  server.get(
    '/tickets/:id/return-preview',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Get what a return would refund and to whom, or why it would be refused',
        params: idParamsSchema,
        response: { 200: returnPreviewSchema },
      },
    },
    ({ actor, params }) => previewReturn(dependencies, { id: params.id, ownerId: actor.id }),
  );

  server.post(
    '/tickets/:id/return',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "Return a ticket and refund it to its purchaser's balance",
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        response: { 200: ticketSchema },
      },
    },
    (request) => returnTicket(dependencies, request, request.params.id),
  );
};
