import type { LedgerEntryType, LedgerRefType } from '@cocuyo/core';
import { prepareInsert } from '../../database/prepareInsert';
import { runPipeline } from '../../database/runPipeline';
import type { Transaction } from '../../database/runTransaction';
import { ACCOUNT_UNITS, type LedgerAccount } from './accounts';
import { ledgerTransfers } from './tables';
import { updateRunningBalances } from './updateRunningBalances';

export interface Transfer {
  type: LedgerEntryType;
  source: LedgerAccount;
  destination: LedgerAccount;
  /** In the accounts' unit. A transfer of 0 is omitted. */
  amount: number;
}

/** The operation to which a group of transfers belongs. */
export interface Posting {
  /** The user in whose wallet activity the transfers appear. */
  userId: string | null;
  venueId: string | null;
  refType: LedgerRefType;
  refId: string;
  createdAt: Date;
}

const insertTransfers = prepareInsert(ledgerTransfers);

function toTransferRow(
  { userId, venueId, refType, refId, createdAt }: Posting,
  { type, source, destination, amount }: Transfer,
): Required<typeof ledgerTransfers.$inferInsert> {
  const unit = ACCOUNT_UNITS[source.kind];
  if (unit !== ACCOUNT_UNITS[destination.kind]) {
    throw new Error(`source ${source.kind} and destination ${destination.kind} differ in unit`);
  }
  return {
    type,
    unit,
    amount,
    sourceKind: source.kind,
    sourceId: source.id,
    destinationKind: destination.kind,
    destinationId: destination.id,
    userId,
    venueId,
    refType,
    refId,
    createdAt,
  };
}

/**
 * The only writer of the ledger: appends `transfers` and updates the running balances that they
 * change. The caller checks funds under the wallet's lock; CHECK constraints are the backstop.
 */
export async function postTransfers(
  transaction: Transaction,
  posting: Posting,
  transfers: Transfer[],
): Promise<void> {
  const nonZeroTransfers = transfers.filter((transfer) => transfer.amount !== 0);
  if (nonZeroTransfers.length === 0) {
    return;
  }
  const rows = nonZeroTransfers.map((transfer) => toTransferRow(posting, transfer));
  await runPipeline(transaction, () => [
    updateRunningBalances(transaction, nonZeroTransfers, posting.createdAt),
    insertTransfers(transaction, rows),
  ]);
}
