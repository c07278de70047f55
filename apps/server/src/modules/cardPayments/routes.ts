import { ApiError, PAYMENT_RETURN_URL } from '@cocuyo/core';
import { idParamsSchema, idSchema } from '@cocuyo/core/schemas';
import { z } from 'zod';
import type { RoutePlugin } from '../../dependencies';
import { settleCardPayment } from './settleCardPayment';

export const cardPaymentRoutes: RoutePlugin = async (server, { dependencies }) => {
  // The signature covers the exact bytes, so this plugin's routes receive JSON unparsed.
  server.removeContentTypeParser('application/json');
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );

  server.post(
    '/card-payments/webhook',
    {
      config: { access: 'public' },
      schema: {
        summary: "Receive the card processor's signed notice that a payment changed",
        headers: z.looseObject({ 'x-signature': z.string().default('') }),
        body: z.string(),
        response: { 200: z.object({}) },
      },
    },
    async ({ body, headers }) => {
      const reference = dependencies.paymentGateway.verifyWebhook(body, headers['x-signature']);
      if (reference === null) {
        throw new ApiError('forbidden', { message: 'X-Signature does not match the body' });
      }
      // A processor account can also carry other systems' payments, with other reference formats.
      if (idSchema.safeParse(reference).success) {
        await settleCardPayment(dependencies, { paymentId: reference });
      }
      return {};
    },
  );

  server.get(
    '/card-payments/:id/return',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Send the guest from the hosted payment page back to the app',
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      // The guest often returns before the webhook arrives. Polling repeats a failed lookup.
      await settleCardPayment(dependencies, { paymentId: request.params.id }).catch((error) =>
        request.log.warn({ err: error }, 'Payment lookup on return failed'),
      );
      return reply.redirect(PAYMENT_RETURN_URL);
    },
  );
};
