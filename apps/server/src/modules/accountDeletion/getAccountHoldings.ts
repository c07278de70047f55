import type { AccountHoldings } from '@cocuyo/core';
import { and, count, eq, max } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { events } from '../events/tables';
import { tickets } from '../tickets/tables';
import { matchUpcomingTickets } from '../tickets/ticketQueries';
import { sumVoucherBalances } from '../vouchers/voucherBalance';
import { getWallet } from '../wallets/walletQueries';

export async function getAccountHoldings(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<AccountHoldings> {
  const { balanceCop, coins } = await getWallet(executor, userId);
  const voucherBalanceCop = await sumVoucherBalances(executor, userId);
  const { upcomingTicketCount, lastTicketEndsAt } = requireRow(
    await executor
      .select({ upcomingTicketCount: count(), lastTicketEndsAt: max(events.endsAt) })
      .from(tickets)
      .innerJoin(events, eq(events.id, tickets.eventId))
      .where(and(eq(tickets.ownerId, userId), matchUpcomingTickets(now))),
  );
  return {
    balanceCop,
    coins,
    voucherBalanceCop,
    upcomingTicketCount,
    lastTicketEndsAt: lastTicketEndsAt?.toISOString() ?? null,
  };
}
