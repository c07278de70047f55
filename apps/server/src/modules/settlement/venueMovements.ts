import { COIN_VALUE_COP } from '@cocuyo/core';
import { or, type SQL, sql } from 'drizzle-orm';

/** The transfers of one venue from `start` on. */
interface LedgerRange {
  venueId: string;
  start: Date;
}

/**
 * Selects the ledger transfers that change what the venues are owed, as signed `amount_cop` with the
 * statement `item` of each. `venue_promotions` is absent because a venue funds it itself.
 */
export function selectVenueMovements(ranges: LedgerRange[]): SQL {
  const rangeConditions = ranges.map(
    ({ venueId, start }) =>
      sql`(transfer.venue_id = ${venueId} and transfer.created_at >= ${start})`,
  );
  return sql`
    select
      transfer.venue_id,
      transfer.ref_id,
      transfer.created_at,
      case when side.kind = 'event_sales' then side.id end as event_id,
      case
        when side.kind = 'event_sales' then 'ticket'
        when side.kind = 'venue_coins' then 'receipt_coins'
        when side.kind = 'venue_payouts' then 'payout'
        when side.other_kind = 'voucher_purchased' then 'voucher'
        else 'payment'
      end as item,
      side.amount::bigint * case when transfer.unit = 'coins' then ${COIN_VALUE_COP} else 1 end
        as amount_cop
    from ledger_transfers as transfer
    cross join lateral (
      values
        (destination_kind, destination_id, source_kind, amount),
        (source_kind, source_id, destination_kind, -amount)
    ) as side (kind, id, other_kind, amount)
    where ${or(sql`false`, ...rangeConditions)}
      and side.kind in ('event_sales', 'venue_sales', 'venue_coins', 'venue_payouts')`;
}

/** Aggregates the `amount_cop` of the movements of one `item`. */
export function sumItem(
  item: 'ticket' | 'payment' | 'voucher' | 'receipt_coins' | 'payout',
): SQL<number> {
  return sql`coalesce(sum(amount_cop) filter (where item = ${item}), 0)`.mapWith(Number);
}
