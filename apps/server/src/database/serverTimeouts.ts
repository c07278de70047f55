import type pg from 'pg';

/** Timeouts of the connections that serve requests and jobs, in milliseconds. */
export const SERVER_TIMEOUTS: pg.PoolConfig = {
  // Releases the row locks of a process that froze or lost its network inside a transaction.
  idle_in_transaction_session_timeout: 10_000,
  // Shorter than the above, so that the waiting transactions of that process fail, instead of
  // each acquiring the lock and holding it for another 10 seconds.
  lock_timeout: 8_000,
  statement_timeout: 60_000,
  // Enforced by the client, for a PostgreSQL host that stops answering without closing the socket.
  query_timeout: 65_000,
};
