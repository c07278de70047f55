import { MAX_TICKETS_PER_PURCHASE, type TicketType, type VenueEvent } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsOnline, useTranslation } from '../../hooks';
import { Button, Group, ListRow, rowStyles, SplitRow, SplitRowBody, Text } from '../ui';
import { EventHeader } from './EventHeader';

function getSaleState({ status, available }: TicketType): 'buy' | 'soldOut' | 'notOnSale' {
  if (status !== 'on_sale') return 'notOnSale';
  return available > 0 ? 'buy' : 'soldOut';
}

function TicketTypeRow({ ticketType }: { ticketType: TicketType }): ReactNode {
  const { t, formatCop } = useTranslation();
  const isOnline = useIsOnline();
  const { id: ticketTypeId, eventId, name, priceCop, creditCop, available } = ticketType;
  const saleState = getSaleState(ticketType);
  const isOnSale = saleState === 'buy';
  const buttonLabel = t(`venues.${saleState}`);

  return (
    <SplitRow style={rowStyles.row}>
      <SplitRowBody>
        <Text variant="secondary" color="secondaryText">
          {name}
        </Text>
        <Text variant="bodyStrong">{priceCop > 0 ? formatCop(priceCop) : t('common.free')}</Text>
        {creditCop > 0 && (
          <Text variant="caption" color="success">
            {t('venues.credit', { amount: formatCop(creditCop) })}
          </Text>
        )}
        {creditCop === 0 && (
          <Text variant="caption" color="secondaryText">
            {t('venues.noCredit')}
          </Text>
        )}
        {isOnSale && available <= MAX_TICKETS_PER_PURCHASE && (
          <Text variant="caption" color="accent">
            {t('venues.remaining', { count: available })}
          </Text>
        )}
      </SplitRowBody>
      <Button
        size="compact"
        variant={isOnSale ? 'primary' : 'secondary'}
        label={buttonLabel}
        accessibilityLabel={`${buttonLabel}: ${name}`}
        isDisabled={!isOnSale || !isOnline}
        onPress={() =>
          router.navigate({ pathname: '/checkout', params: { eventId, ticketTypeId } })
        }
      />
    </SplitRow>
  );
}

export function EventCard({ event }: { event: VenueEvent }): ReactNode {
  const { t } = useTranslation();
  return (
    <Group>
      <EventHeader event={event} />
      {event.status === 'cancelled' ? (
        <ListRow icon="calendar-remove-outline" color="error" title={t('venues.cancelled')} />
      ) : (
        event.ticketTypes.map((ticketType) => (
          <TicketTypeRow key={ticketType.id} ticketType={ticketType} />
        ))
      )}
    </Group>
  );
}
