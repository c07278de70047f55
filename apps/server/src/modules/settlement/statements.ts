import {
  getBusinessDate,
  getBusinessDateInterval,
  type Period,
  type Statement,
  type StatementAmounts,
  type VenueBalance,
} from '@cocuyo/core';
import { STATEMENT_COLUMNS } from '@cocuyo/core/schemas';
import { min } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { sumOrZero } from '../../database/sumOrZero';
import { events } from '../events/tables';
import { tickets } from '../tickets/tables';
import { matchUpcomingTickets } from '../tickets/ticketQueries';
import { getCheckpoints } from './checkpoints';
import { calculateNetCop, findSettlementLines, sumColumn } from './findSettlementLines';

export async function getStatement(
  executor: Executor,
  venueId: string,
  { from, to }: Period,
  now: Date,
): Promise<Statement> {
  const checkpoint = requireRow(await getCheckpoints(executor, [venueId], from));
  const end = min([now, getBusinessDateInterval(to).end]);
  const history = await findSettlementLines(executor, [checkpoint], end);
  const openingOwedCop =
    checkpoint.owedCop + calculateNetCop(history.filter((line) => line.businessDate < from));

  const lines: Statement['lines'] = [];
  let owedCop = openingOwedCop;
  for (const line of history) {
    if (line.businessDate >= from && line.businessDate <= to) {
      owedCop += calculateNetCop([line]);
      lines.push({ ...line, owedCop });
    }
  }

  const totals = Object.fromEntries(
    STATEMENT_COLUMNS.map((column) => [column, sumColumn(lines, column)]),
  ) as StatementAmounts;
  return { from, to, openingOwedCop, lines, totals, closingOwedCop: owedCop };
}

/** Returns what each venue is owed at `now`, by venue id. */
export async function getOwedAmounts(
  executor: Executor,
  venueIds: string[],
  now: Date,
): Promise<Map<string, number>> {
  const checkpoints = await getCheckpoints(executor, venueIds, getBusinessDate(now));
  const lines = await findSettlementLines(executor, checkpoints, now);
  return new Map(
    checkpoints.map(({ venueId, owedCop }) => [
      venueId,
      owedCop + calculateNetCop(lines.filter((line) => line.venueId === venueId)),
    ]),
  );
}

export async function getVenueBalance(
  executor: Executor,
  venueId: string,
  now: Date,
): Promise<VenueBalance> {
  const owedCop = (await getOwedAmounts(executor, [venueId], now)).get(venueId) ?? 0;
  const { upcomingTicketsCop } = requireRow(
    await executor
      .select({ upcomingTicketsCop: sumOrZero(tickets.priceCop) })
      .from(tickets)
      .innerJoin(events, eq(events.id, tickets.eventId))
      .where(and(eq(events.venueId, venueId), matchUpcomingTickets(now))),
  );
  return { owedCop, upcomingTicketsCop };
}
