import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useAppSelector, useDebouncedValue, useTranslation } from '../../hooks';
import { flattenPages } from '../../store/pagination';
import { useGetVenuesInfiniteQuery } from '../../store/venuesApi';
import { AreaChip } from '../explore/AreaChip';
import { useLocation } from '../explore/useLocation';
import { Chip, ChipRow, Column, DetailHeader, EmptyState, ListScreen, SearchField } from '../ui';
import { VenueRow, VenueRowSkeleton } from '../venues/VenueRow';

/** The first step of Home's Reserve shortcut: choosing a venue that takes reservations. */
export function ReservableVenuesScreen(): ReactNode {
  const { t } = useTranslation();
  const { coordinates } = useLocation();
  const city = useAppSelector((state) => state.preferences.area?.city);
  const [text, setText] = useState('');
  const name = useDebouncedValue(text.trim());
  const query = useGetVenuesInfiniteQuery({
    acceptsReservations: true,
    name,
    city,
    ...coordinates,
  });

  return (
    <ListScreen
      header={<DetailHeader title={t('reservations.reserveTable')} />}
      listHeader={
        <Column>
          <SearchField label={t('reservations.searchVenue')} value={text} onChangeText={setText} />
          <ChipRow>
            <AreaChip areaName={city} />
            <Chip
              icon="calendar-check-outline"
              label={t('reservations.myReservations')}
              onPress={() => router.navigate('/reservations')}
            />
          </ChipRow>
        </Column>
      }
      query={query}
      items={flattenPages(query.currentData)}
      renderItem={(venue) => (
        <VenueRow
          venue={venue}
          origin={coordinates}
          onPress={() => router.navigate(`/reserve/${venue.id}`)}
        />
      )}
      skeleton={<VenueRowSkeleton />}
      emptyState={
        <EmptyState
          illustration="search"
          title={t('reservations.noVenueTitle')}
          message={t('reservations.noVenueMessage')}
        />
      }
    />
  );
}
