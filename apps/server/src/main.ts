import { fileURLToPath } from 'node:url';
import { createHttpPaymentGateway } from './adapters/httpPaymentGateway';
import { systemClock } from './adapters/clock';
import { createLogger } from './adapters/logger';
import { createSmtpMailer } from './adapters/smtpMailer';
import { buildServer } from './buildServer';
import { readConfig } from './config';
import { configureIdentityProviders } from './configureIdentityProviders';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { SERVER_TIMEOUTS } from './database/serverTimeouts';
import type { Dependencies } from './dependencies';
import { backOfficePages } from './plugins/backOfficePages';
import { startServer } from './startServer';
import { exitOnStartupError } from './startupError';

const BACK_OFFICE_DIRECTORY = fileURLToPath(new URL('../../backoffice/dist', import.meta.url));

async function startProductionServer(): Promise<void> {
  const config = readConfig(process.env);
  const identityProviders = configureIdentityProviders(process.env);
  const logger = createLogger(config.LOG_LEVEL);

  // A migration, or the wait for another process's migration, can exceed `SERVER_TIMEOUTS`.
  const migrationDatabase = await connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(migrationDatabase, logger);
  await migrationDatabase.$client.end();

  const dependencies: Dependencies = {
    database: await connectDatabase(config.DATABASE_URL, logger, SERVER_TIMEOUTS),
    logger,
    clock: systemClock,
    identityProviders,
    mailer: createSmtpMailer({ url: config.SMTP_URL, from: config.MAIL_FROM }, logger),
    paymentGateway: createHttpPaymentGateway({
      url: config.PAYMENT_GATEWAY_URL,
      apiKey: config.PAYMENT_GATEWAY_API_KEY,
      webhookSecret: config.PAYMENT_GATEWAY_WEBHOOK_SECRET,
    }),
    settings: {
      publicUrl: config.PUBLIC_URL,
      dataPolicyUrl: config.DATA_POLICY_URL,
      termsUrl: config.TERMS_URL,
      trustedProxies: config.TRUSTED_PROXIES,
    },
  };
  const server = buildServer(dependencies);
  await server.register(backOfficePages, { directory: BACK_OFFICE_DIRECTORY });
  await startServer(dependencies, { host: config.HOST, port: config.PORT }, server);
}

await startProductionServer().catch(exitOnStartupError);
