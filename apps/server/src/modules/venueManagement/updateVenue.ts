import type {
  AuditAction,
  AuditEntry,
  ManagedVenue,
  UpdateVenueRequest,
  UpdateVenueTermsRequest,
} from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { pastCommissionRates } from '../settlement/tables';
import type { VenueRow } from '../venues/tables';
import { toManagedVenue } from '../venues/venueQueries';
import { lockManagedVenue, updateVenueRow } from './managedVenues';

interface AuditedChange {
  action: AuditAction;
  details?: AuditEntry['details'];
}

/** Returns the differences between two versions of a venue that concern money or access. */
function listAuditedChanges(previous: VenueRow, current: VenueRow): AuditedChange[] {
  const { status, commissionBasisPoints, stampGoal, stampMinimumCop, stampRewardCop } = current;
  const changes: AuditedChange[] = [];

  if (status !== previous.status) {
    changes.push({ action: status === 'suspended' ? 'venue_suspended' : 'venue_reactivated' });
  }
  if (current.taxId !== previous.taxId) {
    changes.push({ action: 'tax_id_changed' });
  }
  if (commissionBasisPoints !== previous.commissionBasisPoints) {
    changes.push({ action: 'commission_changed', details: { commissionBasisPoints } });
  }
  if (
    stampGoal !== previous.stampGoal ||
    stampMinimumCop !== previous.stampMinimumCop ||
    stampRewardCop !== previous.stampRewardCop
  ) {
    const details = { stampGoal, stampMinimumCop, stampRewardCop };
    changes.push({ action: 'stamp_card_changed', details });
  }
  return changes;
}

/** The route's schema decides which fields `actor` may change. */
export function updateVenue(
  { database, clock }: Dependencies,
  actor: Actor,
  venueId: string,
  changes: UpdateVenueRequest | UpdateVenueTermsRequest,
): Promise<ManagedVenue> {
  return runTransaction(database, async (transaction) => {
    const previous = await lockManagedVenue(transaction, actor, venueId);
    const current = await updateVenueRow(transaction, venueId, changes);
    const now = clock.getNow();

    if (current.commissionBasisPoints !== previous.commissionBasisPoints) {
      await transaction
        .insert(pastCommissionRates)
        .values({ venueId, basisPoints: previous.commissionBasisPoints, endedAt: now });
    }
    for (const change of listAuditedChanges(previous, current)) {
      await recordAuditEntry(transaction, {
        ...change,
        actorId: actor.id,
        venueId,
        targetId: venueId,
        createdAt: now,
      });
    }
    return toManagedVenue(current);
  });
}
