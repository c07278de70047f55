import type { VenueEvent } from '@cocuyo/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { useGetVenueEventsQuery, useGetVenueQuery } from '../../store/venuesApi';
import {
  CardSkeleton,
  Column,
  DetailHeader,
  Group,
  ListRow,
  Notice,
  QueryFallback,
  RowSkeleton,
  ScrollScreen,
  Section,
  Text,
} from '../ui';
import { VenueSpendingSection } from '../vouchers/VenueSpendingSection';
import { EventCard } from './EventCard';
import { OpeningHoursSection } from './OpeningHoursSection';
import { OpenStatusText } from './OpenStatusText';
import { VenueActions } from './VenueActions';
import { formatVenueArea } from './venueFormatting';
import { VenuePhotos } from './VenuePhotos';

function moveEventFirst(events: VenueEvent[], eventId: string | undefined): VenueEvent[] {
  return [
    ...events.filter(({ id }) => id === eventId),
    ...events.filter(({ id }) => id !== eventId),
  ];
}

export function VenueScreen(): ReactNode {
  const { t } = useTranslation();
  const { venueId, eventId } = useLocalSearchParams<{ venueId: string; eventId?: string }>();
  const venueQuery = useGetVenueQuery(venueId);
  const eventsQuery = useGetVenueEventsQuery(venueId);
  const venue = venueQuery.currentData;
  const events = eventsQuery.currentData && moveEventFirst(eventsQuery.currentData, eventId);

  return (
    <ScrollScreen
      header={<DetailHeader title={venue?.name ?? ''} />}
      onRefresh={() => Promise.all([venueQuery.refetch(), eventsQuery.refetch()])}
    >
      {venue ? (
        <>
          <VenuePhotos venue={venue} />
          <Column gap="tiny">
            <Text
              variant="label"
              color="accent"
            >{`${t(`venues.categories.${venue.category}`)} · ${formatVenueArea(venue)}`}</Text>
            <OpenStatusText hours={venue.hours} />
            {venue.description ? <Text>{venue.description}</Text> : null}
          </Column>
          <VenueActions venue={venue} />
          <Group>
            <ListRow
              icon="map-marker-outline"
              title={venue.address}
              subtitle={venue.arrivalNotes}
            />
          </Group>
          <Section title={t('venues.events')}>
            {!events && <QueryFallback queries={[eventsQuery]} skeleton={<RowSkeleton />} />}
            {events?.length === 0 && (
              <Notice icon="calendar-blank-outline" message={t('venues.noEvents')} />
            )}
            {events?.map((event) => (
              <EventCard key={event.id} event={event} />
            ))}
          </Section>
          <VenueSpendingSection venue={venue} />
          <OpeningHoursSection hours={venue.hours} />
        </>
      ) : (
        <QueryFallback queries={[venueQuery, eventsQuery]} skeleton={<CardSkeleton count={2} />} />
      )}
    </ScrollScreen>
  );
}
