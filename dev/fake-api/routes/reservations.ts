import { randomUUID } from 'node:crypto';
import {
  assertReservable,
  getEffectiveReservationStatus,
  type Reservation,
  type ReservationRequest,
} from '@cocuyo/core';
import {
  createPageSchema,
  reservationListQuerySchema,
  reservationRequestSchema,
  reservationSchema,
} from '@cocuyo/core/schemas';
import type { FakeRoutePlugin } from '../dependencies';
import { getRecord, selectPage } from '../FakeStore';
import { runIdempotently } from '../runIdempotently';

export const reservationRoutes: FakeRoutePlugin = async (server, { store, clock }) => {
  function createReservation(userId: string, request: ReservationRequest): Reservation {
    const venue = getRecord(store.venues, request.venueId);
    assertReservable(venue, request.dateTime, clock.getNow());

    const reservation: Reservation = {
      ...request,
      id: randomUUID(),
      userId,
      dateTime: new Date(request.dateTime).toISOString(),
      status: 'pending',
      createdAt: clock.getNow().toISOString(),
      venue,
    };
    store.reservations.unshift(reservation);
    return reservation;
  }

  server.post(
    '/reservations',
    { schema: { body: reservationRequestSchema, response: { 201: reservationSchema } } },
    async (request, reply) => {
      const reservation = runIdempotently(store, request, () =>
        createReservation(request.fakeUser.id, request.body),
      );
      return reply.status(201).send(reservation);
    },
  );

  server.get(
    '/reservations',
    {
      schema: {
        querystring: reservationListQuerySchema,
        response: { 200: createPageSchema(reservationSchema) },
      },
    },
    ({ fakeUser, query }) => {
      const now = clock.getNow();
      // No venue answers in the fake, so a reservation is pending until its time.
      const periodStatuses = { upcoming: 'pending', past: 'declined' };
      const reservations = store.reservations
        .filter(({ userId }) => userId === fakeUser.id)
        .map((record) => ({ ...record, status: getEffectiveReservationStatus(record, now) }))
        .filter(({ status }) => !query.period || status === periodStatuses[query.period]);
      return selectPage(reservations, query);
    },
  );
};
