import { ApiError } from '@cocuyo/core';
import type { VenueRow } from '../venues/tables';

/** A suspended venue must not vouch for receipts: their coins could be spent at other venues. */
export function assertVenueIsActive(venue: VenueRow): void {
  if (venue.status !== 'active') {
    throw new ApiError('forbidden', { message: 'A suspended venue cannot confirm receipts' });
  }
}
