import { askRequestSchema, askResponseSchema } from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { answerQuestion } from './answerQuestion';

export const searchRoutes: RoutePlugin = async (server, { dependencies }) => {
  server.post(
    '/ask',
    {
      config: { access: 'authenticated' },
      schema: {
        summary: 'Find up to 10 venues for a question in Spanish or English',
        body: askRequestSchema,
        response: { 200: askResponseSchema },
      },
    },
    (request) => answerQuestion(dependencies, request.body),
  );
};
