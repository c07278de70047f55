import { ApiError, type PaymentVerification } from '@cocuyo/core';
import { and, eq, isNull } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { getStaffVenueId } from '../accounts/venueAccess';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { venuePayments } from './tables';
import { getVenuePaymentById } from './venuePaymentQueries';

async function getVerification(
  transaction: Transaction,
  paymentId: string,
  operationId: string,
): Promise<PaymentVerification> {
  const payment = await getVenuePaymentById(transaction, paymentId);
  if (payment.status === 'voided') {
    return { result: 'voided', payment };
  }
  const { verificationId } = requireRow(
    await transaction.select().from(venuePayments).where(eq(venuePayments.id, paymentId)),
  );
  return { result: verificationId === operationId ? 'verified' : 'already_verified', payment };
}

/** Checks a payment QR. Only the first scan, and a retry of that scan, gives `verified`. */
export function verifyPayment(
  { database, clock }: Dependencies,
  request: IdempotentRequest,
  paymentId: string,
): Promise<PaymentVerification> {
  const now = clock.getNow();

  return runIdempotently(database, request, {
    async execute(transaction, operationId) {
      const { venueId, totalCop } = await getVenuePaymentById(transaction, paymentId);
      if (venueId !== getStaffVenueId(request.actor)) {
        throw new ApiError('code_for_other_venue');
      }

      const { rowCount } = await transaction
        .update(venuePayments)
        .set({ verifiedAt: now, verificationId: operationId })
        .where(
          and(
            eq(venuePayments.id, paymentId),
            eq(venuePayments.status, 'paid'),
            isNull(venuePayments.verifiedAt),
          ),
        );
      if (rowCount === 1) {
        await recordAuditEntry(transaction, {
          actorId: request.actor.id,
          action: 'payment_verified',
          venueId,
          targetId: paymentId,
          details: { totalCop },
          createdAt: now,
        });
      }
      return getVerification(transaction, paymentId, operationId);
    },
    replay: (transaction, operationId) => getVerification(transaction, paymentId, operationId),
  });
}
