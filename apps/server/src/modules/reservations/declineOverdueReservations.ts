import { and, eq, lte } from 'drizzle-orm';
import { runTransaction } from '../../database/runTransaction';
import { EVERY_MINUTE, type RecurringJob } from '../../jobs/job';
import { notifyReservationDecision } from './notifyReservationDecision';
import { reservations } from './tables';

export const declineOverdueReservationsJob: RecurringJob = {
  name: 'declineOverdueReservations',
  schedule: EVERY_MINUTE,
  async run({ database, clock }) {
    const now = clock.getNow();
    await runTransaction(database, async (transaction) => {
      const declinedReservations = await transaction
        .update(reservations)
        .set({ status: 'declined' })
        .where(and(eq(reservations.status, 'pending'), lte(reservations.dateTime, now)))
        .returning();
      for (const reservation of declinedReservations) {
        await notifyReservationDecision(transaction, reservation, now);
      }
    });
  },
};
