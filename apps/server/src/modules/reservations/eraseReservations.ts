import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import type { UserRow } from '../accounts/tables';
import { reservations } from './tables';

/** Clears the user's notes and releases the tables that they still hold. */
export async function eraseReservations(
  transaction: Transaction,
  user: UserRow,
  now: Date,
): Promise<void> {
  const isOwn = eq(reservations.userId, user.id);
  const isOpen = inArray(reservations.status, ['pending', 'confirmed']);
  await transaction.update(reservations).set({ note: '' }).where(isOwn);
  await transaction
    .update(reservations)
    .set({ status: 'cancelled' })
    .where(and(isOwn, isOpen, gt(reservations.dateTime, now)));
}
