import { ApiError } from '@cocuyo/core';
import type { Executor } from '../../database/connectDatabase';
import type { VenueRow } from '../venues/tables';
import { getVenueRow } from '../venues/venueQueries';

/** Reads a venue, and throws if it is suspended. */
export async function getPayableVenue(executor: Executor, venueId: string): Promise<VenueRow> {
  const venue = await getVenueRow(executor, venueId);
  if (venue.status !== 'active') {
    throw new ApiError('venue_not_accepting_payments');
  }
  return venue;
}
