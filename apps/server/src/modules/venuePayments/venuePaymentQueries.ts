import type { Page, VenuePayment, VenuePaymentListQuery } from '@cocuyo/core';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { users } from '../accounts/tables';
import { venues } from '../venues/tables';
import { venuePayments } from './tables';

export async function findVenuePayments(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<VenuePayment[]> {
  const rows = await executor
    .select({ ...getTableColumns(venuePayments), venueName: venues.name, payerName: users.name })
    .from(venuePayments)
    .innerJoin(venues, eq(venues.id, venuePayments.venueId))
    .innerJoin(users, eq(users.id, venuePayments.userId))
    .where(condition)
    .orderBy(desc(venuePayments.id))
    .limit(limit);

  return rows.map((row) => ({
    ...row,
    verifiedAt: row.verifiedAt?.toISOString() ?? null,
    voidedAt: row.voidedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function getVenuePayment(
  executor: Executor,
  condition: SQL | undefined,
): Promise<VenuePayment> {
  return requireRow(await findVenuePayments(executor, condition, 1));
}

export function getVenuePaymentById(executor: Executor, paymentId: string): Promise<VenuePayment> {
  return getVenuePayment(executor, eq(venuePayments.id, paymentId));
}

/** Lists the payments within `scope` (one guest's or one venue's), newest first. */
export async function listVenuePayments(
  executor: Executor,
  scope: SQL,
  { businessDate, cursor, limit }: VenuePaymentListQuery,
): Promise<Page<VenuePayment>> {
  const condition = and(
    scope,
    businessDate ? eq(venuePayments.businessDate, businessDate) : undefined,
    isBeforeIdCursor(venuePayments.id, cursor),
  );
  const items = await findVenuePayments(executor, condition, limit + 1);
  return createPage(items, limit, (payment) => payment.id);
}
