import { errorResponseSchema } from '@cocuyo/core/schemas';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves `/openapi.json`, generated from each route's schemas and access rule. */
export function registerOpenApi(server: FastifyInstance): void {
  void server.register(swagger, {
    openapi: {
      info: { title: 'Cocuyo API', version: '1' },
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer' },
          venueApiKey: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform(document) {
      const access = document.route.config?.access;
      const securityScheme = access === 'venueApiKey' ? 'venueApiKey' : 'session';
      const schema = {
        security: access === 'public' ? [] : [{ [securityScheme]: [] }],
        description: `Access: ${access}`,
        ...document.schema,
        response: { ...(document.schema?.response ?? {}), '4xx': errorResponseSchema },
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });

  server.get('/openapi.json', { config: { access: 'public' } }, () => server.swagger());
}
