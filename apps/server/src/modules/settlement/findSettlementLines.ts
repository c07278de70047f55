import type { StatementAmounts } from '@cocuyo/core';
import { STATEMENT_COLUMNS } from '@cocuyo/core/schemas';
import { type SQL, sql } from 'drizzle-orm';
import { toBusinessDateSql } from '../../database/businessDates';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { type SettlementCheckpoint, settlementCheckpoints } from './tables';
import { selectVenueMovements, sumItem } from './venueMovements';

export interface SettlementLine extends StatementAmounts {
  venueId: string;
  businessDate: string;
}

/** Selects the movements that `checkpoints` leave open. A ticket is owed when its event ends. */
function selectOpenMovements(checkpoints: SettlementCheckpoint[]): SQL {
  const ranges = checkpoints.map(({ venueId, firstOpenTransferAt }) => ({
    venueId,
    start: firstOpenTransferAt,
  }));
  const venueIds = checkpoints.map(({ venueId }) => venueId);
  return sql`
    select movement.*, events.ends_at, greatest(movement.created_at, events.ends_at) as owed_at
    from (${selectVenueMovements(ranges)}) as movement
    left join events
      on events.id = movement.event_id and events.venue_id = any(${sql.param(venueIds)})`;
}

/**
 * Selects one row for each sale and business date up to `end`. A sale is an event, or the
 * record that a transfer refers to. Its `rated_at`, which selects the commission rate, is the time
 * at which it was first owed, so a later void returns exactly the commission that was charged.
 */
function selectOwedSales(checkpoints: SettlementCheckpoint[], end: Date): SQL {
  return sql`
    select
      venue_id,
      ${toBusinessDateSql(sql`owed_at`)} as business_date,
      ${sumItem('ticket')} as tickets_cop,
      ${sumItem('payment')} as payments_cop,
      ${sumItem('voucher')} as vouchers_cop,
      ${sumItem('receipt_coins')} as receipt_coins_cop,
      ${sumItem('payout')} as payouts_cop,
      min(case
        when item = 'ticket' then ends_at
        when item in ('payment', 'voucher') and amount_cop < 0
          then (select created_at from venue_payments where id = ref_id)
        else created_at
      end) as rated_at
    from (${selectOpenMovements(checkpoints)}) as movement
    where created_at <= ${end} and owed_at <= ${end}
    group by venue_id, business_date, coalesce(event_id, ref_id)`;
}

const saleBasisPoints = sql`coalesce(
  (
    select basis_points from past_commission_rates
    where venue_id = sale.venue_id and ended_at >= sale.rated_at
    order by ended_at, id
    limit 1
  ),
  venues.commission_basis_points
)`;

// `round` takes a half away from zero, so a sale and its void round to opposite amounts.
const saleCommissionCop = sql`
  round((tickets_cop + payments_cop + vouchers_cop) * ${saleBasisPoints} / 10000)`;

/** Returns a line for each date with activity from each checkpoint up to `end`, oldest first. */
export async function findSettlementLines(
  executor: Executor,
  checkpoints: SettlementCheckpoint[],
  end: Date,
): Promise<SettlementLine[]> {
  const venueIds = checkpoints.map(({ venueId }) => venueId);
  const lines = await executor
    .select({
      venueId: sql<string>`sale.venue_id`,
      businessDate: sql<string>`sale.business_date`,
      ticketsCop: sql`sum(tickets_cop)`.mapWith(Number),
      paymentsCop: sql`sum(payments_cop)`.mapWith(Number),
      vouchersCop: sql`sum(vouchers_cop)`.mapWith(Number),
      receiptCoinsCop: sql`sum(receipt_coins_cop)`.mapWith(Number),
      commissionCop: sql`-sum(${saleCommissionCop})`.mapWith(Number),
      payoutsCop: sql`sum(payouts_cop)`.mapWith(Number),
    })
    .from(
      sql`(${selectOwedSales(checkpoints, end)}) as sale join venues on venues.id = sale.venue_id`,
    )
    .where(sql`venues.id = any(${sql.param(venueIds)})`)
    .groupBy(sql`sale.venue_id, sale.business_date`)
    .orderBy(sql`sale.business_date`);

  // Transfers that follow an advance sale are read again, although their checkpoint includes them.
  return lines.filter((line) =>
    checkpoints.some(
      ({ venueId, businessDate }) => line.venueId === venueId && line.businessDate >= businessDate,
    ),
  );
}

/** Returns the time of the venue's first transfer that was not owed before `cutoff`, at most `cutoff`. */
export async function findFirstOpenTransferTime(
  executor: Executor,
  checkpoint: SettlementCheckpoint,
  cutoff: Date,
): Promise<Date> {
  const rows = await executor
    .select({
      time: sql`coalesce(min(created_at), ${cutoff})`.mapWith(
        settlementCheckpoints.firstOpenTransferAt,
      ),
    })
    .from(sql`(${selectOpenMovements([checkpoint])}) as movement`)
    .where(sql`created_at < ${cutoff} and owed_at >= ${cutoff}`);
  return requireRow(rows).time;
}

export function sumColumn(lines: StatementAmounts[], column: keyof StatementAmounts): number {
  return lines.reduce((total, line) => total + line[column], 0);
}

/** Returns the change that `lines` make to the amount owed. */
export function calculateNetCop(lines: StatementAmounts[]): number {
  return STATEMENT_COLUMNS.reduce((total, column) => total + sumColumn(lines, column), 0);
}
