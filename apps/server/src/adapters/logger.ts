import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { type DestinationStream, type LevelWithSilent, pino } from 'pino';

export type Logger = FastifyBaseLogger;

/** Drizzle's error message lists the query's parameters, which include secrets and ID numbers. */
export function removeQueryParameters(error: Error): Error {
  if (error instanceof DrizzleQueryError) {
    return new Error(`${error.cause?.message} in query: ${error.query}`);
  }
  return error;
}

// Other properties are omitted because a pg error's `detail` holds the values of the failing row.
function serializeError(error: Error): object {
  const { name, message, stack } = removeQueryParameters(error);
  return { type: name, message, stack };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
