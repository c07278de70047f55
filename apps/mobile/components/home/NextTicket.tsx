import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import type { TicketGroup } from '../tickets/ticketGroups';
import { TicketGroupPass } from '../tickets/TicketGroupPass';
import { EmptyState, Section } from '../ui';

export function NextTicket({ group }: { group: TicketGroup | undefined }): ReactNode {
  const { t } = useTranslation();

  if (!group) {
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
      <TicketGroupPass group={group} />
    </Section>
  );
}
