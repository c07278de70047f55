import type { OrderListQuery, Page, TopUp } from '@cocuyo/core';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { cardPayments } from '../cardPayments/tables';
import { toCardOrder } from '../cardPayments/toCardOrder';
import { topUps } from './tables';

async function findTopUps(
  executor: Executor,
  { userId, condition, limit }: { userId: string; condition: SQL | undefined; limit: number },
): Promise<TopUp[]> {
  const rows = await executor
    .select({ topUp: topUps, cardPayment: cardPayments })
    .from(topUps)
    .innerJoin(cardPayments, eq(cardPayments.id, topUps.id))
    .where(and(eq(topUps.userId, userId), condition))
    .orderBy(desc(topUps.id))
    .limit(limit);

  return rows.map(({ topUp, cardPayment }) => ({
    ...toCardOrder(topUp, cardPayment),
    amountCop: topUp.amountCop,
    paymentMethod: cardPayment.paymentMethod,
  }));
}

export async function getTopUp(
  executor: Executor,
  userId: string,
  topUpId: string,
): Promise<TopUp> {
  const condition = eq(topUps.id, topUpId);
  return requireRow(await findTopUps(executor, { userId, condition, limit: 1 }));
}

export async function listTopUps(
  executor: Executor,
  userId: string,
  { status, cursor, limit }: OrderListQuery,
): Promise<Page<TopUp>> {
  const condition = and(status && eq(topUps.status, status), isBeforeIdCursor(topUps.id, cursor));
  const items = await findTopUps(executor, { userId, condition, limit: limit + 1 });
  return createPage(items, limit, (topUp) => topUp.id);
}
