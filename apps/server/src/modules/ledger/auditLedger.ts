import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';

/** A stored figure that differs from the records from which it is derived. */
export type AuditDifference = {
  /** A ledger account kind, or the name of a payment, a hold or a count. */
  figure: string;
  /** The id of the record that has the figure. */
  id: string;
  stored: number;
  expected: number;
};

const STORED_FIGURES = sql`
  select 'balance' as figure, user_id as id, balance_cop as amount from wallets
  union all select 'coins', user_id, confirmed_coins from wallets
  union all select 'pending_coins', user_id, pending_coins from wallets
  union all select 'cover_credit', id, credit_remaining_cop from tickets
  union all select 'event_sales', event_id, price_cop from tickets where status <> 'returned'
  union all select 'voucher_purchased', id, purchased_cop from vouchers
  union all select 'voucher_reward', id, reward_cop from vouchers
  union all select 'gift_purchased', id, purchased_cop from gifts where status = 'sent'
  union all select 'gift_reward', id, reward_cop from gifts where status = 'sent'
  union all select 'receipt_coins', id, coins_awarded from receipts where claim_status = 'confirmed'
  union all select 'receipt_pending_coins', id, coins_awarded
    from receipts where claim_status = 'pending'
  union all select 'card_payment', id, amount_cop from card_payments where status = 'fulfilled'
  union all select 'venue_payment', id, total_cop from venue_payments where status = 'paid'
  union all select 'payout', id, amount_cop from payouts where reversed_at is null
  union all select 'held_balance', user_id, held_balance_cop from wallets
  union all select 'held_coins', user_id, held_coins from wallets
  union all select 'pending_top_ups', user_id, pending_top_up_cop from wallets
  union all select 'tickets_sold', id, sold from ticket_types
  union all select 'tickets_held', id, held from ticket_types`;

// No table stores `voucher_order`, so each such account must sum to 0.
const LEDGER_FIGURES = sql`
  select figure, id, signed_amount as amount
  from (
    select destination_kind as figure, destination_id as id, amount as signed_amount
    from ledger_transfers
    union all select source_kind, source_id, -amount from ledger_transfers
  ) as movements
  where figure in (
    'balance', 'coins', 'pending_coins', 'cover_credit', 'event_sales',
    'voucher_purchased', 'voucher_reward', 'voucher_order', 'gift_purchased', 'gift_reward'
  )`;

const RECEIPT_FIGURES = sql`
  select 'receipt_' || destination_kind, ref_id, amount
    from ledger_transfers where ref_type = 'receipt' and type = 'claim'
  union all select 'receipt_' || source_kind, ref_id, -amount
    from ledger_transfers where ref_type = 'receipt' and type = 'reversal'`;

const PAYMENT_FIGURES = sql`
  select 'card_payment', ref_id, amount
    from ledger_transfers
    where source_kind = 'card_processor' and ref_id in (select id from card_payments)
  union all select ref_type, ref_id, case type when 'pay' then amount else -amount end
    from ledger_transfers where ref_type in ('venue_payment', 'payout') and unit = 'COP'`;

const ORDER_FIGURES = sql`
  select 'held_balance', user_id, paid_balance from purchases where status = 'pending'
  union all select 'held_coins', user_id, paid_coins from purchases where status = 'pending'
  union all select 'pending_top_ups', user_id, amount_cop from top_ups where status = 'pending'
  union all select 'tickets_sold', ticket_type_id, 1 from tickets where status <> 'returned'
  union all select 'tickets_held', (item ->> 'ticketTypeId')::uuid, (item ->> 'quantity')::integer
    from purchases where status = 'pending' and item ->> 'kind' = 'tickets'`;

/**
 * Recomputes every running balance, payment and payout from the ledger, and every hold and `sold`
 * count from orders and tickets. It is one statement, so it reads one snapshot and is safe while
 * the server runs.
 */
export async function auditLedger(executor: Executor): Promise<AuditDifference[]> {
  const { rows } = await executor.execute<AuditDifference>(sql`
    select figure, id, sum(stored)::float8 as stored, sum(expected)::float8 as expected
    from (
      select figure, id, amount as stored, 0 as expected from (${STORED_FIGURES}) as stored_figures
      union all
      select figure, id, 0, amount
      from (
        ${LEDGER_FIGURES} union all ${RECEIPT_FIGURES}
        union all ${PAYMENT_FIGURES} union all ${ORDER_FIGURES}
      ) as expected_figures
    ) as figures
    group by figure, id
    having sum(stored) <> sum(expected)
    order by figure, id`);
  return rows;
}
