import { createHash } from 'node:crypto';
import { ApiError } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { generateId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { type Placeholders, prepareStatement } from '../../database/prepareStatement';
import { requireRow } from '../../database/requireRow';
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
  /** Performs the operation. The record that it creates takes `operationId` as its id. */
  execute: OperationStep<Result>;
  /** Loads the result of the earlier execution that had `operationId`. */
  replay: OperationStep<Result>;
}

const insertKey = prepareStatement(
  'insert_idempotency_key',
  (
    executor,
    { userId, key, requestHash, operationId }: Placeholders<typeof idempotencyKeys.$inferInsert>,
  ) =>
    executor
      .insert(idempotencyKeys)
      .values({ userId, key, requestHash, operationId })
      .onConflictDoNothing(),
);

/**
 * Executes an operation once for each `Idempotency-Key`. The key commits with the operation, so a
 * failed operation leaves the key unused, and a concurrent retry waits for the first to finish.
 */
export function runIdempotently<Result>(
  database: Database,
  request: IdempotentRequest,
  { execute, replay }: IdempotentOperation<Result>,
): Promise<Result> {
  const userId = request.actor.id;
  const operationId = generateId();
  const key = request.headers['idempotency-key'] ?? operationId;
  const requestHash = createHash('sha256')
    .update(JSON.stringify([request.url, request.body]))
    .digest('base64');

  return runTransaction(database, async (transaction) => {
    const { rowCount } = await insertKey(transaction, { userId, key, requestHash, operationId });
    if (rowCount === 1) {
      return execute(transaction, operationId);
    }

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
