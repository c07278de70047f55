import {
  createPageSchema,
  inboxNotificationSchema,
  markNotificationsReadRequestSchema,
  pageQuerySchema,
} from '@cocuyo/core/schemas';
import { z } from 'zod';
import type { RoutePlugin } from '../../dependencies';
import { listNotifications, markNotificationsRead } from './inbox';

export const notificationRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database, clock } = dependencies;

  server.get(
    '/notifications',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: "List the user's notifications, newest first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(inboxNotificationSchema) },
      },
    },
    ({ actor, query }) => listNotifications(database, actor.id, query),
  );

  server.post(
    '/notifications/read',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Mark notifications as read',
        body: markNotificationsReadRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ actor, body }, reply) => {
      await markNotificationsRead(database, { ...body, userId: actor.id }, clock.getNow());
      return reply.status(204).send();
    },
  );
};
