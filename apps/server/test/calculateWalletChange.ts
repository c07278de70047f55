/**
 * Derives, without the ledger, how much the guest's own payments have changed their wallet. Gifts
 * and ticket ownership play no part, so a wallet that matches has received no other user's balance,
 * and holds no coins beyond those earned on money that is still paid and on their receipts.
 */
export async function calculateWalletChange({ database }, guest) {
  const { rows } = await database.$client.query(
    `with standing_payments as (
      select sum(tickets.paid_balance + tickets.paid_card) as paid_cop, sum(tickets.paid_coins) as paid_coins
        from tickets join purchases on purchases.id = tickets.purchase_id
        where purchases.user_id = $1 and tickets.status <> 'returned' group by purchases.id
      union all select paid_balance + paid_card, paid_coins from purchases
        where user_id = $1 and status = 'paid' and item ->> 'kind' = 'voucher'
      union all select paid_balance, paid_coins from venue_payments
        where user_id = $1 and status = 'paid'
    ), card_charges as (
      select coalesce(sum(amount_cop), 0) as total_cop from card_payments
        where user_id = $1 and status = 'fulfilled'
    ), receipt_coins as (
      select coalesce(sum(coins_awarded), 0) as total from receipts
        where user_id = $1 and claim_status <> 'rejected'
    )
    select
      ((select total_cop from card_charges) - coalesce(sum(paid_cop), 0))::integer as "balanceCop",
      ((select total from receipt_coins) + coalesce(sum(paid_cop / 1000 - paid_coins), 0))::integer as coins
    from standing_payments`,
    [guest.id],
  );
  return rows[0];
}
