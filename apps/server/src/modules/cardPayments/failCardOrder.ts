import type { OrderFailureCode } from '@cocuyo/core';
import type { Database } from '../../database/connectDatabase';
import { runTransaction } from '../../database/runTransaction';
import { lockWallet } from '../wallets/walletQueries';
import { CARD_ORDER_HANDLERS } from './cardOrderHandlers';
import { findCardPayment } from './findCardPayment';
import type { CardPaymentRow } from './tables';

type OrderReference = Pick<CardPaymentRow, 'id' | 'orderType' | 'userId'>;

/** Fails an order and releases its holds, unless it has already left the pending state. */
export function failCardOrder(
  database: Database,
  { id, orderType, userId }: OrderReference,
  failureCode: OrderFailureCode,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockWallet(transaction, userId);
    await CARD_ORDER_HANDLERS[orderType].failPendingOrder(transaction, id, failureCode);
  });
}

/** Cancels a pending order at its user's request. Another user's order is left as it is. */
export async function cancelCardOrder(database: Database, order: OrderReference): Promise<void> {
  const payment = await findCardPayment(database, order.id);
  if (payment?.userId === order.userId) {
    await failCardOrder(database, order, 'cancelled');
  }
}
