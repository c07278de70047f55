import { BILL_LIFETIME_MINUTES, type BillRequest, type StaffBill } from '@cocuyo/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { Dependencies } from '../../dependencies';
import { getStaffVenueId } from '../accounts/venueAccess';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { getPayableVenue } from '../venuePayments/getPayableVenue';
import { getStaffBill } from './billQueries';
import { bills } from './tables';

export function createBill(
  { database, clock }: Dependencies,
  request: IdempotentRequest<BillRequest>,
): Promise<StaffBill> {
  const venueId = getStaffVenueId(request.actor);
  const now = clock.getNow();

  return runIdempotently(database, request, {
    async execute(transaction, id) {
      await getPayableVenue(transaction, venueId);
      await transaction.insert(bills).values({
        id,
        venueId,
        staffId: request.actor.id,
        totalCop: request.body.totalCop,
        expiresAt: addMinutes(now, BILL_LIFETIME_MINUTES),
      });
      return getStaffBill(transaction, { id, venueId }, now);
    },
    replay: (transaction, id) => getStaffBill(transaction, { id, venueId }, now),
  });
}
