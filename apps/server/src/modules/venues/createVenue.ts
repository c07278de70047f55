import type { CreateVenueRequest, ManagedVenue } from '@cocuyo/core';
import { requireRow } from '../../database/requireRow';
import type { Dependencies } from '../../dependencies';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { venues } from './tables';
import { getVenueRow, toManagedVenue } from './venueQueries';

export function createVenue(
  { database, clock }: Dependencies,
  request: IdempotentRequest<CreateVenueRequest>,
): Promise<ManagedVenue> {
  const createdAt = clock.getNow();

  return runIdempotently(database, request, {
    async execute(transaction, id) {
      const venue = requireRow(
        await transaction
          .insert(venues)
          .values({ ...request.body, id, createdAt })
          .returning(),
      );
      await recordAuditEntry(transaction, {
        actorId: request.actor.id,
        action: 'venue_created',
        venueId: venue.id,
        targetId: venue.id,
        details: { commissionBasisPoints: venue.commissionBasisPoints },
        createdAt,
      });
      return toManagedVenue(venue);
    },
    replay: async (transaction, id) => toManagedVenue(await getVenueRow(transaction, id)),
  });
}
