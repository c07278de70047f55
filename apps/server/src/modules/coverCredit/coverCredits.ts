import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import type { Transaction } from '../../database/runTransaction';
import { events } from '../events/tables';
import type { Transfer } from '../ledger/postTransfers';
import { type TicketRow, tickets } from '../tickets/tables';

export type CoverCredit = Pick<TicketRow, 'id' | 'venueId' | 'creditRemainingCop'>;
type CreditHolder = Pick<TicketRow, 'ownerId' | 'venueId'>;

const creditColumns = {
  id: tickets.id,
  venueId: tickets.venueId,
  creditRemainingCop: tickets.creditRemainingCop,
};

function matchUsableCredit({ ownerId, venueId }: CreditHolder, now: Date): SQL | undefined {
  return and(
    eq(tickets.ownerId, ownerId),
    eq(tickets.venueId, venueId),
    gt(tickets.creditRemainingCop, 0),
    gt(events.endsAt, now),
  );
}

export function findCoverCredits(
  executor: Executor,
  holder: CreditHolder,
  now: Date,
): Promise<CoverCredit[]> {
  return executor
    .select(creditColumns)
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .where(matchUsableCredit(holder, now));
}

/** Locks the tickets that have usable credit, and returns them in the order in which they lapse. */
export function lockCoverCredits(
  transaction: Transaction,
  holder: CreditHolder,
  now: Date,
): Promise<CoverCredit[]> {
  return transaction
    .select(creditColumns)
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .where(matchUsableCredit(holder, now))
    .orderBy(events.endsAt, tickets.id)
    .for('no key update', { of: tickets });
}

export function sumCoverCredits(credits: CoverCredit[]): number {
  return credits.reduce((sumCop, credit) => sumCop + credit.creditRemainingCop, 0);
}

/** Returns the transfers that spend `amountCop` from `credits`, in the order given. */
export function createCreditTransfers(credits: CoverCredit[], amountCop: number): Transfer[] {
  const transfers: Transfer[] = [];
  let remainingCop = amountCop;
  for (const { id, venueId, creditRemainingCop } of credits) {
    const amount = Math.min(creditRemainingCop, remainingCop);
    transfers.push({
      type: 'pay',
      source: { kind: 'cover_credit', id },
      destination: { kind: 'venue_promotions', id: venueId },
      amount,
    });
    remainingCop -= amount;
  }
  return transfers;
}
