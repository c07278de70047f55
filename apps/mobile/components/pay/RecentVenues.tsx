import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetRecentPaymentsQuery } from '../../store/paymentsApi';
import { useGetUpcomingTicketsQuery } from '../../store/ticketsApi';
import { useGetVouchersQuery } from '../../store/vouchersApi';
import { Group, ListRow } from '../ui';

const MAX_VENUE_COUNT = 3;

/** The venues where the guest most likely is: admitted now, paid lately, or holding a voucher. */
export function RecentVenues(): ReactNode {
  const { data: tickets = [] } = useGetUpcomingTicketsQuery();
  const { data: payments = [] } = useGetRecentPaymentsQuery();
  const { data: vouchers = [] } = useGetVouchersQuery();

  const admittedTickets = tickets.filter(({ status }) => status === 'used');
  const namesByVenueId = new Map([
    ...admittedTickets.map(({ venueId, venue }) => [venueId, venue.name] as const),
    ...payments.map(({ venueId, venueName }) => [venueId, venueName] as const),
    ...vouchers.map(({ venueId, venue }) => [venueId, venue.name] as const),
  ]);

  if (namesByVenueId.size === 0) return null;
  return (
    <Group>
      {[...namesByVenueId].slice(0, MAX_VENUE_COUNT).map(([venueId, name]) => (
        <ListRow
          key={venueId}
          icon="history"
          title={name}
          onPress={() => router.navigate(`/pay/${venueId}`)}
        />
      ))}
    </Group>
  );
}
