import { addBusinessDates, getBusinessDate, getBusinessDateInterval } from '@cocuyo/core';
import { and, desc, eq, lt, lte, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { EVERY_DAY, type RecurringJob } from '../../jobs/job';
import { venues } from '../venues/tables';
import {
  calculateNetCop,
  findFirstOpenTransferTime,
  findSettlementLines,
} from './findSettlementLines';
import { type SettlementCheckpoint, settlementCheckpoints } from './tables';

const INITIAL_CHECKPOINT = {
  businessDate: '1970-01-01',
  owedCop: 0,
  firstOpenTransferAt: new Date(0),
};

/** Returns each venue's latest checkpoint up to `businessDate`, or one that precedes its ledger. */
export async function getCheckpoints(
  executor: Executor,
  venueIds: string[],
  businessDate: string,
): Promise<SettlementCheckpoint[]> {
  const latest = executor
    .select()
    .from(settlementCheckpoints)
    .where(
      and(
        eq(settlementCheckpoints.venueId, sql`requested.id`),
        lte(settlementCheckpoints.businessDate, businessDate),
      ),
    )
    .orderBy(desc(settlementCheckpoints.businessDate))
    .limit(1)
    .as('latest');
  const rows = await executor
    .select({
      venueId: latest.venueId,
      businessDate: latest.businessDate,
      owedCop: latest.owedCop,
      firstOpenTransferAt: latest.firstOpenTransferAt,
    })
    .from(sql`unnest(${sql.param(venueIds)}::uuid[]) as requested (id)`)
    .crossJoinLateral(latest);

  return venueIds.map(
    (venueId) => rows.find((row) => row.venueId === venueId) ?? { ...INITIAL_CHECKPOINT, venueId },
  );
}

/** `businessDate` must have begun so long ago that every earlier transfer has committed. */
export async function createCheckpoint(
  executor: Executor,
  venueId: string,
  businessDate: string,
): Promise<void> {
  const { start } = getBusinessDateInterval(businessDate);
  const previous = requireRow(await getCheckpoints(executor, [venueId], businessDate));
  const lines = await findSettlementLines(executor, [previous], start);
  const closedLines = lines.filter((line) => line.businessDate < businessDate);

  await executor
    .insert(settlementCheckpoints)
    .values({
      venueId,
      businessDate,
      owedCop: previous.owedCop + calculateNetCop(closedLines),
      firstOpenTransferAt: await findFirstOpenTransferTime(executor, previous, start),
    })
    .onConflictDoNothing();
}

/** Keeps the cost of a balance or a statement independent of the venue's age. */
export const createSettlementCheckpointsJob: RecurringJob = {
  name: 'createSettlementCheckpoints',
  schedule: EVERY_DAY,
  async run({ database, clock }) {
    const businessDate = addBusinessDates(getBusinessDate(clock.getNow()), -1);
    const existingVenues = await database
      .select({ id: venues.id })
      .from(venues)
      .where(lt(venues.createdAt, getBusinessDateInterval(businessDate).start));
    for (const { id } of existingVenues) {
      await createCheckpoint(database, id, businessDate);
    }
  },
};
