import { ApiError, type CreateEventRequest, hasEventEnded, type VenueEvent } from '@cocuyo/core';
import type { Dependencies } from '../../dependencies';
import { assertManagesVenue } from '../accounts/venueAccess';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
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

export function createEvent(
  { database, clock }: Dependencies,
  request: IdempotentRequest<CreateEventRequest>,
): Promise<VenueEvent> {
  const { actor, body } = request;
  assertManagesVenue(actor, body.venueId);

  return runIdempotently(database, request, {
    async execute(transaction, id) {
      const venue = await getVenueRow(transaction, body.venueId);
      assertFutureEndTime(body, clock.getNow());
      await transaction.insert(events).values({
        ...body,
        id,
        venueId: venue.id,
        startsAt: new Date(body.startsAt),
        endsAt: new Date(body.endsAt),
      });
      return getEvent(transaction, id);
    },
    replay: getEvent,
  });
}
