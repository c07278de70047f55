import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from '../adapters/logger';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}
