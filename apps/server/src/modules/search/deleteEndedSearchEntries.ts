import { lte } from 'drizzle-orm';
import { EVERY_HOUR, type RecurringJob } from '../../jobs/job';
import { searchEntries } from './tables';

/** Searches already ignore ended events; deleting their entries keeps the index small. */
export const deleteEndedSearchEntriesJob: RecurringJob = {
  name: 'deleteEndedSearchEntries',
  schedule: EVERY_HOUR,
  async run({ database, clock }) {
    await database.delete(searchEntries).where(lte(searchEntries.endsAt, clock.getNow()));
  },
};
