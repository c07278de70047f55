import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../database/runTransaction';
import { EVERY_MINUTE, type RecurringJob } from '../../jobs/job';
import { events } from '../events/tables';
import { postTransfers } from '../ledger/postTransfers';
import { tickets } from '../tickets/tables';
import { lockWallet } from '../wallets/walletQueries';

function matchLapsedCredit(now: Date): SQL | undefined {
  return and(gt(tickets.creditRemainingCop, 0), lte(events.endsAt, now));
}

/** Returns to each venue the credit that `userId` has left from ended events. Lock the wallet first. */
export async function lapseCoverCredit(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const lapsedCredits = await transaction
    .select({ id: tickets.id, venueId: tickets.venueId, amount: tickets.creditRemainingCop })
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .where(and(eq(tickets.ownerId, userId), matchLapsedCredit(now)))
    .for('no key update', { of: tickets });

  for (const { id, venueId, amount } of lapsedCredits) {
    await postTransfers(
      transaction,
      { userId, venueId, refType: 'ticket', refId: id, createdAt: now },
      [
        {
          type: 'credit_lapse',
          source: { kind: 'cover_credit', id },
          destination: { kind: 'venue_promotions', id: venueId },
          amount,
        },
      ],
    );
  }
}

export const lapseCoverCreditJob: RecurringJob = {
  name: 'lapseCoverCredit',
  schedule: EVERY_MINUTE,
  async run({ database, clock }) {
    const now = clock.getNow();
    const owners = await database
      .selectDistinct({ id: tickets.ownerId })
      .from(tickets)
      .innerJoin(events, eq(events.id, tickets.eventId))
      .where(matchLapsedCredit(now));

    for (const owner of owners) {
      await runTransaction(database, async (transaction) => {
        await lockWallet(transaction, owner.id);
        await lapseCoverCredit(transaction, owner.id, now);
      });
    }
  },
};
