import { systemClock } from '@cocuyo/server/adapters/clock';
import { createHttpPaymentGateway } from '@cocuyo/server/adapters/httpPaymentGateway';
import { createLogger } from '@cocuyo/server/adapters/logger';
import { createSmtpMailer } from '@cocuyo/server/adapters/smtpMailer';
import { connectDatabase } from '@cocuyo/server/database/connectDatabase';
import { migrateDatabase } from '@cocuyo/server/database/migrateDatabase';
import type { Dependencies } from '@cocuyo/server/dependencies';
import { startServer } from '@cocuyo/server/startServer';
import { exitOnStartupError } from '@cocuyo/server/startupError';
import { buildDevServer } from './buildDevServer';
import { FakeCardProcessor } from './cardProcessor/FakeCardProcessor';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databases';
import { readDevConfig } from './devConfig';
import { FakeIdentityProvider } from './identityProvider/FakeIdentityProvider';
import { registerDevAccountRoutes } from './identityProvider/registerDevAccountRoutes';
import { printMail, SmtpInbox } from './mail/SmtpInbox';
import { seedDatabase } from './seed/seedDatabase';

async function startDevServer(): Promise<void> {
  const { host, ports } = readDevConfig(process.env);
  const logger = createLogger('warn');
  await createDatabaseIfMissing(DEV_DATABASE_URL);
  const database = await connectDatabase(DEV_DATABASE_URL, logger);
  await migrateDatabase(database, logger);

  const cardProcessor = new FakeCardProcessor();
  const gatewayConfig = await cardProcessor.start({ host, port: ports.cardProcessor });
  const identityProvider = new FakeIdentityProvider(systemClock);
  const inbox = new SmtpInbox(printMail);
  const publicUrl = `http://127.0.0.1:${ports.api}`;
  const legalPageUrl = `${publicUrl}/dev/legal`;

  const dependencies: Dependencies = {
    database,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(await inbox.start(), logger),
    identityProviders: await identityProvider.start(),
    paymentGateway: createHttpPaymentGateway(gatewayConfig),
    settings: { publicUrl, dataPolicyUrl: legalPageUrl, termsUrl: legalPageUrl },
  };

  await seedDatabase(dependencies, cardProcessor);
  const server = buildDevServer(dependencies);
  registerDevAccountRoutes(server, identityProvider);
  server.addHook('onClose', async () => {
    await Promise.all([cardProcessor.stop(), identityProvider.stop(), inbox.stop()]);
  });
  await startServer(dependencies, { host, port: ports.api }, server);
  console.log(`API ready at http://localhost:${ports.api}`);
}

await startDevServer().catch(exitOnStartupError);
