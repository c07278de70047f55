import { formatBogotaTime } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import type { CachedTicket } from '../../store/ticketsApi';
import { ListRow } from '../ui';

/** The credit of a ticket whose event has not ended. After admission it leads to Pay. */
export function TicketCreditRow({ ticket }: { ticket: CachedTicket }): ReactNode {
  const { t, formatCop } = useTranslation();
  const isUsed = ticket.status === 'used';
  const time = formatBogotaTime(ticket.event.endsAt);

  return (
    <ListRow
      icon="glass-cocktail"
      title={formatCop(isUsed ? ticket.creditRemainingCop : ticket.creditCop)}
      subtitle={t(isUsed ? 'wallet.creditRemaining' : 'wallet.creditOnAdmission', { time })}
      onPress={
        ticket.creditRemainingCop > 0 ? () => router.navigate(`/pay/${ticket.venueId}`) : undefined
      }
    />
  );
}
