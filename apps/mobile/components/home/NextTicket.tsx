import { MINUTE_MS } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServerTime, useTranslation } from '../../hooks';
import type { CachedTicket } from '../../store/ticketsApi';
import { groupUpcomingTickets } from '../tickets/ticketGroups';
import { TicketGroupPass } from '../tickets/TicketGroupPass';
import { EmptyState, Section } from '../ui';

export function NextTicket({ tickets }: { tickets: CachedTicket[] }): ReactNode {
  const { t } = useTranslation();
  const [nextGroup] = groupUpcomingTickets(tickets, useServerTime(MINUTE_MS));

  if (!nextGroup) {
    return (
      <EmptyState
        icon="ticket-confirmation-outline"
        title={t('home.noTicketTitle')}
        message={t('home.noTicketMessage')}
        action={{ label: t('tickets.findVenue'), onPress: () => router.navigate('/explore') }}
      />
    );
  }
  return (
    <Section title={t('home.nextTicket')}>
      <TicketGroupPass group={nextGroup} />
    </Section>
  );
}
