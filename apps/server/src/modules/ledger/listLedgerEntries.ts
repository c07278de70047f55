import type { LedgerEntry, Page, PageQuery } from '@cocuyo/core';
import { and, desc, eq, inArray, lt, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connectDatabase';
import { createPage, decodeCursor } from '../../database/pagination';
import { venues } from '../venues/tables';
import type { AccountKind } from './accounts';
import { ledgerTransfers } from './tables';

/** The accounts that hold a guest's value, by the name under which the guest sees them. */
const GUEST_ACCOUNTS = new Map<AccountKind, LedgerEntry['account']>([
  ['balance', 'balance'],
  ['coins', 'coins'],
  ['pending_coins', 'pending_coins'],
  ['cover_credit', 'cover_credit'],
  ['voucher_purchased', 'voucher'],
  ['voucher_reward', 'voucher'],
  ['card_processor', 'card'],
]);
const GUEST_ACCOUNT_KINDS = [...GUEST_ACCOUNTS.keys()];

function toLedgerEntry(
  transfer: typeof ledgerTransfers.$inferSelect,
  venueName: string | null,
): LedgerEntry {
  // A top-up has a guest's account on both sides, and is shown as the credit to the balance.
  const creditedAccount = GUEST_ACCOUNTS.get(transfer.destinationKind);
  const account = creditedAccount ?? GUEST_ACCOUNTS.get(transfer.sourceKind);
  if (!account) {
    throw new Error(`Ledger transfer ${transfer.id} has no guest account`);
  }
  const signedAmount = creditedAccount ? transfer.amount : -transfer.amount;
  return {
    ...transfer,
    id: String(transfer.id),
    account,
    amountCop: transfer.unit === 'COP' ? signedAmount : 0,
    coins: transfer.unit === 'coins' ? signedAmount : 0,
    venueName,
    createdAt: transfer.createdAt.toISOString(),
  };
}

/** Lists the transfers that changed what `userId` holds or charged their card, newest first. */
export async function listLedgerEntries(
  executor: Executor,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LedgerEntry>> {
  const lastId = decodeCursor(cursor, z.int().positive());
  const rows = await executor
    .select({ transfer: ledgerTransfers, venueName: venues.name })
    .from(ledgerTransfers)
    .leftJoin(venues, eq(venues.id, ledgerTransfers.venueId))
    .where(
      and(
        eq(ledgerTransfers.userId, userId),
        lastId ? lt(ledgerTransfers.id, lastId) : undefined,
        or(
          inArray(ledgerTransfers.sourceKind, GUEST_ACCOUNT_KINDS),
          inArray(ledgerTransfers.destinationKind, GUEST_ACCOUNT_KINDS),
        ),
      ),
    )
    .orderBy(desc(ledgerTransfers.id))
    .limit(limit + 1);
  const items = rows.map(({ transfer, venueName }) => toLedgerEntry(transfer, venueName));
  return createPage(items, limit, (entry) => Number(entry.id));
}
