import type { ClaimContext } from '@cocuyo/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import { type ReceiptRow, receipts } from './tables';

// Literals, so that the conditions match the partial indexes in a generic query plan too.
export const HOLDS_CUFE = sql`${receipts.claimStatus} <> 'rejected'`;
export const IS_REJECTED = sql`${receipts.claimStatus} = 'rejected'`;

/**
 * Serializes the claims, uploads and reviews of each CUFE. The lock is advisory because no row may
 * exist yet. Take it before any wallet lock.
 */
export async function lockCufes(transaction: Transaction, cufes: string[]): Promise<void> {
  for (const cufe of cufes.toSorted()) {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${cufe}, 0))`);
  }
}

/** Takes the lock of `lockCufes` only if it is free, which is safe after a wallet lock. */
export async function tryLockCufe(transaction: Transaction, cufe: string): Promise<boolean> {
  const { rows } = await transaction.execute<{ isLocked: boolean }>(
    sql`select pg_try_advisory_xact_lock(hashtextextended(${cufe}, 0)) as "isLocked"`,
  );
  return requireRow(rows).isLocked;
}

/** Returns the pending or confirmed receipt that holds `cufe`. */
export async function findReceiptByCufe(
  executor: Executor,
  cufe: string,
): Promise<ReceiptRow | undefined> {
  const [receipt] = await executor
    .select()
    .from(receipts)
    .where(and(eq(receipts.cufe, cufe), HOLDS_CUFE));
  return receipt;
}

export function listRejectedClaims(executor: Executor, cufe: string): Promise<ReceiptRow[]> {
  return executor
    .select()
    .from(receipts)
    .where(and(eq(receipts.cufe, cufe), IS_REJECTED))
    .orderBy(receipts.claimedAt);
}

/** Returns the rejected claims that kept `userId` from claiming while they held the CUFE. */
export function selectBlockingClaims(
  rejectedClaims: ReceiptRow[],
  userId: string,
): ClaimContext['rejectedClaims'] {
  return rejectedClaims
    .filter((claim) => claim.userId !== userId)
    .flatMap(({ claimedAt, rejectedAt }) => (rejectedAt ? [{ claimedAt, rejectedAt }] : []));
}
