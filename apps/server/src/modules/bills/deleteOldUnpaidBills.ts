import { DAY_MS } from '@cocuyo/core';
import { and, lte, ne } from 'drizzle-orm';
import { EVERY_DAY, type RecurringJob } from '../../jobs/job';
import { bills } from './tables';

const UNPAID_BILL_RETENTION_MS = 90 * DAY_MS;

export const deleteOldUnpaidBillsJob: RecurringJob = {
  name: 'deleteOldUnpaidBills',
  schedule: EVERY_DAY,
  async run({ database, clock }) {
    const cutoff = new Date(clock.getNow().getTime() - UNPAID_BILL_RETENTION_MS);
    await database.delete(bills).where(and(ne(bills.status, 'paid'), lte(bills.expiresAt, cutoff)));
  },
};
