import { ApiError, type CreateEventRequest, hasEventEnded, type VenueEvent } from '@cocuyo/core';
import { generateId } from '../../database/columns';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { assertManagesVenue } from '../accounts/venueAccess';
import { getVenueRow } from '../venues/venueQueries';
import { getEvent } from './eventQueries';
import { events } from './tables';

export function assertFutureEndTime(request: { endsAt: string }, now: Date): void {
  if (hasEventEnded(request, now)) {
    throw new ApiError('invalid_input', {
      message: `endsAt: must be in the future, received ${request.endsAt}`,
      details: { field: 'endsAt' },
    });
  }
}

export async function createEvent(
  { database, clock }: Dependencies,
  actor: Actor,
  request: CreateEventRequest,
): Promise<VenueEvent> {
  assertManagesVenue(actor, request.venueId);
  const venue = await getVenueRow(database, request.venueId);
  assertFutureEndTime(request, clock.getNow());

  const id = generateId();
  await database.insert(events).values({
    ...request,
    id,
    venueId: venue.id,
    startsAt: new Date(request.startsAt),
    endsAt: new Date(request.endsAt),
  });
  return getEvent(database, id);
}
