import { assertReservable, type Reservation, type ReservationRequest } from '@cocuyo/core';
import type { Dependencies } from '../../dependencies';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { getVenueRow } from '../venues/venueQueries';
import { getReservation } from './reservationQueries';
import { reservations } from './tables';

export function createReservation(
  { database, clock }: Dependencies,
  request: IdempotentRequest<ReservationRequest>,
): Promise<Reservation> {
  const { actor, body } = request;
  const dateTime = new Date(body.dateTime);
  const now = clock.getNow();

  return runIdempotently(database, request, {
    async execute(transaction, id) {
      const venue = await getVenueRow(transaction, body.venueId);
      assertReservable(venue, dateTime, now);

      await transaction
        .insert(reservations)
        .values({ ...body, id, userId: actor.id, dateTime, createdAt: now });
      return getReservation(transaction, id, now);
    },
    replay: (transaction, id) => getReservation(transaction, id, now),
  });
}
