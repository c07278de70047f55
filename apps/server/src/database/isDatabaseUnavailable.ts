import { DrizzleQueryError } from 'drizzle-orm';

// Connection exception (08), insufficient resources (53), shutdown or statement timeout (57),
// lock timeout (55P03), deadlock (40P01), idle transaction timeout (25P03), and a write to a
// standby (25006).
const SQLSTATE_PATTERN = /^(08|53|57|55P03|40P01|25P03|25006)/;

const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

// pg gives these errors no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|Query read timeout|timeout exceeded when trying to connect)/;

/** Returns true if `error` is a transient failure of PostgreSQL, after which a retry can succeed. */
export function isDatabaseUnavailable(error: Error): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  const { code = '', message }: NodeJS.ErrnoException = cause ?? error;
  return (
    SQLSTATE_PATTERN.test(code) ||
    SOCKET_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGE_PATTERN.test(message)
  );
}
