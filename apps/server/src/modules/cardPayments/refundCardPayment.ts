import { and, eq } from 'drizzle-orm';
import { runTransaction } from '../../database/runTransaction';
import type { Job } from '../../jobs/job';
import { notifyUser } from '../notifications/notifyUser';
import { CARD_ORDER_HANDLERS } from './cardOrderHandlers';
import { cardPayments } from './tables';

/** Returns a charge whose order could not be delivered. A failure is stored and retried. */
export const refundCardPaymentJob: Job<{ paymentId: string }> = {
  name: 'refundCardPayment',
  workerPool: 'paymentGateway',
  async run({ database, paymentGateway, clock }, { paymentId }) {
    const isAwaitingRefund = and(
      eq(cardPayments.id, paymentId),
      eq(cardPayments.status, 'refund_pending'),
    );
    const [payment] = await database.select().from(cardPayments).where(isAwaitingRefund);
    if (!payment) {
      return;
    }

    await paymentGateway.refundPayment(paymentId).catch(async (error: Error) => {
      await database
        .update(cardPayments)
        .set({ refundError: error.message })
        .where(isAwaitingRefund);
      throw error;
    });

    const { table } = CARD_ORDER_HANDLERS[payment.orderType];
    await runTransaction(database, async (transaction) => {
      await transaction
        .update(cardPayments)
        .set({ status: 'refunded', refundError: null })
        .where(isAwaitingRefund);
      await transaction
        .update(table)
        .set({ status: 'refunded', failureCode: 'unfulfillable' })
        .where(eq(table.id, paymentId));
      await notifyUser(transaction, {
        userId: payment.userId,
        content: { type: 'card_refunded', amountCop: payment.amountCop },
        deduplicationKey: `card_refunded:${paymentId}`,
        createdAt: clock.getNow(),
      });
    });
  },
};
