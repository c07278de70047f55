import type { Transaction } from '../../database/runTransaction';
import { notifyUser } from '../notifications/notifyUser';
import { getVenueRow } from '../venues/venueQueries';
import type { ReservationRow } from './tables';

/** Notifies the guest if the reservation's new `status` is the venue's decision. */
export async function notifyReservationDecision(
  transaction: Transaction,
  { status, userId, venueId, dateTime, partySize }: ReservationRow,
  now: Date,
): Promise<void> {
  if (status !== 'confirmed' && status !== 'declined') {
    return;
  }
  const venue = await getVenueRow(transaction, venueId);
  await notifyUser(transaction, {
    userId,
    content: {
      type: `reservation_${status}`,
      venueName: venue.name,
      dateTime: dateTime.toISOString(),
      partySize,
    },
    createdAt: now,
  });
}
