import { formatBogotaTime, getEffectiveTicketStatus, MINUTE_MS } from '@cocuyo/core';
import { useServerTime, useTranslation } from '../../hooks';
import type { CachedTicket } from '../../store/ticketsApi';
import type { IconName } from '../ui';

const STATUS_ICONS = {
  used: 'check-circle-outline',
  returned: 'cash-refund',
  gifted_pending: 'gift-outline',
  expired: 'clock-remove-outline',
} satisfies Record<string, IconName>;

/** Returns why `ticket` has no code to show, or `null` while it is active. */
export function useInactiveReason(ticket: CachedTicket): { icon: IconName; label: string } | null {
  const { t } = useTranslation();
  const status = getEffectiveTicketStatus(ticket, useServerTime(MINUTE_MS));

  if (status === 'used' && ticket.usedAt) {
    return {
      icon: STATUS_ICONS.used,
      label: t('tickets.admittedAt', { time: formatBogotaTime(ticket.usedAt) }),
    };
  }
  if (ticket.event.status === 'cancelled') {
    return { icon: 'calendar-remove-outline', label: t('tickets.eventCancelled') };
  }
  return status === 'active'
    ? null
    : { icon: STATUS_ICONS[status], label: t(`tickets.statuses.${status}`) };
}
