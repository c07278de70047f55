import { DAY_MS } from '@cocuyo/core';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { enqueueJob, EVERY_MINUTE, type RecurringJob } from '../../jobs/job';
import { settleCardPaymentJob } from './settleCardPayment';
import { cardPayments } from './tables';

const POLLING_PERIOD_MS = 7 * DAY_MS;

/** The interval is a quarter of the payment's age, so abandoned payments cost few lookups. */
function calculateNextPollTime(createdAt: Date, now: Date): Date | null {
  const ageMs = now.getTime() - createdAt.getTime();
  return ageMs < POLLING_PERIOD_MS ? new Date(now.getTime() + ageMs / 4) : null;
}

/** Looks up unsettled payments, because a webhook can be lost. */
export const pollCardPaymentsJob: RecurringJob = {
  name: 'pollCardPayments',
  schedule: EVERY_MINUTE,
  async run({ database, clock }) {
    const now = clock.getNow();
    const duePayments = await database
      .select()
      .from(cardPayments)
      .where(lte(cardPayments.nextPollAt, now));

    for (const { id, createdAt } of duePayments) {
      await enqueueJob(database, settleCardPaymentJob, { paymentId: id }, id);
      await database
        .update(cardPayments)
        .set({ nextPollAt: calculateNextPollTime(createdAt, now) })
        .where(and(eq(cardPayments.id, id), isNotNull(cardPayments.nextPollAt)));
    }
  },
};
