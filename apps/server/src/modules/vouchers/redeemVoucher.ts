import {
  allocateVenueTenders,
  ApiError,
  type VenuePayment,
  type VoucherRedemptionRequest,
} from '@cocuyo/core';
import { and, eq, isNull } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { getStaffVenueId } from '../accounts/venueAccess';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { getPayableVenue } from '../venuePayments/getPayableVenue';
import { recordVenuePayment } from '../venuePayments/recordVenuePayment';
import { getVenuePaymentById } from '../venuePayments/venuePaymentQueries';
import { lockWallet } from '../wallets/walletQueries';
import { lockOwnedVoucher } from './lockVoucher';
import { type VoucherRow, voucherScans, vouchers } from './tables';
import { getVoucherBalanceCop } from './voucherBalance';

/** Uses up a scan made at `venueId`, and returns its voucher, locked after its owner's wallet. */
async function consumeScan(
  transaction: Transaction,
  { scanId, venueId }: { scanId: string; venueId: string },
  now: Date,
): Promise<VoucherRow> {
  const isThisScan = eq(voucherScans.id, scanId);
  const { ownerId } = requireRow(
    await transaction
      .select({ ownerId: vouchers.ownerId })
      .from(voucherScans)
      .innerJoin(vouchers, eq(vouchers.id, voucherScans.voucherId))
      .where(and(isThisScan, eq(vouchers.venueId, venueId))),
  );
  await lockWallet(transaction, ownerId);

  const [scan] = await transaction
    .update(voucherScans)
    .set({ redeemedAt: now })
    .where(and(isThisScan, isNull(voucherScans.redeemedAt)))
    .returning();
  if (!scan) {
    throw new ApiError('voucher_code_used');
  }
  if (scan.expiresAt <= now) {
    throw new ApiError('voucher_code_expired');
  }
  return lockOwnedVoucher(transaction, { id: scan.voucherId, ownerId });
}

/** Takes an amount from a scanned voucher. The code authorizes no other tender. */
export function redeemVoucher(
  { database, clock }: Dependencies,
  request: IdempotentRequest<VoucherRedemptionRequest>,
): Promise<VenuePayment> {
  const { scanId, amountCop } = request.body;
  const venueId = getStaffVenueId(request.actor);
  const now = clock.getNow();

  return runIdempotently(database, request, {
    async execute(transaction, id) {
      const venue = await getPayableVenue(transaction, venueId);
      const voucher = await consumeScan(transaction, { scanId, venueId }, now);
      const voucherCop = getVoucherBalanceCop(voucher);
      if (amountCop > voucherCop) {
        throw new ApiError('insufficient_voucher', { details: { voucherCop } });
      }

      await recordAuditEntry(transaction, {
        actorId: request.actor.id,
        action: 'voucher_redeemed',
        venueId,
        targetId: id,
        details: { totalCop: amountCop },
        createdAt: now,
      });
      return recordVenuePayment(transaction, {
        id,
        kind: 'voucher_redemption',
        userId: voucher.ownerId,
        billId: null,
        venue,
        tenders: allocateVenueTenders(amountCop, { creditCop: 0, voucherCop, coins: 0 }),
        credits: [],
        voucher,
        createdAt: now,
      });
    },
    replay: getVenuePaymentById,
  });
}
