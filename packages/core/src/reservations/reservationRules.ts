import { type Instant, toEpochMs } from '../common/bogotaTime';
import { ApiError } from '../errors';
import { isOpenAt } from '../venues/openingHours';
import type { ManagedVenue, OpeningHours } from '../venues/schemas';

export const MIN_PARTY_SIZE = 1;
export const MAX_PARTY_SIZE = 20;
export const MAX_RESERVATION_NOTE_LENGTH = 500;

export const RESERVATION_STATUSES = [
  'pending',
  'confirmed',
  'declined',
  'cancelled',
  'no_show',
] as const;
export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];
export type ReservationTargetStatus = Exclude<ReservationStatus, 'pending'>;

interface ReservationState {
  status: ReservationStatus;
  dateTime: Instant;
}

function isDue(dateTime: Instant, now: Date): boolean {
  return toEpochMs(dateTime) <= now.getTime();
}

/** Returns the error code for a `dateTime` that cannot be reserved, or `null`. */
export function getReservationTimeError(
  hours: OpeningHours[],
  dateTime: Instant,
  now: Date,
): 'reservation_in_past' | 'reservation_outside_hours' | null {
  if (isDue(dateTime, now)) {
    return 'reservation_in_past';
  }
  return isOpenAt(hours, dateTime) ? null : 'reservation_outside_hours';
}

export function assertReservable(
  venue: Pick<ManagedVenue, 'acceptsReservations' | 'status' | 'hours'>,
  dateTime: Instant,
  now: Date,
): void {
  if (!venue.acceptsReservations || venue.status !== 'active') {
    throw new ApiError('reservations_not_accepted');
  }
  const timeError = getReservationTimeError(venue.hours, dateTime, now);
  if (timeError) {
    throw new ApiError(timeError, { details: { field: 'dateTime' } });
  }
}

/** A reservation that is still pending at its time is declined, even before a job stores that. */
export function getEffectiveReservationStatus(
  { status, dateTime }: ReservationState,
  now: Date,
): ReservationStatus {
  return status === 'pending' && isDue(dateTime, now) ? 'declined' : status;
}

/** Returns the statuses to which the reservation can change. Only the guest sets `cancelled`. */
export function getReservationTargetStatuses(
  { status, dateTime }: ReservationState,
  now: Date,
): ReservationTargetStatus[] {
  if (status === 'pending') {
    return isDue(dateTime, now) ? [] : ['confirmed', 'declined', 'cancelled'];
  }
  if (status === 'confirmed') {
    return isDue(dateTime, now) ? ['no_show'] : ['declined', 'cancelled'];
  }
  return [];
}
