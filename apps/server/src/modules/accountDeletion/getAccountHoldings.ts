import type { AccountHoldings } from '@cocuyo/core';
import { and, count, eq, gt, max, ne, sum, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { events } from '../events/tables';
import { tickets } from '../tickets/tables';
import { vouchers } from '../vouchers/tables';
import { getWallet } from '../wallets/walletQueries';

export async function getAccountHoldings(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<AccountHoldings> {
  const { balanceCop, coins } = await getWallet(executor, userId);
  const { voucherBalanceCop } = requireRow(
    await executor
      .select({ voucherBalanceCop: sum(sql`${vouchers.purchasedCop} + ${vouchers.rewardCop}`) })
      .from(vouchers)
      .where(eq(vouchers.ownerId, userId)),
  );
  const { upcomingTicketCount, lastTicketEndsAt } = requireRow(
    await executor
      .select({ upcomingTicketCount: count(), lastTicketEndsAt: max(events.endsAt) })
      .from(tickets)
      .innerJoin(events, eq(events.id, tickets.eventId))
      .where(
        and(eq(tickets.ownerId, userId), ne(tickets.status, 'returned'), gt(events.endsAt, now)),
      ),
  );
  return {
    balanceCop,
    coins,
    voucherBalanceCop: Number(voucherBalanceCop ?? 0),
    upcomingTicketCount,
    lastTicketEndsAt: lastTicketEndsAt?.toISOString() ?? null,
  };
}
