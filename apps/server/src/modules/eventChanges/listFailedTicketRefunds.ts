import type { FailedTicketRefund, Page, PageQuery } from '@cocuyo/core';
import { and, desc, eq, ne } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { events } from '../events/tables';
import { purchases } from '../purchases/tables';
import { tickets } from '../tickets/tables';
import { venues } from '../venues/tables';
import { failedTicketRefunds } from './tables';

export async function listFailedTicketRefunds(
  executor: Executor,
  { cursor, limit }: PageQuery,
): Promise<Page<FailedTicketRefund>> {
  const rows = await executor
    .select({
      ticketId: failedTicketRefunds.ticketId,
      errorMessage: failedTicketRefunds.errorMessage,
      lastAttemptAt: failedTicketRefunds.lastAttemptAt,
      priceCop: tickets.priceCop,
      purchaserId: purchases.userId,
      eventTitle: events.title,
      venueName: venues.name,
    })
    .from(failedTicketRefunds)
    .innerJoin(tickets, eq(tickets.id, failedTicketRefunds.ticketId))
    .innerJoin(purchases, eq(purchases.id, tickets.purchaseId))
    .innerJoin(events, eq(events.id, tickets.eventId))
    .innerJoin(venues, eq(venues.id, tickets.venueId))
    .where(
      and(ne(tickets.status, 'returned'), isBeforeIdCursor(failedTicketRefunds.ticketId, cursor)),
    )
    .orderBy(desc(failedTicketRefunds.ticketId))
    .limit(limit + 1);

  const items = rows.map((row) => ({ ...row, lastAttemptAt: row.lastAttemptAt.toISOString() }));
  return createPage(items, limit, (failure) => failure.ticketId);
}
