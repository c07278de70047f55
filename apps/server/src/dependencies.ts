import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Clock } from './adapters/clock';
import type { IdentityProviders } from './adapters/identityProviders';
import type { Logger } from './adapters/logger';
import type { Mailer } from './adapters/mailer';
import type { PaymentGateway } from './adapters/paymentGateway';
import type { Database } from './database/connectDatabase';

export interface Settings {
  /** The address at which phones and the card processor reach this API, without a final slash. */
  publicUrl: string;
  dataPolicyUrl: string;
  termsUrl: string;
  /** The addresses and CIDR ranges of the proxies whose X-Forwarded-* headers are accepted. */
  trustedProxies?: string[];
}

/** Everything that the server needs from outside. Each entry point hands in its own. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  identityProviders: IdentityProviders;
  paymentGateway: PaymentGateway;
  settings: Settings;
}

export type RoutePlugin = FastifyPluginAsyncZod<{ dependencies: Dependencies }>;
