import { randomUUID } from 'node:crypto';
import { ApiError } from '@cocuyo/core';
import type { FastifyRequest } from 'fastify';
import type { FakeStore } from './FakeStore';

/**
 * Executes an operation once for each `Idempotency-Key`. Nothing is rolled back, so `execute` must
 * make all of its checks before it changes the store.
 */
export function runIdempotently<Result>(
  store: FakeStore,
  { fakeUser, headers, url, body }: Pick<FastifyRequest, 'fakeUser' | 'headers' | 'url' | 'body'>,
  execute: () => Result,
): Result {
  const key = `${fakeUser.id}:${headers['idempotency-key'] ?? randomUUID()}`;
  const requestText = JSON.stringify([url, body]);
  const operation = store.operationsByKey.get(key) ?? { requestText, result: execute() };
  if (operation.requestText !== requestText) {
    throw new ApiError('idempotency_key_reused');
  }
  store.operationsByKey.set(key, operation);
  return operation.result as Result;
}
