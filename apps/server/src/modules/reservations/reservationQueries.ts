import {
  getBusinessDate,
  getBusinessDateInterval,
  getEffectiveReservationStatus,
  HOUR_MS,
  type ManagedReservation,
  type ManagedReservationListQuery,
  type Page,
  type PageQuery,
  type Reservation,
  type ReservationListQuery,
} from '@cocuyo/core';
import { idSchema, timestampInputSchema } from '@cocuyo/core/schemas';
import { and, asc, desc, eq, gte, lt, not, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connectDatabase';
import { createPage, decodeCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { users } from '../accounts/tables';
import { venues } from '../venues/tables';
import { reservations } from './tables';

/** A confirmed reservation stays upcoming this long, so that a late guest can still show it. */
const LATE_ARRIVAL_MS = 2 * HOUR_MS;

const sortKeySchema = z.object({ dateTime: timestampInputSchema, id: idSchema });

const SORT_ORDERS = {
  earliestFirst: { direction: asc, cursorOperator: sql`>` },
  latestFirst: { direction: desc, cursorOperator: sql`<` },
};

interface ReservationSelection extends PageQuery {
  condition: SQL | undefined;
  order?: keyof typeof SORT_ORDERS;
}

async function findReservations(
  executor: Executor,
  { condition, order = 'earliestFirst', cursor, limit }: ReservationSelection,
  now: Date,
): Promise<Page<ManagedReservation>> {
  const { direction, cursorOperator } = SORT_ORDERS[order];
  const lastKey = decodeCursor(cursor, sortKeySchema);
  const isAfterCursor =
    lastKey &&
    sql`(${reservations.dateTime}, ${reservations.id}) ${cursorOperator} (${lastKey.dateTime}, ${lastKey.id})`;

  const rows = await executor
    .select({
      reservation: reservations,
      venue: { name: venues.name, category: venues.category, address: venues.address },
      guest: { name: users.name, phone: users.phone },
    })
    .from(reservations)
    .innerJoin(venues, eq(venues.id, reservations.venueId))
    .innerJoin(users, eq(users.id, reservations.userId))
    .where(and(condition, isAfterCursor))
    .orderBy(direction(reservations.dateTime), direction(reservations.id))
    .limit(limit + 1);

  const items = rows.map(({ reservation, venue, guest }) => ({
    ...reservation,
    status: getEffectiveReservationStatus(reservation, now),
    dateTime: reservation.dateTime.toISOString(),
    createdAt: reservation.createdAt.toISOString(),
    venue,
    guest,
  }));
  return createPage(items, limit, ({ dateTime, id }) => ({ dateTime, id }));
}

export async function getReservation(
  executor: Executor,
  reservationId: string,
  now: Date,
): Promise<ManagedReservation> {
  const condition = eq(reservations.id, reservationId);
  const { items } = await findReservations(executor, { condition, limit: 1 }, now);
  return requireRow(items);
}

/** Lists upcoming reservations earliest first, and any other selection latest first. */
export function listGuestReservations(
  executor: Executor,
  userId: string,
  { period, ...pageQuery }: ReservationListQuery,
  now: Date,
): Promise<Page<Reservation>> {
  const isUpcoming = sql`(${reservations.dateTime} > ${now} or (
    ${reservations.status} = 'confirmed'
    and ${reservations.dateTime} > ${new Date(now.getTime() - LATE_ARRIVAL_MS)}
  ))`;
  const periodConditions = { upcoming: isUpcoming, past: not(isUpcoming) };
  const condition = and(eq(reservations.userId, userId), period && periodConditions[period]);
  const order = period === 'upcoming' ? 'earliestFirst' : 'latestFirst';
  return findReservations(executor, { ...pageQuery, condition, order }, now);
}

export function listVenueReservations(
  executor: Executor,
  { venueId, businessDate, status, ...pageQuery }: ManagedReservationListQuery,
  now: Date,
): Promise<Page<ManagedReservation>> {
  const { start, end } = getBusinessDateInterval(businessDate ?? getBusinessDate(now));
  const condition = and(
    eq(reservations.venueId, venueId),
    gte(reservations.dateTime, start),
    businessDate ? lt(reservations.dateTime, end) : undefined,
    status && eq(reservations.status, status),
  );
  return findReservations(executor, { ...pageQuery, condition }, now);
}
