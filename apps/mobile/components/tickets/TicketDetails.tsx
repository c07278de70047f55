import { formatBogotaTime, getDoorOpenTime, isTicketUpcoming, MINUTE_MS } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServerTime, useTranslation } from '../../hooks';
import type { CachedTicket } from '../../store/ticketsApi';
import { Group, ListRow } from '../ui';
import { TicketCreditRow } from '../wallet/TicketCreditRow';

export function TicketDetails({ ticket }: { ticket: CachedTicket }): ReactNode {
  const { t, formatDateTime } = useTranslation();
  const { event, venue } = ticket;
  const isUpcoming = isTicketUpcoming(ticket, useServerTime(MINUTE_MS));
  const isUsed = ticket.status === 'used';
  const doorHours = {
    from: formatBogotaTime(getDoorOpenTime(event)),
    until: formatBogotaTime(event.endsAt),
  };

  return (
    <Group>
      <ListRow
        icon="calendar-blank-outline"
        title={formatDateTime(event.startsAt)}
        subtitle={isUpcoming && !isUsed ? t('tickets.doorOpens', doorHours) : undefined}
      />
      {isUpcoming && ticket.creditCop > 0 && <TicketCreditRow ticket={ticket} />}
      <ListRow
        icon="map-marker-outline"
        title={venue.address}
        onPress={() => router.navigate(`/venues/${ticket.venueId}`)}
      />
    </Group>
  );
}
