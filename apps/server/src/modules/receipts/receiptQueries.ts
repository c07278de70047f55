import {
  getOfficialInvoiceUrl,
  type Page,
  type PageQuery,
  type Receipt,
  type ReceiptClaim,
  type ReceiptClaimListQuery,
  type ReceiptDetail,
  type TaxStatus,
} from '@cocuyo/core';
import { idSchema, timestampInputSchema } from '@cocuyo/core/schemas';
import { and, asc, desc, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connectDatabase';
import { createPage, decodeCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { users } from '../accounts/tables';
import { venueInvoices } from '../invoices/tables';
import { venues } from '../venues/tables';
import { IS_RECEIPT_INVOICE, RECEIPT_CREDITED_COP } from './receiptInvoices';
import { type ReceiptRow, receipts } from './tables';

const RECEIPT_COLUMNS = {
  receipt: receipts,
  venueName: venues.name,
  taxStatus: venueInvoices.taxStatus,
};

const receiptSortKeySchema = z.tuple([timestampInputSchema, idSchema]);

interface ReceiptQueryRow {
  receipt: ReceiptRow;
  venueName: string;
  taxStatus: TaxStatus | null;
}

function toReceipt({ receipt, venueName, taxStatus }: ReceiptQueryRow): Receipt {
  return {
    id: receipt.id,
    userId: receipt.userId,
    venueId: receipt.venueId,
    venueName,
    cufe: receipt.cufe,
    invoiceNumber: receipt.invoiceNumber,
    issuedAt: receipt.issuedAt.toISOString(),
    hasIssueTime: receipt.hasIssueTime,
    totalCop: receipt.totalCop,
    taxStatus: taxStatus ?? 'unknown',
    claimStatus: receipt.claimStatus,
    rejectionCode: receipt.rejectionCode,
    coinsAwarded: receipt.coinsAwarded,
    claimedByScan: receipt.claimedByScan,
    claimedAt: receipt.claimedAt.toISOString(),
    officialUrl: getOfficialInvoiceUrl(receipt.cufe),
  };
}

export async function listReceipts(
  executor: Executor,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Receipt>> {
  const sortKey = decodeCursor(cursor, receiptSortKeySchema);
  const rows = await executor
    .select(RECEIPT_COLUMNS)
    .from(receipts)
    .innerJoin(venues, eq(venues.id, receipts.venueId))
    .leftJoin(venueInvoices, IS_RECEIPT_INVOICE)
    .where(
      and(
        eq(receipts.userId, userId),
        sortKey && sql`(${receipts.issuedAt}, ${receipts.id}) < (${sortKey[0]}, ${sortKey[1]})`,
      ),
    )
    .orderBy(desc(receipts.issuedAt), desc(receipts.id))
    .limit(limit + 1);
  return createPage(rows.map(toReceipt), limit, (receipt) => [receipt.issuedAt, receipt.id]);
}

export async function getReceiptDetail(
  executor: Executor,
  userId: string,
  receiptId: string,
): Promise<ReceiptDetail> {
  const { breakdown, creditedCop, ...row } = requireRow(
    await executor
      .select({
        ...RECEIPT_COLUMNS,
        breakdown: venueInvoices.breakdown,
        creditedCop: RECEIPT_CREDITED_COP,
      })
      .from(receipts)
      .innerJoin(venues, eq(venues.id, receipts.venueId))
      .leftJoin(venueInvoices, IS_RECEIPT_INVOICE)
      .where(and(eq(receipts.id, receiptId), eq(receipts.userId, userId))),
  );
  return { ...toReceipt(row), issuerTaxId: row.receipt.issuerTaxId, breakdown, creditedCop };
}

async function findReceiptClaims(
  executor: Executor,
  { condition, order, limit }: { condition: SQL | undefined; order: SQL; limit: number },
): Promise<ReceiptClaim[]> {
  const rows = await executor
    .select({ ...RECEIPT_COLUMNS, guestName: users.name })
    .from(receipts)
    .innerJoin(venues, eq(venues.id, receipts.venueId))
    .innerJoin(users, eq(users.id, receipts.userId))
    .leftJoin(venueInvoices, IS_RECEIPT_INVOICE)
    .where(condition)
    .orderBy(order)
    .limit(limit);
  return rows.map((row) => ({
    ...toReceipt(row),
    guestName: row.guestName,
    buyerId: row.receipt.buyerId,
  }));
}

export async function getReceiptClaim(executor: Executor, id: string): Promise<ReceiptClaim> {
  const query = { condition: eq(receipts.id, id), order: asc(receipts.id), limit: 1 };
  return requireRow(await findReceiptClaims(executor, query));
}

/** Lists pending claims oldest first, as a queue, and settled claims newest first. */
export async function listReceiptClaims(
  executor: Executor,
  { venueId, status, cursor, limit }: ReceiptClaimListQuery & { venueId?: string },
): Promise<Page<ReceiptClaim>> {
  const lastId = decodeCursor(cursor, idSchema);
  const [sortBy, comesAfter] = status === 'pending' ? [asc, gt] : [desc, lt];
  const claims = await findReceiptClaims(executor, {
    condition: and(
      venueId ? eq(receipts.venueId, venueId) : undefined,
      eq(receipts.claimStatus, status),
      lastId ? comesAfter(receipts.id, lastId) : undefined,
    ),
    order: sortBy(receipts.id),
    limit: limit + 1,
  });
  return createPage(claims, limit, (claim) => claim.id);
}
