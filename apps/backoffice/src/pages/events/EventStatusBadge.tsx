import { hasEventEnded, type VenueEvent } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { StatusBadge } from '../../components/StatusBadge';
import { useTranslator } from '../../locales/useTranslator';

const STATUS_TONES = {
  cancelled: 'negative',
  ended: 'neutral',
  notOnSale: 'neutral',
  soldOut: 'attention',
  onSale: 'positive',
} as const;

function getSaleStatus(event: VenueEvent, now: Date): keyof typeof STATUS_TONES {
  const offeredTypes = event.ticketTypes.filter((ticketType) => ticketType.status === 'on_sale');
  if (event.status === 'cancelled') return 'cancelled';
  if (hasEventEnded(event, now)) return 'ended';
  if (offeredTypes.length === 0) return 'notOnSale';
  return offeredTypes.some((ticketType) => ticketType.available > 0) ? 'onSale' : 'soldOut';
}

export function EventStatusBadge({ event }: { event: VenueEvent }): ReactNode {
  const { t } = useTranslator();
  const status = getSaleStatus(event, new Date());
  return <StatusBadge tone={STATUS_TONES[status]} label={t(`events.statuses.${status}`)} />;
}
