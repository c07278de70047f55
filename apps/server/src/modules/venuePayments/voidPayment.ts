import { ApiError, type VenuePayment } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { assertManagesVenue } from '../accounts/venueAccess';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { lapseCoverCredit } from '../coverCredit/lapseCoverCredit';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { postTransfers } from '../ledger/postTransfers';
import { ledgerTransfers } from '../ledger/tables';
import { reconcileReceiptCoins } from '../receipts/reconcileReceiptCoins';
import { revokeStamp } from '../stamps/revokeStamp';
import { lockWallet } from '../wallets/walletQueries';
import { type VenuePaymentRow, venuePayments } from './tables';
import { getVenuePaymentById } from './venuePaymentQueries';

/** Posts the opposite of each of the payment's transfers, so every tender returns to its source. */
async function reverseTransfers(
  transaction: Transaction,
  { id, userId, venueId, createdAt }: VenuePaymentRow,
  now: Date,
): Promise<void> {
  const rows = await transaction
    .select()
    .from(ledgerTransfers)
    .where(
      and(
        // `refId` has no index; the venue and the time select the rows through theirs.
        eq(ledgerTransfers.venueId, venueId),
        eq(ledgerTransfers.createdAt, createdAt),
        eq(ledgerTransfers.refId, id),
      ),
    )
    .orderBy(ledgerTransfers.id);

  await postTransfers(
    transaction,
    { userId, venueId, refType: 'venue_payment', refId: id, createdAt: now },
    rows.map((row) => ({
      type: row.type === 'earn' ? 'reversal' : 'refund',
      source: { kind: row.destinationKind, id: row.destinationId },
      destination: { kind: row.sourceKind, id: row.sourceId },
      amount: row.amount,
    })),
  );
}

/** Reverses a payment or a redemption in full, even if that exceeds the maximum balance. */
export function voidPayment(
  { database, clock }: Dependencies,
  request: IdempotentRequest,
  paymentId: string,
): Promise<VenuePayment> {
  const now = clock.getNow();
  const isThisPayment = eq(venuePayments.id, paymentId);

  return runIdempotently(database, request, {
    async execute(transaction) {
      const payment = requireRow(
        await transaction.select().from(venuePayments).where(isThisPayment),
      );
      const { userId, venueId, totalCop } = payment;
      assertManagesVenue(request.actor, venueId);

      await lockWallet(transaction, userId);
      const { rowCount } = await transaction
        .update(venuePayments)
        .set({ status: 'voided', voidedAt: now })
        .where(and(isThisPayment, eq(venuePayments.status, 'paid')));
      if (rowCount === 0) {
        throw new ApiError('payment_already_voided');
      }

      await reverseTransfers(transaction, payment, now);
      await lapseCoverCredit(transaction, userId, now);
      await revokeStamp(transaction, { userId, venueId, occurredAt: payment.createdAt }, now);
      await reconcileReceiptCoins(transaction, payment, now);
      await recordAuditEntry(transaction, {
        actorId: request.actor.id,
        action: 'payment_voided',
        venueId,
        targetId: paymentId,
        details: { totalCop },
        createdAt: now,
      });
      return getVenuePaymentById(transaction, paymentId);
    },
    replay: (transaction) => getVenuePaymentById(transaction, paymentId),
  });
}
