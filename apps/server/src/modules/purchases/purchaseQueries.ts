import {
  MAX_TICKETS_PER_PURCHASE,
  type Page,
  type Purchase,
  type PurchaseKind,
  type PurchaseListQuery,
  type Ticket,
} from '@cocuyo/core';
import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { type CardPaymentRow, cardPayments } from '../cardPayments/tables';
import { toCardOrder } from '../cardPayments/toCardOrder';
import { tickets } from '../tickets/tables';
import { findTickets } from '../tickets/ticketQueries';
import { type PurchaseRow, purchases } from './tables';

export function matchPurchaseKind(kind: PurchaseKind | SQL): SQL {
  return sql`${purchases.item} ->> 'kind' = ${kind}`;
}

export function toPurchase(
  row: PurchaseRow,
  cardPayment: CardPaymentRow | null,
  issuedTickets: Ticket[],
): Purchase {
  return { ...row, ...toCardOrder(row, cardPayment), tickets: issuedTickets };
}

async function findPurchases(
  executor: Executor,
  { userId, condition, limit }: { userId: string; condition: SQL | undefined; limit: number },
  now: Date,
): Promise<Purchase[]> {
  const rows = await executor
    .select({ purchase: purchases, cardPayment: cardPayments })
    .from(purchases)
    .leftJoin(cardPayments, eq(cardPayments.id, purchases.id))
    .where(and(eq(purchases.userId, userId), condition))
    .orderBy(desc(purchases.id))
    .limit(limit);

  // A ticket that was given away is excluded: its secret belongs to the new owner.
  const purchaseIds = rows.map(({ purchase }) => purchase.id);
  const ownedTickets = await findTickets(
    executor,
    {
      condition: and(inArray(tickets.purchaseId, purchaseIds), eq(tickets.ownerId, userId)),
      limit: limit * MAX_TICKETS_PER_PURCHASE,
    },
    now,
  );

  return rows.map(({ purchase, cardPayment }) => {
    const newestFirst = ownedTickets.filter((ticket) => ticket.purchaseId === purchase.id);
    return toPurchase(purchase, cardPayment, newestFirst.toReversed());
  });
}

export async function getPurchase(
  executor: Executor,
  userId: string,
  purchaseId: string,
  now: Date,
): Promise<Purchase> {
  const condition = eq(purchases.id, purchaseId);
  return requireRow(await findPurchases(executor, { userId, condition, limit: 1 }, now));
}

export async function listPurchases(
  executor: Executor,
  userId: string,
  { status, kind, cursor, limit }: PurchaseListQuery,
  now: Date,
): Promise<Page<Purchase>> {
  const condition = and(
    status && eq(purchases.status, status),
    kind && matchPurchaseKind(kind),
    isBeforeIdCursor(purchases.id, cursor),
  );
  const items = await findPurchases(executor, { userId, condition, limit: limit + 1 }, now);
  return createPage(items, limit, (purchase) => purchase.id);
}
