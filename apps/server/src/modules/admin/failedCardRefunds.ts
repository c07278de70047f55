import type { FailedCardRefund, Page, PageQuery } from '@cocuyo/core';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import type { Actor } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { refundCardPaymentJob } from '../cardPayments/refundCardPayment';
import { cardPayments } from '../cardPayments/tables';

const hasFailedRefund = and(
  eq(cardPayments.status, 'refund_pending'),
  isNotNull(cardPayments.refundError),
);

export async function listFailedCardRefunds(
  executor: Executor,
  { cursor, limit }: PageQuery,
): Promise<Page<FailedCardRefund>> {
  const rows = await executor
    .select({
      id: cardPayments.id,
      userId: users.id,
      userName: users.name,
      amountCop: cardPayments.amountCop,
      errorMessage: sql<string>`${cardPayments.refundError}`,
      createdAt: cardPayments.createdAt,
    })
    .from(cardPayments)
    .innerJoin(users, eq(users.id, cardPayments.userId))
    .where(and(hasFailedRefund, isBeforeIdCursor(cardPayments.id, cursor)))
    .orderBy(desc(cardPayments.id))
    .limit(limit + 1);
  const refunds = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return createPage(refunds, limit, (refund) => refund.id);
}

/** Replaces the refund's job, which skips its backoff and restores its attempts. */
export function retryCardRefund(
  { database, clock }: Dependencies,
  actor: Actor,
  paymentId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { amountCop } = requireRow(
      await transaction
        .select()
        .from(cardPayments)
        .where(and(eq(cardPayments.id, paymentId), hasFailedRefund)),
    );
    await enqueueJob(transaction, refundCardPaymentJob, { paymentId }, paymentId);
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      action: 'card_refund_retried',
      targetId: paymentId,
      details: { amountCop },
      createdAt: clock.getNow(),
    });
  });
}
