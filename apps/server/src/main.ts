import { createHttpPaymentGateway } from './adapters/httpPaymentGateway';
import { systemClock } from './adapters/clock';
import { createLogger } from './adapters/logger';
import { createSmtpMailer } from './adapters/smtpMailer';
import { readConfig } from './config';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { startServer } from './startServer';
import { exitOnStartupError } from './startupError';

async function startProductionServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const database = await connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database, logger);

  await startServer(
    {
      database,
      logger,
      clock: systemClock,
      mailer: createSmtpMailer({ url: config.SMTP_URL, from: config.MAIL_FROM }, logger),
      paymentGateway: createHttpPaymentGateway({
        url: config.PAYMENT_GATEWAY_URL,
        apiKey: config.PAYMENT_GATEWAY_API_KEY,
        webhookSecret: config.PAYMENT_GATEWAY_WEBHOOK_SECRET,
      }),
      settings: { publicUrl: config.PUBLIC_URL },
    },
    { host: config.HOST, port: config.PORT },
  );
}

await startProductionServer().catch(exitOnStartupError);
