import { hash } from 'node:crypto';
import { ApiError } from '@cocuyo/core';
import { and, DrizzleQueryError, eq } from 'drizzle-orm';
import pg from 'pg';
import { z } from 'zod';
import { generateId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { prepareInsert } from '../../database/prepareInsert';
import { requireRow } from '../../database/requireRow';
import { runPipeline } from '../../database/runPipeline';
import { runTransaction, type Transaction } from '../../database/runTransaction';
import type { Actor } from '../accounts/sessions';
import { idempotencyKeys } from './tables';

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': z
    .string()
    .min(1)
    .max(200)
    .optional()
    .describe('A retry with the same key returns the first result instead of acting again'),
});

/** The parts of a Fastify request that identify an idempotent operation. */
export interface IdempotentRequest<Body = unknown> {
  actor: Actor;
  url: string;
  headers: z.infer<typeof idempotencyHeadersSchema>;
  body: Body;
}

type OperationStep<Result> = (transaction: Transaction, operationId: string) => Promise<Result>;

interface IdempotentOperation<Result> {
  /**
   * Performs the operation. The record that it creates takes `operationId` as its id. It must act
   * only through `transaction`: it also starts for a retry, whose statements all fail.
   */
  execute: OperationStep<Result>;
  /** Loads the result of the earlier execution that had `operationId`. */
  replay: OperationStep<Result>;
}

const insertKeys = prepareInsert(idempotencyKeys);

function isDuplicateKeyError(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === 'idempotency_keys_user_id_key_pk'
  );
}

/**
 * Executes an operation once for each `Idempotency-Key`. The key commits with the operation, so a
 * failed operation leaves the key unused, and a concurrent retry waits for the first to finish.
 */
export async function runIdempotently<Result>(
  database: Database,
  request: IdempotentRequest,
  { execute, replay }: IdempotentOperation<Result>,
): Promise<Result> {
  const userId = request.actor.id;
  const operationId = generateId();
  const key = request.headers['idempotency-key'] ?? operationId;
  const requestHash = hash('sha256', JSON.stringify([request.url, request.body]), 'base64');

  // Async, so that a synchronous error of `execute` becomes a failed step of the pipeline.
  async function startOperation(transaction: Transaction): Promise<Result> {
    return execute(transaction, operationId);
  }

  try {
    // A duplicate key aborts the transaction, so `execute` need not wait for the insert's result.
    const [, result] = await runTransaction(database, (transaction) =>
      runPipeline(transaction, () => [
        insertKeys(transaction, [{ userId, key, requestHash, operationId }]),
        startOperation(transaction),
      ]),
    );
    return result;
  } catch (error) {
    if (!isDuplicateKeyError(error)) {
      throw error;
    }
  }

  return runTransaction(database, async (transaction) => {
    const firstRequest = requireRow(
      await transaction
        .select()
        .from(idempotencyKeys)
        .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key))),
    );
    if (firstRequest.requestHash !== requestHash) {
      throw new ApiError('idempotency_key_reused');
    }
    return replay(transaction, firstRequest.operationId);
  });
}
