import { z } from 'zod';
import { formatIssues, StartupError } from './startupError';

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const addressRangesSchema = z
  .string()
  .transform((list) => list.split(',').map((range) => range.trim()))
  .refine(
    (ranges) =>
      ranges.every((range) => addressRangeSchema.safeParse(range).success && !range.endsWith('/0')),
    'must be IP addresses or CIDR ranges other than /0, separated by commas',
  );

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  PUBLIC_URL: baseUrlSchema,
  TRUSTED_PROXIES: addressRangesSchema.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  PAYMENT_GATEWAY_URL: baseUrlSchema,
  PAYMENT_GATEWAY_API_KEY: z.string(),
  PAYMENT_GATEWAY_WEBHOOK_SECRET: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  DATA_POLICY_URL: z.url({ protocol: /^https?$/ }),
  TERMS_URL: z.url({ protocol: /^https?$/ }),
});
export type Config = z.infer<typeof configSchema>;

/** Parses `environment` with `schema`. An empty variable counts as unset. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    throw new StartupError(`Invalid configuration. ${formatIssues(result.error).join('; ')}`);
  }
  return result.data;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  const schema = z.object({ DATABASE_URL: configSchema.shape.DATABASE_URL });
  return parseEnvironment(schema, environment).DATABASE_URL;
}
