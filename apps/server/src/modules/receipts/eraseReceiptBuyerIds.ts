import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import type { UserRow } from '../accounts/tables';
import { receipts } from './tables';

/** Receipts are retained for tax purposes; only the venue's own invoice keeps the buyer's ID. */
export async function eraseReceiptBuyerIds(transaction: Transaction, user: UserRow): Promise<void> {
  await transaction.update(receipts).set({ buyerId: null }).where(eq(receipts.userId, user.id));
}
