import { registerErrorHandler } from '@cocuyo/server/plugins/errorHandler';
import { registerJsonBodyParser } from '@cocuyo/server/plugins/jsonBodyParser';
import { registerResponseHeaders } from '@cocuyo/server/plugins/responseHeaders';
import { registerSchemaCompilers } from '@cocuyo/server/plugins/schemaCompilers';
import Fastify, { type FastifyInstance } from 'fastify';
import type { FakeDependencies } from './dependencies';
import { accountRoutes } from './routes/accounts';
import { askRoutes } from './routes/ask';
import { checkoutRoutes } from './routes/checkouts';
import { doorRoutes } from './routes/door';
import { emptyListRoutes } from './routes/emptyLists';
import { giftRoutes } from './routes/gifts';
import { purchaseRoutes } from './routes/purchases';
import { receiptRoutes } from './routes/receipts';
import { reservationRoutes } from './routes/reservations';
import { ticketRoutes } from './routes/tickets';
import { venueRoutes } from './routes/venues';
import { walletRoutes } from './routes/wallet';
import { registerAuthentication } from './sessions';

const ROUTE_PLUGINS = [
  accountRoutes,
  askRoutes,
  checkoutRoutes,
  doorRoutes,
  emptyListRoutes,
  giftRoutes,
  purchaseRoutes,
  receiptRoutes,
  reservationRoutes,
  ticketRoutes,
  venueRoutes,
  walletRoutes,
];

/** Builds the in-memory API on the server's own plugins for validation, errors and headers. */
export function buildFakeApi(dependencies: FakeDependencies): FastifyInstance {
  const server = Fastify({ forceCloseConnections: true });
  registerSchemaCompilers(server);
  registerErrorHandler(server);
  registerJsonBodyParser(server);
  registerResponseHeaders(server, dependencies.clock);
  registerAuthentication(server, dependencies.store);

  server.get('/health', { config: { access: 'public' } }, () => ({ status: 'ok' }));
  for (const routePlugin of ROUTE_PLUGINS) {
    void server.register(routePlugin, dependencies);
  }
  return server;
}
