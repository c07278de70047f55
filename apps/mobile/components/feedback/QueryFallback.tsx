import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';

/** The part of an RTK Query hook's result that describes loading and failure. */
export interface QueryState {
  error?: unknown;
  isFetching: boolean;
  refetch: () => PromiseLike<unknown>;
}

interface QueryFallbackProps {
  queries: QueryState[];
  skeleton: ReactNode;
}

/** Render it while data is missing: it shows `skeleton`, or the first error with Retry. */
export function QueryFallback({ queries, skeleton }: QueryFallbackProps): ReactNode {
  const failedQueries = queries.filter((query) => query.error && !query.isFetching);
  if (!failedQueries[0]) return skeleton;
  return (
    <ErrorState
      error={failedQueries[0].error}
      onRetry={() => failedQueries.forEach((query) => query.refetch())}
    />
  );
}
