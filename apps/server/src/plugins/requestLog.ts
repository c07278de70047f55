import type { FastifyInstance } from 'fastify';

/** Logs one line for each request. It has the route pattern: a URL can hold personal data. */
export function registerRequestLog(server: FastifyInstance): void {
  server.addHook('onResponse', async (request, reply) => {
    request.log.info(
      {
        clientIp: request.ip,
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
  });
}
