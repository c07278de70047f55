import {
  assertSufficientFunds,
  getSpendableFunds,
  type ParsedVenuePaymentRequest,
  resolveVenueTenders,
  type VenuePayment,
} from '@cocuyo/core';
import type { Dependencies } from '../../dependencies';
import { markBillPaid } from '../bills/closeBill';
import { lockCoverCredits, sumCoverCredits } from '../coverCredit/coverCredits';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { lockVoucher } from '../vouchers/lockVoucher';
import { getVoucherBalanceCop } from '../vouchers/voucherBalance';
import { lockWallet } from '../wallets/walletQueries';
import { getPayableVenue } from './getPayableVenue';
import { recordVenuePayment } from './recordVenuePayment';
import { getVenuePaymentById } from './venuePaymentQueries';

/** Pays a bill or a typed amount with cover credit, the voucher, coins and balance. */
export function payVenue(
  { database, clock }: Dependencies,
  request: IdempotentRequest<ParsedVenuePaymentRequest>,
): Promise<VenuePayment> {
  const userId = request.actor.id;
  const { charge, useVoucher, ...agreedTenders } = request.body;

  return runIdempotently(database, request, {
    async execute(transaction, id) {
      const wallet = await lockWallet(transaction, userId);
      const now = clock.getNow();
      const { venueId, totalCop } =
        charge.billId === null ? charge : await markBillPaid(transaction, charge.billId, now);
      const venue = await getPayableVenue(transaction, venueId);

      const holder = { ownerId: userId, venueId };
      const credits = await lockCoverCredits(transaction, holder, now);
      const voucher = useVoucher ? await lockVoucher(transaction, holder) : undefined;
      const venueFunds = {
        creditCop: sumCoverCredits(credits),
        voucherCop: voucher ? getVoucherBalanceCop(voucher) : 0,
      };
      const tenders = resolveVenueTenders(totalCop, venueFunds, agreedTenders);
      assertSufficientFunds(getSpendableFunds(wallet), tenders);

      return recordVenuePayment(transaction, {
        id,
        kind: charge.billId ? 'bill' : 'typed_amount',
        userId,
        billId: charge.billId,
        venue,
        tenders,
        credits,
        voucher,
        createdAt: now,
      });
    },
    replay: getVenuePaymentById,
  });
}
