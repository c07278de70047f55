import { convertCoinsToCop } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { changeCapacity } from '../events/changeCapacity';
import {
  COIN_FUNDING_ACCOUNT,
  type LedgerAccount,
  NETWORK_COINS_ACCOUNT,
} from '../ledger/accounts';
import { postTransfers, type Transfer } from '../ledger/postTransfers';
import { notifyUser } from '../notifications/notifyUser';
import { purchases } from '../purchases/tables';
import { tickets } from '../tickets/tables';
import type { RefundableTicket } from './refundableTicket';

function createRefundTransfers({ purchaserId, eventId, refund }: RefundableTicket): Transfer[] {
  const sales: LedgerAccount = { kind: 'event_sales', id: eventId };
  const balance: LedgerAccount = { kind: 'balance', id: purchaserId };
  const coins: LedgerAccount = { kind: 'coins', id: purchaserId };
  const coinValueCop = convertCoinsToCop(refund.coins);
  const { reversedCoins } = refund;

  return [
    { type: 'refund', source: sales, destination: balance, amount: refund.balanceCop },
    { type: 'refund', source: sales, destination: COIN_FUNDING_ACCOUNT, amount: coinValueCop },
    { type: 'refund', source: NETWORK_COINS_ACCOUNT, destination: coins, amount: refund.coins },
    { type: 'reversal', source: coins, destination: NETWORK_COINS_ACCOUNT, amount: reversedCoins },
  ];
}

/**
 * Refunds a locked, unused ticket and releases its capacity. The refund goes to the purchaser
 * whoever owns the ticket, because a gift would otherwise transfer balance.
 */
export async function refundTicket(
  transaction: Transaction,
  ticket: RefundableTicket,
  now: Date,
): Promise<void> {
  const { id, purchaserId, venueId, ticketTypeId, event, refund } = ticket;

  await transaction.update(tickets).set({ status: 'returned' }).where(eq(tickets.id, id));
  await postTransfers(
    transaction,
    { userId: purchaserId, venueId, refType: 'ticket', refId: id, createdAt: now },
    createRefundTransfers(ticket),
  );
  if (ticket.remainingTicketCount === 0) {
    await transaction
      .update(purchases)
      .set({ status: 'refunded' })
      .where(eq(purchases.id, ticket.purchaseId));
  }
  if (ticket.ownerId !== purchaserId && refund.balanceCop > 0) {
    await notifyUser(transaction, {
      userId: purchaserId,
      content: { type: 'ticket_refunded', eventTitle: event.title, balanceCop: refund.balanceCop },
      createdAt: now,
    });
  }
  await changeCapacity(transaction, [{ ticketTypeId, counter: 'sold', quantity: -1 }]);
}
