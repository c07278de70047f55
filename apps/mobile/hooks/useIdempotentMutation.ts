import { HOUR_MS } from '@cocuyo/core';
import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { hasErrorCode, isClientError } from '../services/api/requestError';
import type { IdempotentRequest } from '../store/api';
import { useUserCache } from '../store/hooks';

// After this long, the same request is a new operation rather than a retry.
const MAX_RETRY_AGE_MS = 12 * HOUR_MS;

interface Attempt<Body> {
  request: IdempotentRequest<Body>;
  createdAtMs: number;
}

/** The trigger function of an RTK Query mutation hook. */
export type MutationTrigger<Body, Result> = (request: IdempotentRequest<Body>) => {
  unwrap(): Promise<Result>;
};

export interface IdempotentMutation<Body, Result> {
  /** Resolves to `undefined` on failure, and when another call is in flight (a double tap). */
  submitRequest: (body: Body) => Promise<Result | undefined>;
  /** The body of a request whose outcome is unknown. Pass it to `submitRequest` to retry with its key. */
  unconfirmedBody: Body | undefined;
  /** Forgets the error and the unconfirmed request. */
  resetState: () => void;
  isSubmitting: boolean;
  error: unknown;
}

/**
 * Sends a mutation with an `Idempotency-Key`. The request is stored under `operationName` before it
 * is sent and until the API accepts or refuses it, so a retry reuses the key, even after a restart.
 */
export function useIdempotentMutation<Body, Result>(
  operationName: string,
  triggerMutation: MutationTrigger<Body, Result>,
): IdempotentMutation<Body, Result> {
  const { clock, crypto } = useServices();
  const cache = useUserCache();
  const entryName = `attempt.${operationName}`;

  function readAttempt(): Attempt<Body> | undefined {
    const attempt = cache.read(entryName) as Attempt<Body> | undefined;
    return attempt && clock.getTimeMs() - attempt.createdAtMs < MAX_RETRY_AGE_MS
      ? attempt
      : undefined;
  }

  const [unconfirmedAttempt, setUnconfirmedAttempt] = useState(readAttempt);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>();
  // A second tap can arrive before `isSubmitting` has rendered.
  const isInFlightRef = useRef(false);

  function clearAttempt(): void {
    cache.remove(entryName);
    setUnconfirmedAttempt(undefined);
  }

  async function submitRequest(body: Body): Promise<Result | undefined> {
    if (isInFlightRef.current) return undefined;
    isInFlightRef.current = true;
    setIsSubmitting(true);
    setError(undefined);

    // A screen that is still offering Retry keeps the key beyond `MAX_RETRY_AGE_MS`.
    const storedAttempt = unconfirmedAttempt ?? readAttempt();
    const isRetry =
      storedAttempt && JSON.stringify(storedAttempt.request.body) === JSON.stringify(body);
    const attempt = isRetry
      ? storedAttempt
      : { request: { body, idempotencyKey: crypto.createUuid() }, createdAtMs: clock.getTimeMs() };

    try {
      cache.write(entryName, attempt);
      const result = await triggerMutation(attempt.request).unwrap();
      clearAttempt();
      return result;
    } catch (submitError) {
      // A rate-limited retry says nothing about the outcome of the first attempt.
      const isRateLimitedRetry = isRetry && hasErrorCode(submitError, 'rate_limited');
      if (isClientError(submitError) && !isRateLimitedRetry) clearAttempt();
      else setUnconfirmedAttempt(attempt);
      setError(submitError);
      return undefined;
    } finally {
      isInFlightRef.current = false;
      setIsSubmitting(false);
    }
  }

  function resetState(): void {
    clearAttempt();
    setError(undefined);
  }

  const unconfirmedBody = unconfirmedAttempt?.request.body;
  return { submitRequest, unconfirmedBody, resetState, isSubmitting, error };
}
