import { PAYMENT_HOLD_MINUTES } from '@cocuyo/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { Transaction } from '../../database/runTransaction';
import { type CardPaymentRow, cardPayments } from './tables';

type NewCardPayment = Pick<
  CardPaymentRow,
  'id' | 'orderType' | 'userId' | 'amountCop' | 'paymentMethod' | 'createdAt'
>;

export async function insertCardPayment(
  transaction: Transaction,
  payment: NewCardPayment,
): Promise<void> {
  await transaction.insert(cardPayments).values({
    ...payment,
    expiresAt: addMinutes(payment.createdAt, PAYMENT_HOLD_MINUTES),
    nextPollAt: payment.createdAt,
  });
}
