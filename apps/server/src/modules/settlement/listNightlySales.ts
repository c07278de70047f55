import {
  addBusinessDates,
  getBusinessDateInterval,
  type NightlySales,
  type Period,
} from '@cocuyo/core';
import { and, count, eq, gt, gte, lt, ne, sql } from 'drizzle-orm';
import { toBusinessDateSql } from '../../database/businessDates';
import type { Executor } from '../../database/connectDatabase';
import { sumOrZero } from '../../database/sumOrZero';
import { events } from '../events/tables';
import { tickets } from '../tickets/tables';
import { selectVenueMovements, sumItem } from './venueMovements';

/** Returns an entry for every business date of the period, including those without sales. */
export async function listNightlySales(
  executor: Executor,
  venueId: string,
  { from, to }: Period,
): Promise<NightlySales[]> {
  const { start } = getBusinessDateInterval(from);
  const { end } = getBusinessDateInterval(to);

  const ticketSales = await executor
    .select({
      businessDate: toBusinessDateSql(sql`${events.startsAt}`),
      ticketCount: count(),
      ticketsCop: sumOrZero(tickets.priceCop),
    })
    .from(events)
    .innerJoin(tickets, and(eq(tickets.eventId, events.id), ne(tickets.status, 'returned')))
    .where(
      and(
        eq(events.venueId, venueId),
        gt(events.endsAt, start),
        gte(events.startsAt, start),
        lt(events.startsAt, end),
      ),
    )
    .groupBy(sql`1`);

  const venueSales = await executor
    .select({
      businessDate: toBusinessDateSql(sql`created_at`),
      paymentsCop: sumItem('payment'),
      vouchersCop: sumItem('voucher'),
    })
    .from(sql`(${selectVenueMovements([{ venueId, start }])}) as movement`)
    .where(sql`created_at < ${end}`)
    .groupBy(sql`1`);

  const nights: NightlySales[] = [];
  for (let date = from; date <= to; date = addBusinessDates(date, 1)) {
    nights.push({
      businessDate: date,
      ticketCount: 0,
      ticketsCop: 0,
      paymentsCop: 0,
      vouchersCop: 0,
      ...ticketSales.find((row) => row.businessDate === date),
      ...venueSales.find((row) => row.businessDate === date),
    });
  }
  return nights;
}
