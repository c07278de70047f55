import type { Transaction } from '../../database/runTransaction';
import { auditEntries } from './tables';

/** Records who performed an action on money or access, in the transaction that performs it. */
export async function recordAuditEntry(
  transaction: Transaction,
  entry: Omit<typeof auditEntries.$inferInsert, 'id'>,
): Promise<void> {
  await transaction.insert(auditEntries).values(entry);
}
