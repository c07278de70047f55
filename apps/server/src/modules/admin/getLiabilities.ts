import { COIN_VALUE_COP, type Liabilities } from '@cocuyo/core';
import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';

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

function sumOrZero(expression: SQL): SQL<number> {
  return sql`coalesce(sum(${expression}), 0)`.mapWith(Number);
}

/** One statement, so that value moving between a wallet, a voucher and a gift is counted once. */
export async function getLiabilities(executor: Executor): Promise<Liabilities> {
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
