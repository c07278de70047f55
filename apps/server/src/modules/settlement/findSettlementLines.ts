import type { StatementAmounts } from '@cocuyo/core';
import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { selectVenueMovements, sumItem, toBusinessDateSql } from './venueMovements';

export interface SettlementLine extends StatementAmounts {
  venueId: string;
  businessDate: string;
}

/**
 * Selects one row for each sale and business date up to `now`. A sale is an event, or the
 * record that a transfer refers to. Its `rated_at`, which selects the commission rate, is the time
 * at which it was first owed, so a later void returns exactly the commission that was charged.
 */
function selectOwedSales(venueIds: string[], now: Date): SQL {
  const owedAt = sql`greatest(movement.created_at, events.ends_at)`;
  const saleId = sql`coalesce(movement.event_id, movement.ref_id)`;

  return sql`
    select
      movement.venue_id,
      ${toBusinessDateSql(owedAt)} as business_date,
      ${sumItem('ticket')} as tickets_cop,
      ${sumItem('payment')} as payments_cop,
      ${sumItem('voucher')} as vouchers_cop,
      ${sumItem('receipt_coins')} as receipt_coins_cop,
      ${sumItem('payout')} as payouts_cop,
      min(min(${owedAt})) over (partition by ${saleId}) as rated_at
    from (${selectVenueMovements(venueIds)}) as movement
    left join events
      on events.id = movement.event_id and events.venue_id = any(${sql.param(venueIds)})
    where ${owedAt} <= ${now}
    group by movement.venue_id, business_date, ${saleId}`;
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

/** Returns the venues' whole settlement history, oldest first: a line for each date with activity. */
export function findSettlementLines(
  executor: Executor,
  venueIds: string[],
  now: Date,
): Promise<SettlementLine[]> {
  return executor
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
    .from(sql`(${selectOwedSales(venueIds, now)}) as sale join venues on venues.id = sale.venue_id`)
    .groupBy(sql`sale.venue_id, sale.business_date`)
    .orderBy(sql`sale.business_date`);
}
