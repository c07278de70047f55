import { getBusinessDate, type VenuePayment, type VenueTenders } from '@cocuyo/core';
import type { Transaction } from '../../database/runTransaction';
import { type CoverCredit, createCreditTransfers } from '../coverCredit/coverCredits';
import { createTenderTransfers } from '../ledger/createTenderTransfers';
import { postTransfers } from '../ledger/postTransfers';
import { applyPaymentToReceipts } from '../receipts/applyPaymentToReceipts';
import { grantStamp, NO_STAMP } from '../stamps/grantStamp';
import type { VenueRow } from '../venues/tables';
import type { VoucherRow } from '../vouchers/tables';
import { createVoucherTransfers } from '../vouchers/voucherBalance';
import { type VenuePaymentRow, venuePayments } from './tables';
import { getVenuePaymentById } from './venuePaymentQueries';

interface NewVenuePayment extends Pick<
  VenuePaymentRow,
  'id' | 'kind' | 'userId' | 'billId' | 'createdAt'
> {
  venue: VenueRow;
  tenders: VenueTenders;
  /** The locked records from which `paidCredit` and `paidVoucher` are taken. */
  credits: CoverCredit[];
  voucher: VoucherRow | undefined;
}

/** Posts a payment or redemption whose funds were checked under the guest's wallet lock. */
export async function recordVenuePayment(
  transaction: Transaction,
  { venue, tenders, credits, voucher, ...payment }: NewVenuePayment,
): Promise<VenuePayment> {
  const { id, kind, userId, createdAt } = payment;
  const venueId = venue.id;
  const businessDate = getBusinessDate(createdAt);

  await postTransfers(
    transaction,
    { userId, venueId, refType: 'venue_payment', refId: id, createdAt },
    [
      ...createCreditTransfers(credits, tenders.paidCredit),
      ...(voucher ? createVoucherTransfers(voucher, tenders.paidVoucher) : []),
      ...createTenderTransfers(
        userId,
        { kind: 'venue_sales', id: venueId },
        { ...tenders, paidCard: 0 },
      ),
    ],
  );

  const meetsStampMinimum = tenders.totalCop >= venue.stampMinimumCop;
  const stampResult = meetsStampMinimum
    ? await grantStamp(transaction, { userId, venueId, occurredAt: createdAt })
    : NO_STAMP;

  await transaction.insert(venuePayments).values({
    ...payment,
    ...tenders,
    ...stampResult,
    venueId,
    businessDate,
    meetsStampMinimum,
    // Staff see a bill or a redemption on their own screen, so it cannot be presented again as new.
    verifiedAt: kind === 'typed_amount' ? null : createdAt,
  });
  await applyPaymentToReceipts(transaction, { userId, venueId, businessDate }, createdAt);
  return getVenuePaymentById(transaction, id);
}
