import { and, eq, lte } from 'drizzle-orm';
import { EVERY_MINUTE, type RecurringJob } from '../../jobs/job';
import { reservations } from './tables';

export const declineOverdueReservationsJob: RecurringJob = {
  name: 'declineOverdueReservations',
  schedule: EVERY_MINUTE,
  async run({ database, clock }) {
    await database
      .update(reservations)
      .set({ status: 'declined' })
      .where(and(eq(reservations.status, 'pending'), lte(reservations.dateTime, clock.getNow())));
  },
};
