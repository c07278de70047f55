import { idParamsSchema } from '@cocuyo/core/schemas';
import { eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { RoutePlugin } from '../../dependencies';
import { photos } from './tables';

export const photoRoutes: RoutePlugin = async (server, { dependencies }) => {
  server.get(
    '/photos/:id',
    {
      config: { access: 'public' },
      schema: { summary: 'Get a venue photo as WebP', params: idParamsSchema },
    },
    async (request, reply) => {
      const photo = requireRow(
        await dependencies.database.select().from(photos).where(eq(photos.id, request.params.id)),
      );
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(photo.content);
    },
  );
};
