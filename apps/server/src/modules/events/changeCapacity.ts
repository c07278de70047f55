import { ApiError } from '@cocuyo/core';
import { and, eq, lte, ne, or, sql } from 'drizzle-orm';
import { type Placeholders, prepareStatement } from '../../database/prepareStatement';
import type { Transaction } from '../../database/runTransaction';
import { ticketTypes } from './tables';

export interface CapacityChange {
  ticketTypeId: string;
  counter: 'sold' | 'held';
  /** Positive takes capacity; negative releases it. */
  quantity: number;
}

const addToCounters = prepareStatement(
  'add_to_ticket_type_counters',
  (executor, change: Placeholders<{ ticketTypeId: string; sold: number; held: number }>) => {
    const sold = sql`${ticketTypes.sold} + ${change.sold}`;
    const held = sql`${ticketTypes.held} + ${change.held}`;
    const isRelease = and(lte(change.sold, 0), lte(change.held, 0));
    const isAvailable = and(
      ne(ticketTypes.status, 'cancelled'),
      sql`${sold} + ${held} <= ${ticketTypes.capacity}`,
    );
    return executor
      .update(ticketTypes)
      .set({ sold, held })
      .where(and(eq(ticketTypes.id, change.ticketTypeId), or(isRelease, isAvailable)));
  },
);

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
    const change = { ticketTypeId, sold: 0, held: 0, [counter]: quantity };
    const { rowCount } = await addToCounters(transaction, change);
    if (rowCount === 0) {
      throw new ApiError('sold_out');
    }
  }
}
