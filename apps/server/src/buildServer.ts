import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import { ROUTE_PLUGINS } from './modules/routePlugins';
import { registerAccessControl } from './plugins/accessControl';
import { registerErrorHandler } from './plugins/errorHandler';
import { registerOpenApi } from './plugins/openApi';
import { registerRequestLog } from './plugins/requestLog';
import { registerResponseHeaders } from './plugins/responseHeaders';

const BODY_LIMIT_BYTES = 64 * 1024;

export function buildServer(dependencies: Dependencies): FastifyInstance {
  const server = Fastify({
    loggerInstance: dependencies.logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);

  registerErrorHandler(server);
  registerRequestLog(server);
  registerResponseHeaders(server, dependencies.clock);
  registerAccessControl(server, dependencies);
  registerOpenApi(server);

  for (const routePlugin of ROUTE_PLUGINS) {
    void server.register(routePlugin, { dependencies });
  }
  return server;
}
