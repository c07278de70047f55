import type { Period, Statement, StatementAmounts, VenueBalance } from '@cocuyo/core';
import { STATEMENT_COLUMNS } from '@cocuyo/core/schemas';
import { and, eq, gt, ne, sum } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { events } from '../events/tables';
import { tickets } from '../tickets/tables';
import { findSettlementLines } from './findSettlementLines';

function sumColumn(lines: StatementAmounts[], column: keyof StatementAmounts): number {
  return lines.reduce((total, line) => total + line[column], 0);
}

/** Returns the change that `lines` make to the amount owed. */
export function calculateNetCop(lines: StatementAmounts[]): number {
  return STATEMENT_COLUMNS.reduce((total, column) => total + sumColumn(lines, column), 0);
}

export async function getStatement(
  executor: Executor,
  venueId: string,
  { from, to }: Period,
  now: Date,
): Promise<Statement> {
  const history = await findSettlementLines(executor, [venueId], now);
  const openingOwedCop = calculateNetCop(history.filter((line) => line.businessDate < from));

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

export async function getVenueBalance(
  executor: Executor,
  venueId: string,
  now: Date,
): Promise<VenueBalance> {
  const history = await findSettlementLines(executor, [venueId], now);
  const [upcoming] = await executor
    .select({ salesCop: sum(tickets.priceCop) })
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .where(
      and(eq(events.venueId, venueId), gt(events.endsAt, now), ne(tickets.status, 'returned')),
    );
  return { owedCop: calculateNetCop(history), upcomingTicketsCop: Number(upcoming?.salesCop ?? 0) };
}
