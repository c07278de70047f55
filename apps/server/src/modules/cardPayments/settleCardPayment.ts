import { ApiError } from '@cocuyo/core';
import { and, eq, inArray } from 'drizzle-orm';
import type { GatewayPayment } from '../../adapters/paymentGateway';
import { requireRow } from '../../database/requireRow';
import { runTransaction, type Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { enqueueJob, type Job } from '../../jobs/job';
import { getUserRow } from '../accounts/users';
import { lockWallet } from '../wallets/walletQueries';
import { CARD_ORDER_HANDLERS } from './cardOrderHandlers';
import { failCardOrder } from './failCardOrder';
import { findCardPayment } from './findCardPayment';
import { refundCardPaymentJob } from './refundCardPayment';
import { type CardPaymentRow, cardPayments } from './tables';

const UNSETTLED_STATUSES: CardPaymentRow['status'][] = ['open', 'expired'];

/** Moves an unsettled payment to `status`. Returns false if another approval settled it first. */
async function claimApproval(
  transaction: Transaction,
  payment: CardPaymentRow,
  status: 'fulfilled' | 'refund_pending',
): Promise<boolean> {
  await lockWallet(transaction, payment.userId);
  const { rowCount } = await transaction
    .update(cardPayments)
    .set({ status, nextPollAt: null })
    .where(and(eq(cardPayments.id, payment.id), inArray(cardPayments.status, UNSETTLED_STATUSES)));
  return rowCount === 1;
}

function fulfillPayment({ database, clock }: Dependencies, payment: CardPaymentRow): Promise<void> {
  const handler = CARD_ORDER_HANDLERS[payment.orderType];
  const isThisOrder = eq(handler.table.id, payment.id);

  return runTransaction(database, async (transaction) => {
    if (!(await claimApproval(transaction, payment, 'fulfilled'))) {
      return;
    }
    const { failureCode } = requireRow(
      await transaction.select().from(handler.table).where(isThisOrder),
    );
    const { erasedAt } = await getUserRow(transaction, payment.userId);
    if (failureCode === 'cancelled' || failureCode === 'replaced' || erasedAt !== null) {
      throw new ApiError('order_withdrawn');
    }
    await handler.fulfillOrder(transaction, payment.id, clock.getNow());
    await transaction
      .update(handler.table)
      .set({ status: 'paid', failureCode: null })
      .where(isThisOrder);
  });
}

function scheduleRefund({ database }: Dependencies, payment: CardPaymentRow): Promise<void> {
  const handler = CARD_ORDER_HANDLERS[payment.orderType];

  return runTransaction(database, async (transaction) => {
    if (await claimApproval(transaction, payment, 'refund_pending')) {
      await handler.failPendingOrder(transaction, payment.id, 'unfulfillable');
      await enqueueJob(transaction, refundCardPaymentJob, { paymentId: payment.id }, payment.id);
    }
  });
}

function isSameCharge(payment: CardPaymentRow, charge: GatewayPayment): boolean {
  return (
    charge.reference === payment.id &&
    charge.amount === payment.amountCop &&
    charge.currency === 'COP'
  );
}

/**
 * Looks a payment up at the processor and applies the result. The lookup is the only proof of
 * payment. An approved charge ends in exactly one of a delivered order and a refund.
 */
export async function settleCardPayment(
  dependencies: Dependencies,
  { paymentId }: { paymentId: string },
): Promise<void> {
  const { database, paymentGateway, logger } = dependencies;
  const payment = await findCardPayment(database, paymentId);
  if (!payment || !UNSETTLED_STATUSES.includes(payment.status)) {
    return;
  }

  const charge = await paymentGateway.getPayment(paymentId);
  if (charge?.status === 'declined') {
    return failCardOrder(database, payment, 'declined');
  }
  if (charge?.status !== 'approved') {
    return;
  }
  if (!isSameCharge(payment, charge)) {
    logger.error({ paymentId, charge }, 'Approved charge does not match its order');
    return scheduleRefund(dependencies, payment);
  }

  try {
    await fulfillPayment(dependencies, payment);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    await scheduleRefund(dependencies, payment);
  }
}

export const settleCardPaymentJob: Job<{ paymentId: string }> = {
  name: 'settleCardPayment',
  workerPool: 'paymentGateway',
  // After refunds, so that a backlog of lookups does not delay them.
  priority: 1,
  run: settleCardPayment,
};
