import { getSpendableFunds, type VenueFunds } from '@cocuyo/core';
import type { Executor } from '../../database/connectDatabase';
import { findCoverCredits, sumCoverCredits } from '../coverCredit/coverCredits';
import { matchVoucherKey } from '../vouchers/lockVoucher';
import { vouchers } from '../vouchers/tables';
import { getVoucherBalanceCop } from '../vouchers/voucherBalance';
import { getWallet } from '../wallets/walletQueries';
import { getPayableVenue } from './getPayableVenue';

export async function getVenueFunds(
  executor: Executor,
  userId: string,
  venueId: string,
  now: Date,
): Promise<VenueFunds> {
  const holder = { ownerId: userId, venueId };
  const venue = await getPayableVenue(executor, venueId);
  const [voucher] = await executor.select().from(vouchers).where(matchVoucherKey(holder));
  return {
    venueId,
    venueName: venue.name,
    creditCop: sumCoverCredits(await findCoverCredits(executor, holder, now)),
    voucherCop: voucher ? getVoucherBalanceCop(voucher) : 0,
    ...getSpendableFunds(await getWallet(executor, userId)),
  };
}
