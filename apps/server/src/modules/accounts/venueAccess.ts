import { ApiError } from '@cocuyo/core';
import type { Actor } from './sessions';

/** Throws unless `actor` is the admin or the manager of `venueId`. */
export function assertManagesVenue(actor: Actor, venueId: string): void {
  const isVenueManager = actor.role === 'manager' && actor.staffVenueId === venueId;
  if (!isVenueManager && actor.role !== 'admin') {
    throw new ApiError('forbidden');
  }
}

export function getStaffVenueId(actor: Actor): string {
  if (actor.staffVenueId === null) {
    throw new ApiError('forbidden');
  }
  return actor.staffVenueId;
}
