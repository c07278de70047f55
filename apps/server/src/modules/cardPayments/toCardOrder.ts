import type { CardOrder } from '@cocuyo/core';
import type { CardPaymentRow } from './tables';

type OrderRow = Pick<CardOrder, 'id' | 'status' | 'failureCode'> & { createdAt: Date };

export function toCardOrder(order: OrderRow, cardPayment: CardPaymentRow | null): CardOrder {
  const pendingPayment = order.status === 'pending' ? cardPayment : null;
  return {
    id: order.id,
    status: order.status,
    failureCode: order.failureCode,
    checkoutUrl: pendingPayment?.checkoutUrl ?? undefined,
    expiresAt: pendingPayment?.expiresAt.toISOString(),
    createdAt: order.createdAt.toISOString(),
  };
}
