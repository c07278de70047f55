import {
  ApiError,
  getEffectiveReservationStatus,
  getReservationTargetStatuses,
  type ManagedReservation,
  type ReservationTargetStatus,
} from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { assertManagesVenue } from '../accounts/venueAccess';
import { notifyReservationDecision } from './notifyReservationDecision';
import { getReservation } from './reservationQueries';
import { type ReservationRow, reservations } from './tables';

function assertCanSetStatus(
  actor: Actor,
  reservation: ReservationRow,
  targetStatus: ReservationTargetStatus,
): void {
  if (targetStatus !== 'cancelled') {
    assertManagesVenue(actor, reservation.venueId);
  } else if (reservation.userId !== actor.id) {
    throw new ApiError('not_found');
  }
}

function assertValidTransition(
  reservation: ReservationRow,
  targetStatus: ReservationTargetStatus,
  now: Date,
): void {
  if (getReservationTargetStatuses(reservation, now).includes(targetStatus)) {
    return;
  }
  const isEarlyNoShow = reservation.status === 'confirmed' && targetStatus === 'no_show';
  throw new ApiError(isEarlyNoShow ? 'reservation_not_due' : 'reservation_status_conflict');
}

/** Setting the status that the reservation already has changes nothing, so a retry is safe. */
export function changeReservationStatus(
  { database, clock }: Dependencies,
  actor: Actor,
  reservationId: string,
  targetStatus: ReservationTargetStatus,
): Promise<ManagedReservation> {
  const now = clock.getNow();
  const isThisReservation = eq(reservations.id, reservationId);

  return runTransaction(database, async (transaction) => {
    const reservation = requireRow(
      await transaction.select().from(reservations).where(isThisReservation).for('update'),
    );
    assertCanSetStatus(actor, reservation, targetStatus);

    if (getEffectiveReservationStatus(reservation, now) !== targetStatus) {
      assertValidTransition(reservation, targetStatus, now);
      await transaction.update(reservations).set({ status: targetStatus }).where(isThisReservation);
      await notifyReservationDecision(transaction, { ...reservation, status: targetStatus }, now);
    }
    return getReservation(transaction, reservationId, now);
  });
}
