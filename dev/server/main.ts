import { systemClock } from '@cocuyo/server/adapters/clock';
import { createHttpPaymentGateway } from '@cocuyo/server/adapters/httpPaymentGateway';
import { createLogger } from '@cocuyo/server/adapters/logger';
import { connectDatabase } from '@cocuyo/server/database/connectDatabase';
import { migrateDatabase } from '@cocuyo/server/database/migrateDatabase';
import type { Dependencies } from '@cocuyo/server/dependencies';
import { startServer } from '@cocuyo/server/startServer';
import { exitOnStartupError } from '@cocuyo/server/startupError';
import { buildDevServer } from './buildDevServer';
import { FakeCardProcessor } from './cardProcessor/FakeCardProcessor';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databases';
import { readDevConfig } from './devConfig';
import { seedDatabase } from './seed/seedDatabase';

async function startDevServer(): Promise<void> {
  const { host, ports } = readDevConfig(process.env);
  const logger = createLogger('warn');
  await createDatabaseIfMissing(DEV_DATABASE_URL);
  const database = await connectDatabase(DEV_DATABASE_URL, logger);
  await migrateDatabase(database, logger);

  const cardProcessor = new FakeCardProcessor();
  const gatewayConfig = await cardProcessor.start({ host, port: ports.cardProcessor });

  const dependencies: Dependencies = {
    database,
    logger,
    clock: systemClock,
    paymentGateway: createHttpPaymentGateway(gatewayConfig),
    settings: { publicUrl: `http://127.0.0.1:${ports.api}` },
  };

  await seedDatabase(dependencies, cardProcessor);
  await startServer(dependencies, { host, port: ports.api }, buildDevServer(dependencies));
  console.log(`API ready at http://localhost:${ports.api}`);
}

await startDevServer().catch(exitOnStartupError);
