import { ApiError, type Page, type PageQuery, type Payout, type PayoutRequest } from '@cocuyo/core';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { runTransaction, type Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { BANK_TRANSFERS_ACCOUNT, type LedgerAccount } from '../ledger/accounts';
import { postTransfers, type Transfer } from '../ledger/postTransfers';
import { lockManagedVenue } from '../venueManagement/managedVenues';
import { getVenueBalance } from './statements';
import { type PayoutRow, payouts } from './tables';

type PayoutAction = 'payout_recorded' | 'payout_reversed';

function toPayout(row: PayoutRow): Payout {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    reversedAt: row.reversedAt?.toISOString() ?? null,
  };
}

async function getPayout(executor: Executor, payoutId: string): Promise<Payout> {
  return toPayout(
    requireRow(await executor.select().from(payouts).where(eq(payouts.id, payoutId))),
  );
}

/** Writes the ledger transfer and the audit entry of `action`. */
async function postPayoutAction(
  transaction: Transaction,
  { id, venueId, amountCop: amount }: PayoutRow,
  { action, actorId, createdAt }: { action: PayoutAction; actorId: string; createdAt: Date },
): Promise<void> {
  const venue: LedgerAccount = { kind: 'venue_payouts', id: venueId };
  const transfers: Record<PayoutAction, Transfer> = {
    payout_recorded: { type: 'pay', source: venue, destination: BANK_TRANSFERS_ACCOUNT, amount },
    payout_reversed: { type: 'refund', source: BANK_TRANSFERS_ACCOUNT, destination: venue, amount },
  };
  await postTransfers(
    transaction,
    { userId: null, venueId, refType: 'payout', refId: id, createdAt },
    [transfers[action]],
  );
  await recordAuditEntry(transaction, {
    actorId,
    action,
    venueId,
    targetId: id,
    details: { amountCop: amount },
    createdAt,
  });
}

export function recordPayout(
  { database, clock }: Dependencies,
  request: IdempotentRequest<PayoutRequest>,
  venueId: string,
): Promise<Payout> {
  const { actor, body } = request;

  return runIdempotently(database, request, {
    async execute(transaction, id) {
      await lockManagedVenue(transaction, actor, venueId);
      // Read under the lock, so that the balance includes the payout that held the lock before.
      const createdAt = clock.getNow();
      const { owedCop } = await getVenueBalance(transaction, venueId, createdAt);
      if (body.amountCop > owedCop) {
        throw new ApiError('payout_exceeds_owed', { details: { field: 'amountCop', owedCop } });
      }

      const payout = { ...body, id, venueId, createdAt, reversedAt: null };
      await transaction.insert(payouts).values(payout);
      await postPayoutAction(transaction, payout, {
        action: 'payout_recorded',
        actorId: actor.id,
        createdAt,
      });
      return toPayout(payout);
    },
    replay: getPayout,
  });
}

/** Undoes a mistaken or bounced payout as of now. Repeating the call changes nothing. */
export function reversePayout(
  { database, clock }: Dependencies,
  actor: Actor,
  payoutId: string,
): Promise<Payout> {
  const now = clock.getNow();

  return runTransaction(database, async (transaction) => {
    const [payout] = await transaction
      .update(payouts)
      .set({ reversedAt: now })
      .where(and(eq(payouts.id, payoutId), isNull(payouts.reversedAt)))
      .returning();
    if (payout) {
      await postPayoutAction(transaction, payout, {
        action: 'payout_reversed',
        actorId: actor.id,
        createdAt: now,
      });
    }
    return getPayout(transaction, payoutId);
  });
}

export async function listPayouts(
  executor: Executor,
  venueId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Payout>> {
  const rows = await executor
    .select()
    .from(payouts)
    .where(and(eq(payouts.venueId, venueId), isBeforeIdCursor(payouts.id, cursor)))
    .orderBy(desc(payouts.id))
    .limit(limit + 1);
  return createPage(rows.map(toPayout), limit, (payout) => payout.id);
}
