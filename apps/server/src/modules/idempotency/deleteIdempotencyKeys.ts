import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import type { UserRow } from '../accounts/tables';
import { idempotencyKeys } from './tables';

/** A key is the client's free text, and a request's hash can confirm a guess at its body. */
export async function deleteIdempotencyKeys(
  transaction: Transaction,
  user: UserRow,
): Promise<void> {
  await transaction.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, user.id));
}
