import { formatBogotaTime, getUsableCreditCop, MINUTE_MS } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServerTime, useTranslation } from '../../hooks';
import { type CachedTicket, useGetUpcomingTicketsQuery } from '../../store/ticketsApi';
import { Group, ListRow } from '../ui';

/** Returns one ticket for each event with usable credit, carrying the sum of that credit. */
function sumCreditByEvent(tickets: CachedTicket[], now: Date): CachedTicket[] {
  const creditsByEventId = new Map<string, CachedTicket>();
  for (const ticket of tickets) {
    const previousCop = creditsByEventId.get(ticket.eventId)?.creditRemainingCop ?? 0;
    const creditRemainingCop = previousCop + getUsableCreditCop(ticket, now);
    if (creditRemainingCop > 0)
      creditsByEventId.set(ticket.eventId, { ...ticket, creditRemainingCop });
  }
  return [...creditsByEventId.values()];
}

/** The credit that the guest can spend now, with the time at which it lapses. */
export function CoverCredits(): ReactNode {
  const { t, formatCop } = useTranslation();
  const { data: tickets = [] } = useGetUpcomingTicketsQuery();
  const credits = sumCreditByEvent(tickets, useServerTime(MINUTE_MS));

  if (credits.length === 0) return null;
  return (
    <Group>
      {credits.map(({ eventId, venueId, venue, event, creditRemainingCop }) => (
        <ListRow
          key={eventId}
          icon="glass-cocktail"
          color="accent"
          title={t('wallet.creditAmount', { amount: formatCop(creditRemainingCop) })}
          subtitle={t('wallet.creditValidity', {
            venue: venue.name,
            time: formatBogotaTime(event.endsAt),
          })}
          onPress={() => router.navigate(`/pay/${venueId}`)}
        />
      ))}
    </Group>
  );
}
