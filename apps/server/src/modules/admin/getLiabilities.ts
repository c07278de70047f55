import { COIN_VALUE_COP, type Liabilities } from '@cocuyo/core';
import { desc, lt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { sumOrZero } from '../../database/sumOrZero';
import type { Dependencies } from '../../dependencies';
import { EVERY_FIFTEEN_MINUTES, type RecurringJob } from '../../jobs/job';
import { type LiabilitySnapshot, liabilitySnapshots, type LiabilityTotals } from './tables';

// A negative coin balance is a guest's debt, which cannot be set against what others hold.
const holdings = sql`(
  select
    user_id, balance_cop, greatest(confirmed_coins, 0) as coins, pending_coins,
    0 as purchased_cop, 0 as reward_cop
  from wallets
  union all
  select owner_id, 0, 0, 0, purchased_cop, reward_cop from vouchers
  union all
  select from_user_id, 0, 0, 0, purchased_cop, reward_cop from gifts where status = 'sent'
) as holdings`;

const owedCop = sql`balance_cop + purchased_cop + coins * ${COIN_VALUE_COP}`;
const isErased = sql`user_id in (select id from users where erased_at is not null)`;

/** One statement, so that value moving between a wallet, a voucher and a gift is counted once. */
async function sumHoldings(executor: Executor): Promise<LiabilityTotals> {
  return requireRow(
    await executor
      .select({
        balancesCop: sumOrZero(sql`balance_cop`),
        purchasedVouchersCop: sumOrZero(sql`purchased_cop`),
        coins: sumOrZero(sql`coins`),
        totalCop: sumOrZero(owedCop),
        erasedAccountsCop: sumOrZero(sql`case when ${isErased} then ${owedCop} end`),
        rewardVouchersCop: sumOrZero(sql`reward_cop`),
        pendingCoins: sumOrZero(sql`pending_coins`),
      })
      .from(holdings),
  );
}

async function refreshSnapshot({ database, clock }: Dependencies): Promise<LiabilitySnapshot> {
  const snapshot = { calculatedAt: clock.getNow(), totals: await sumHoldings(database) };
  await database
    .insert(liabilitySnapshots)
    .values(snapshot)
    .onConflictDoUpdate({ target: liabilitySnapshots.calculatedAt, set: snapshot });
  await database
    .delete(liabilitySnapshots)
    .where(lt(liabilitySnapshots.calculatedAt, snapshot.calculatedAt));
  return snapshot;
}

/** The sum reads every wallet, and a running total would be one row that every purchase locks. */
export const refreshLiabilitiesJob: RecurringJob = {
  name: 'refreshLiabilities',
  schedule: EVERY_FIFTEEN_MINUTES,
  async run(dependencies) {
    await refreshSnapshot(dependencies);
  },
};

/** Returns the latest snapshot, or creates the first one. */
export async function getLiabilities(dependencies: Dependencies): Promise<Liabilities> {
  const [latestSnapshot] = await dependencies.database
    .select()
    .from(liabilitySnapshots)
    .orderBy(desc(liabilitySnapshots.calculatedAt))
    .limit(1);
  const { totals, calculatedAt } = latestSnapshot ?? (await refreshSnapshot(dependencies));
  return { ...totals, calculatedAt: calculatedAt.toISOString() };
}
