import { ApiError } from '@cocuyo/core';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { ticketTypes } from './tables';

export interface CapacityChange {
  ticketTypeId: string;
  counter: 'sold' | 'held';
  /** Positive takes capacity; negative releases it. */
  quantity: number;
}

/**
 * Applies `changes`, or throws `sold_out`. Call it last: the ticket type's row lock, which every
 * buyer needs, is held until COMMIT. Changes to one ticket type apply in the order given.
 */
export async function changeCapacity(
  transaction: Transaction,
  changes: CapacityChange[],
): Promise<void> {
  const changesInLockOrder = changes.toSorted((left, right) =>
    left.ticketTypeId.localeCompare(right.ticketTypeId),
  );

  for (const { ticketTypeId, counter, quantity } of changesInLockOrder) {
    const isAvailable = and(
      ne(ticketTypes.status, 'cancelled'),
      sql`${ticketTypes.sold} + ${ticketTypes.held} + ${quantity} <= ${ticketTypes.capacity}`,
    );
    const { rowCount } = await transaction
      .update(ticketTypes)
      .set({ [counter]: sql`${ticketTypes[counter]} + ${quantity}` })
      .where(and(eq(ticketTypes.id, ticketTypeId), quantity > 0 ? isAvailable : undefined));
    if (rowCount === 0) {
      throw new ApiError('sold_out');
    }
  }
}
