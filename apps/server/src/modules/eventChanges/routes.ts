import {
  cancellationPreviewSchema,
  createPageSchema,
  failedTicketRefundSchema,
  idParamsSchema,
  pageQuerySchema,
  rescheduleEventRequestSchema,
  venueEventSchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES } from '../../plugins/accessControl';
import { cancelEvent, previewCancellation } from './cancelEvent';
import { listFailedTicketRefunds } from './listFailedTicketRefunds';
import { rescheduleEvent } from './rescheduleEvent';

export const eventChangeRoutes: RoutePlugin = async (server, { dependencies }) => {
  server.get(
    '/manage/events/:id/cancellation-preview',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Get what cancelling an event would refund, or what is still to be refunded',
        params: idParamsSchema,
        response: { 200: cancellationPreviewSchema },
      },
    },
    ({ actor, params }) => previewCancellation(dependencies.database, actor, params.id),
  );

  server.post(
    '/manage/events/:id/cancel',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Cancel an event, refund its unused tickets and notify their holders',
        params: idParamsSchema,
        response: { 200: venueEventSchema },
      },
    },
    ({ actor, params }) => cancelEvent(dependencies, actor, params.id),
  );

  server.post(
    '/manage/events/:id/reschedule',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "Change an event's times and notify the ticket holders",
        params: idParamsSchema,
        body: rescheduleEventRequestSchema,
        response: { 200: venueEventSchema },
      },
    },
    ({ actor, params, body }) => rescheduleEvent(dependencies, actor, params.id, body),
  );

  server.get(
    '/admin/failed-ticket-refunds',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'List the tickets of cancelled events whose refund failed and is being retried',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(failedTicketRefundSchema) },
      },
    },
    ({ query }) => listFailedTicketRefunds(dependencies.database, query),
  );
};
