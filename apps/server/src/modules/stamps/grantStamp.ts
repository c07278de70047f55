import { getBusinessDate } from '@cocuyo/core';
import { eq, sql } from 'drizzle-orm';
import { generateId } from '../../database/columns';
import { type Placeholders, prepareStatement } from '../../database/prepareStatement';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import { postTransfers } from '../ledger/postTransfers';
import { generateQrSecret } from '../tickets/qrSecrets';
import { venues } from '../venues/tables';
import { vouchers } from '../vouchers/tables';

/** An admission or a qualifying payment. `occurredAt` decides its business date and can be past. */
export interface QualifyingVisit {
  userId: string;
  venueId: string;
  occurredAt: Date;
}

export interface StampResult {
  stampEarned: boolean;
  stampRewardCop: number;
}

export const NO_STAMP: StampResult = { stampEarned: false, stampRewardCop: 0 };

/** `id` and `qrSecret` are used only if the guest has no voucher for the venue yet. */
interface NewStamp {
  id: string;
  qrSecret: string;
  ownerId: string;
  venueId: string;
  businessDate: string;
}

const upsertStamp = prepareStatement(
  'upsert_stamp',
  (executor, { id, qrSecret, ownerId, venueId, businessDate }: Placeholders<NewStamp>) =>
    executor
      .insert(vouchers)
      .values({
        id,
        qrSecret,
        ownerId,
        venueId,
        stamps: 1,
        stampDates: sql`array[${businessDate}]`,
      })
      .onConflictDoUpdate({
        target: [vouchers.ownerId, vouchers.venueId],
        set: {
          stamps: sql`${vouchers.stamps} + 1`,
          stampDates: sql`array_append(${vouchers.stampDates}, ${businessDate})`,
        },
        setWhere: sql`${businessDate} <> all(${vouchers.stampDates})`,
      })
      .returning({
        id: vouchers.id,
        stamps: vouchers.stamps,
        stampGoal: sql<number>`(select stamp_goal from venues where venues.id = ${venueId})`,
      }),
);

/** Starts a new card on a locked voucher, and returns the reward that it credited. */
async function completeCard(
  transaction: Transaction,
  voucherId: string,
  { userId, venueId, occurredAt }: QualifyingVisit,
): Promise<number> {
  const { voucher, rewardCop } = requireRow(
    await transaction
      .select({ voucher: vouchers, rewardCop: venues.stampRewardCop })
      .from(vouchers)
      .innerJoin(venues, eq(venues.id, vouchers.venueId))
      .where(eq(vouchers.id, voucherId)),
  );
  const deductedCop = Math.min(voucher.unrecoveredRewardCop, rewardCop);
  const creditedCop = rewardCop - deductedCop;

  await transaction
    .update(vouchers)
    .set({
      stamps: 0,
      completedCards: [...voucher.completedCards, { stampCount: voucher.stamps, rewardCop }],
      unrecoveredRewardCop: voucher.unrecoveredRewardCop - deductedCop,
    })
    .where(eq(vouchers.id, voucherId));
  await postTransfers(
    transaction,
    { userId, venueId, refType: 'voucher', refId: voucherId, createdAt: occurredAt },
    [
      {
        type: 'stamp_reward',
        source: { kind: 'venue_promotions', id: venueId },
        destination: { kind: 'voucher_reward', id: voucherId },
        amount: creditedCop,
      },
    ],
  );
  return creditedCop;
}

/**
 * Stamps the guest's card, unless the visit's business date already has a stamp. It locks only the
 * voucher, never the wallet, and takes one statement unless the stamp completes the card.
 */
export async function grantStamp(
  transaction: Transaction,
  visit: QualifyingVisit,
): Promise<StampResult> {
  const [voucher] = await upsertStamp(transaction, {
    id: generateId(),
    qrSecret: generateQrSecret(),
    ownerId: visit.userId,
    venueId: visit.venueId,
    businessDate: getBusinessDate(visit.occurredAt),
  });
  if (!voucher) {
    return NO_STAMP;
  }

  const isCardComplete = voucher.stamps >= voucher.stampGoal;
  const stampRewardCop = isCardComplete ? await completeCard(transaction, voucher.id, visit) : 0;
  return { stampEarned: true, stampRewardCop };
}
