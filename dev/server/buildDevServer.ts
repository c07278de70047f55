import { buildServer } from '@cocuyo/server/buildServer';
import type { Dependencies } from '@cocuyo/server/dependencies';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

const LOOPBACK_CHECKOUT_HOST_PATTERN = /(?<="checkoutUrl":"http:\/\/)127\.0\.0\.1/g;

/** The production server, made reachable from the browser preview and from a phone. */
export function buildDevServer(dependencies: Dependencies): FastifyInstance {
  const server = buildServer(dependencies);

  void server.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['X-Server-Time'],
  });

  // A phone reaches the fake card processor at the same host name as the API.
  server.addHook('onSend', async (request, _reply, payload) =>
    typeof payload === 'string'
      ? payload.replace(LOOPBACK_CHECKOUT_HOST_PATTERN, () => request.hostname)
      : payload,
  );
  return server;
}
