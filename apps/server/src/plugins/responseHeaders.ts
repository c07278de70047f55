import type { FastifyInstance } from 'fastify';
import type { Clock } from '../adapters/clock';

export function registerResponseHeaders(server: FastifyInstance, clock: Clock): void {
  server.addHook('onSend', async (_request, reply) => {
    // The app corrects its clock with this header, and tells the API from a captive portal by it.
    void reply.header('x-server-time', clock.getNow().getTime());
    // Responses carry tokens and QR secrets, which must stay out of the phone's HTTP cache.
    if (!reply.hasHeader('cache-control')) {
      void reply.header('cache-control', 'no-store');
    }
  });
}
