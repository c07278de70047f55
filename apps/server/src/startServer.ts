import type { FastifyInstance } from 'fastify';
import type { Dependencies } from './dependencies';
import { runJobs } from './jobs/jobRunner';
import { StartupError } from './startupError';

const IDLE_CONNECTION_POLL_INTERVAL_MS = 100;
// The app abandons a request after 15 seconds.
const REQUEST_DRAIN_TIMEOUT_MS = 15_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** `close` alone waits for the keep-alive timeout of each connection that has a request in flight. */
async function drainConnections(server: FastifyInstance): Promise<void> {
  const idleTimer = setInterval(
    () => server.server.closeIdleConnections(),
    IDLE_CONNECTION_POLL_INTERVAL_MS,
  );
  const drainTimer = setTimeout(
    () => server.server.closeAllConnections(),
    REQUEST_DRAIN_TIMEOUT_MS,
  );
  await server.close();
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

/** Serves HTTP and runs jobs until SIGINT or SIGTERM, which lets work in progress finish. */
export async function startServer(
  dependencies: Dependencies,
  { host, port }: { host: string; port: number },
  server: FastifyInstance,
): Promise<void> {
  const { database, logger } = dependencies;
  await server.ready();
  await server.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot listen on HOST ${host} and PORT ${port}: ${error.code}`);
  });
  const shutdownController = new AbortController();
  const jobsStopped = runJobs(dependencies, shutdownController.signal);

  function exitOnTimeout(): never {
    logger.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }

  async function stopServer(signal: NodeJS.Signals): Promise<void> {
    // Under npm, a signal to the process group arrives twice.
    if (shutdownController.signal.aborted) {
      return;
    }
    logger.info({ signal }, 'Shutting down');
    shutdownController.abort();
    setTimeout(exitOnTimeout, SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([drainConnections(server), jobsStopped]);
    await database.$client.end();
  }
  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);
}
