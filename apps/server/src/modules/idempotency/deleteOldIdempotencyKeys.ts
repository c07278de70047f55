import { DAY_MS } from '@cocuyo/core';
import { lt } from 'drizzle-orm';
import { generateId } from '../../database/columns';
import { EVERY_DAY, type RecurringJob } from '../../jobs/job';
import { idempotencyKeys } from './tables';

const KEY_RETENTION_MS = 90 * DAY_MS;

/** One table scan a day costs less than an index that every purchase and scan would update. */
export const deleteOldIdempotencyKeysJob: RecurringJob = {
  name: 'deleteOldIdempotencyKeys',
  schedule: EVERY_DAY,
  async run({ database }) {
    // An id begins with the system time at which it was generated.
    const cutoffId = generateId({ msecs: Date.now() - KEY_RETENTION_MS });
    await database.delete(idempotencyKeys).where(lt(idempotencyKeys.operationId, cutoffId));
  },
};
