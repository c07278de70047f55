import { ApiError } from '@cocuyo/core';
import { z } from 'zod';
import type { RoutePlugin } from '../../dependencies';

export const healthRoutes: RoutePlugin = async (server, { dependencies }) => {
  server.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      await dependencies.database.$client.query('select 1').catch(() => {
        throw new ApiError('service_unavailable');
      });
      return { status: 'ok' };
    },
  );
};
