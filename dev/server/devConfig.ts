import { parseEnvironment } from '@cocuyo/server/config';
import { z } from 'zod';

const devEnvironmentSchema = z.object({
  // All interfaces by default, so that a phone on the same network can connect.
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(1).max(65_530).default(3000),
});

export interface DevConfig {
  host: string;
  ports: { api: number; cardProcessor: number };
}

export function readDevConfig(environment: NodeJS.ProcessEnv): DevConfig {
  const { HOST, PORT } = parseEnvironment(devEnvironmentSchema, environment);
  return { host: HOST, ports: { api: PORT, cardProcessor: PORT + 1 } };
}
