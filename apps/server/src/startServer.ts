import type { FastifyInstance } from 'fastify';
import { buildServer } from './buildServer';
import type { Dependencies } from './dependencies';
import { startJobRunner } from './jobs/jobRunner';

/** Serves HTTP and runs jobs until SIGINT or SIGTERM, which lets work in progress finish. */
export async function startServer(
  dependencies: Dependencies,
  address: { host: string; port: number },
  server: FastifyInstance = buildServer(dependencies),
): Promise<void> {
  const jobRunner = await startJobRunner(dependencies);
  await server.listen(address);

  async function stopServer(): Promise<void> {
    process.off('SIGINT', stopServer).off('SIGTERM', stopServer);
    await Promise.all([server.close(), jobRunner.stop()]);
    await dependencies.database.$client.end();
  }
  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);
}
