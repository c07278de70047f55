import { and, eq, lte } from 'drizzle-orm';
import { EVERY_MINUTE, type RecurringJob } from '../../jobs/job';
import { failCardOrder } from './failCardOrder';
import { cardPayments } from './tables';

/** Releases the holds of unpaid orders. It makes no gateway call, so it works during an outage. */
export const expireCardPaymentsJob: RecurringJob = {
  name: 'expireCardPayments',
  schedule: EVERY_MINUTE,
  async run({ database, clock }) {
    const isOpen = eq(cardPayments.status, 'open');
    const overduePayments = await database
      .select()
      .from(cardPayments)
      .where(and(isOpen, lte(cardPayments.expiresAt, clock.getNow())));

    for (const payment of overduePayments) {
      await failCardOrder(database, payment, 'expired');
      await database
        .update(cardPayments)
        .set({ status: 'expired' })
        .where(and(isOpen, eq(cardPayments.id, payment.id)));
    }
  },
};
