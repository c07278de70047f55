import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { type CardPaymentRow, cardPayments } from './tables';

export async function findCardPayment(
  executor: Executor,
  paymentId: string,
): Promise<CardPaymentRow | undefined> {
  const [payment] = await executor
    .select()
    .from(cardPayments)
    .where(eq(cardPayments.id, paymentId));
  return payment;
}
