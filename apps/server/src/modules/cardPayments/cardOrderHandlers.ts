import type { OrderFailureCode } from '@cocuyo/core';
import type { Transaction } from '../../database/runTransaction';
import { purchaseOrderHandler } from '../purchases/purchaseOrderHandler';
import type { purchases } from '../purchases/tables';
import type { topUps } from '../topUps/tables';
import { topUpOrderHandler } from '../topUps/topUpOrderHandler';
import type { CardPaymentRow } from './tables';

/** What differs between the kinds of order. Both methods run with the user's wallet locked. */
export interface CardOrderHandler {
  table: typeof purchases | typeof topUps;
  /** Delivers a pending or failed order. Throws an `ApiError` if that is no longer possible. */
  fulfillOrder(transaction: Transaction, orderId: string, now: Date): Promise<void>;
  /** Fails the order and releases its holds. Does nothing unless the order is pending. */
  failPendingOrder(
    transaction: Transaction,
    orderId: string,
    failureCode: OrderFailureCode,
  ): Promise<void>;
}

export const CARD_ORDER_HANDLERS: Record<CardPaymentRow['orderType'], CardOrderHandler> = {
  purchase: purchaseOrderHandler,
  topup: topUpOrderHandler,
};
