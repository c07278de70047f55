import { getBusinessDate } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import { matchBusinessDate } from '../../database/businessDates';
import type { Transaction } from '../../database/runTransaction';
import { postTransfers } from '../ledger/postTransfers';
import { tickets } from '../tickets/tables';
import { venuePayments } from '../venuePayments/tables';
import { lockVoucher } from '../vouchers/lockVoucher';
import { type VoucherRow, vouchers } from '../vouchers/tables';
import type { QualifyingVisit } from './grantStamp';

type StampCard = Pick<
  VoucherRow,
  'stamps' | 'stampDates' | 'completedCards' | 'unrecoveredRewardCop'
>;

async function hasQualifyingVisit(
  transaction: Transaction,
  { ownerId, venueId }: VoucherRow,
  businessDate: string,
): Promise<boolean> {
  const admissionCount = await transaction.$count(
    tickets,
    and(
      eq(tickets.ownerId, ownerId),
      eq(tickets.venueId, venueId),
      eq(tickets.status, 'used'),
      matchBusinessDate(tickets.usedAt, businessDate),
    ),
  );
  const paymentCount = await transaction.$count(
    venuePayments,
    and(
      eq(venuePayments.userId, ownerId),
      eq(venuePayments.venueId, venueId),
      eq(venuePayments.businessDate, businessDate),
      eq(venuePayments.status, 'paid'),
      eq(venuePayments.meetsStampMinimum, true),
    ),
  );
  return admissionCount + paymentCount > 0;
}

/** Takes a stamp from the current card or, if that has none, reopens the last completed card. */
function removeStamp(card: StampCard, businessDate: string): StampCard {
  const stampDates = card.stampDates.filter((stampDate) => stampDate !== businessDate);
  const reopenedCard = card.stamps === 0 ? card.completedCards.at(-1) : undefined;
  if (!reopenedCard) {
    return { ...card, stampDates, stamps: card.stamps - 1 };
  }
  return {
    stampDates,
    stamps: reopenedCard.stampCount - 1,
    completedCards: card.completedCards.slice(0, -1),
    unrecoveredRewardCop: card.unrecoveredRewardCop + reopenedCard.rewardCop,
  };
}

/**
 * Call this after `visit` was voided or reversed. Its stamp stays if another admission or payment
 * on that business date earns it. The reward of a reopened card is taken back as far as the voucher
 * holds it, and the rest is deducted from the next reward.
 */
export async function revokeStamp(
  transaction: Transaction,
  visit: QualifyingVisit,
  now: Date,
): Promise<void> {
  const { userId, venueId } = visit;
  // Locked before counting: a concurrent admission is then either counted or stamps afterwards.
  const voucher = await lockVoucher(transaction, { ownerId: userId, venueId });
  if (!voucher) {
    return;
  }

  const businessDate = getBusinessDate(visit.occurredAt);
  const isStampUnearned =
    voucher.stampDates.includes(businessDate) &&
    !(await hasQualifyingVisit(transaction, voucher, businessDate));
  const card = isStampUnearned ? removeStamp(voucher, businessDate) : voucher;
  const recoveredCop = Math.min(card.unrecoveredRewardCop, voucher.rewardCop);

  await transaction
    .update(vouchers)
    .set({
      stamps: card.stamps,
      stampDates: card.stampDates,
      completedCards: card.completedCards,
      unrecoveredRewardCop: card.unrecoveredRewardCop - recoveredCop,
    })
    .where(eq(vouchers.id, voucher.id));
  await postTransfers(
    transaction,
    { userId, venueId, refType: 'voucher', refId: voucher.id, createdAt: now },
    [
      {
        type: 'reversal',
        source: { kind: 'voucher_reward', id: voucher.id },
        destination: { kind: 'venue_promotions', id: venueId },
        amount: recoveredCop,
      },
    ],
  );
}
