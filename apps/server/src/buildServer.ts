import Fastify, { type FastifyInstance, LogController } from 'fastify';
import type { Dependencies } from './dependencies';
import { ROUTE_PLUGINS } from './modules/routePlugins';
import { registerAccessControl } from './plugins/accessControl';
import {
  registerErrorHandler,
  sendErrorResponse,
  sendParserErrorResponse,
} from './plugins/errorHandler';
import { registerJsonBodyParser } from './plugins/jsonBodyParser';
import { registerOpenApi } from './plugins/openApi';
import { registerRequestLog } from './plugins/requestLog';
import { registerResponseHeaders } from './plugins/responseHeaders';
import { registerSchemaCompilers } from './plugins/schemaCompilers';

const BODY_LIMIT_BYTES = 64 * 1024;
// The time in which a client must send its whole request, including an upload.
const REQUEST_TIMEOUT_MS = 300_000;

export function buildServer(dependencies: Dependencies): FastifyInstance {
  const server = Fastify({
    loggerInstance: dependencies.logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: dependencies.settings.trustedProxies,
    frameworkErrors: sendErrorResponse,
    clientErrorHandler: sendParserErrorResponse,
    // During shutdown, a request on an open connection is served, with `Connection: close`.
    return503OnClosing: false,
  });

  registerSchemaCompilers(server);
  registerErrorHandler(server);
  registerJsonBodyParser(server);
  registerRequestLog(server);
  registerResponseHeaders(server, dependencies.clock);
  registerAccessControl(server, dependencies);
  registerOpenApi(server);

  for (const routePlugin of ROUTE_PLUGINS) {
    void server.register(routePlugin, { dependencies });
  }
  return server;
}
