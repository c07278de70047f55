import {
  ApiError,
  isTimeStepCurrent,
  parseVenueCode,
  VOUCHER_SCAN_LIFETIME_MINUTES,
  type VoucherScan,
} from '@cocuyo/core';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Dependencies } from '../../dependencies';
import { users } from '../accounts/tables';
import { verifyCodeSignature } from '../tickets/qrSecrets';
import { voucherScans, vouchers } from './tables';
import { getVoucherBalanceCop } from './voucherBalance';

/**
 * Checks a voucher's current code and authorizes one redemption, so that the code can rotate while
 * staff enter the amount. Scanning one code twice returns the same authorization.
 */
export async function scanVoucher(
  { database, clock }: Dependencies,
  staffVenueId: string,
  payload: string,
): Promise<VoucherScan> {
  const now = clock.getNow();
  const venueCode = parseVenueCode(payload);
  if (venueCode?.kind !== 'voucher') {
    throw new ApiError('voucher_code_invalid');
  }
  const { code } = venueCode;

  const [row] = await database
    .select({ voucher: vouchers, holderName: users.name })
    .from(vouchers)
    .innerJoin(users, eq(users.id, vouchers.ownerId))
    .where(eq(vouchers.id, code.itemId));
  if (!row || !verifyCodeSignature(row.voucher.qrSecret, code)) {
    throw new ApiError('voucher_code_invalid');
  }
  if (row.voucher.venueId !== staffVenueId) {
    throw new ApiError('code_for_other_venue');
  }
  if (!isTimeStepCurrent(code.timeStep, now)) {
    throw new ApiError('voucher_code_expired');
  }

  const expiresAt = addMinutes(now, VOUCHER_SCAN_LIFETIME_MINUTES);
  const scan = requireRow(
    await database
      .insert(voucherScans)
      .values({ voucherId: code.itemId, timeStep: code.timeStep, expiresAt })
      .onConflictDoUpdate({
        target: [voucherScans.voucherId, voucherScans.timeStep],
        set: { expiresAt },
      })
      .returning(),
  );
  if (scan.redeemedAt) {
    throw new ApiError('voucher_code_used');
  }
  const balanceCop = getVoucherBalanceCop(row.voucher);
  if (balanceCop === 0) {
    throw new ApiError('voucher_empty');
  }
  return {
    id: scan.id,
    holderName: row.holderName,
    balanceCop,
    expiresAt: expiresAt.toISOString(),
  };
}
