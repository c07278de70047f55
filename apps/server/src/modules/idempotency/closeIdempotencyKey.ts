import { generateId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { idempotencyKeys } from './tables';

// No request has this hash, so a delayed request with a closed key gets `idempotency_key_reused`.
const CLOSED_KEY_HASH = 'closed';

/**
 * Stops `key` from starting an operation, and waits for one that is running. The returned operation
 * id identifies a record only if a request with `key` committed.
 */
export async function closeIdempotencyKey(
  database: Database,
  userId: string,
  key: string,
): Promise<string> {
  const rows = await database
    .insert(idempotencyKeys)
    .values({ userId, key, requestHash: CLOSED_KEY_HASH, operationId: generateId() })
    // The update changes nothing; it makes RETURNING include the existing row.
    .onConflictDoUpdate({ target: [idempotencyKeys.userId, idempotencyKeys.key], set: { key } })
    .returning();
  return requireRow(rows).operationId;
}
