import { DAY_MS } from '@cocuyo/core';
import { lte } from 'drizzle-orm';
import { EVERY_DAY, type RecurringJob } from '../../jobs/job';
import { voucherScans } from './tables';

const VOUCHER_SCAN_RETENTION_MS = 90 * DAY_MS;

export const deleteOldVoucherScansJob: RecurringJob = {
  name: 'deleteOldVoucherScans',
  schedule: EVERY_DAY,
  async run({ database, clock }) {
    const cutoff = new Date(clock.getNow().getTime() - VOUCHER_SCAN_RETENTION_MS);
    await database.delete(voucherScans).where(lte(voucherScans.expiresAt, cutoff));
  },
};
