import type { CreateVenueRequest, ManagedVenue } from '@cocuyo/core';
import { requireRow } from '../../database/requireRow';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { venues } from './tables';
import { toManagedVenue } from './venueQueries';

export function createVenue(
  { database, clock }: Dependencies,
  actor: Actor,
  request: CreateVenueRequest,
): Promise<ManagedVenue> {
  const createdAt = clock.getNow();

  return runTransaction(database, async (transaction) => {
    const venue = requireRow(
      await transaction
        .insert(venues)
        .values({ ...request, createdAt })
        .returning(),
    );
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      action: 'venue_created',
      venueId: venue.id,
      targetId: venue.id,
      details: { commissionBasisPoints: venue.commissionBasisPoints },
      createdAt,
    });
    return toManagedVenue(venue);
  });
}
