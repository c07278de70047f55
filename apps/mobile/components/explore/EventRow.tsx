import { type Coordinates, formatBogotaTime, type ListedEvent } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import type { Translator } from '../../locales';
import { Text } from '../ui';
import { formatDistance, joinDetails } from '../venues/venueFormatting';
import { ThumbnailCard } from '../venues/VenueRow';

function formatLowestPrice(event: ListedEvent, { t, formatCop }: Translator): string | undefined {
  const ticketTypes = event.ticketTypes.filter(({ status }) => status === 'on_sale');
  if (ticketTypes.length === 0) return undefined;

  const prices = ticketTypes.filter(({ available }) => available > 0).map((type) => type.priceCop);
  if (prices.length === 0) return t('venues.soldOut');

  const lowestPriceCop = Math.min(...prices);
  return lowestPriceCop === 0
    ? t('common.free')
    : t('explore.fromPrice', { amount: formatCop(lowestPriceCop) });
}

interface EventRowProps {
  event: ListedEvent;
  origin: Coordinates | undefined;
}

export function EventRow({ event, origin }: EventRowProps): ReactNode {
  const translator = useTranslation();
  const { venue, venueId } = event;
  return (
    <ThumbnailCard
      venue={{ id: venueId, photoUrls: venue.photoUrls }}
      onPress={() => router.navigate(`/venues/${venueId}?eventId=${event.id}`)}
    >
      <Text variant="bodyStrong" numberOfLines={2}>
        {event.title}
      </Text>
      <Text variant="secondary" color="secondaryText">
        {joinDetails([
          venue.name,
          origin ? formatDistance(origin, venue, translator.language) : venue.city,
        ])}
      </Text>
      <Text variant="label" color="accent">
        {joinDetails([formatBogotaTime(event.startsAt), formatLowestPrice(event, translator)])}
      </Text>
    </ThumbnailCard>
  );
}
