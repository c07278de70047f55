import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { useGetVenueQuery } from '../../store/venuesApi';
import { DetailHeader, EmptyState, QueryFallback, RowSkeleton, ScrollScreen } from '../ui';
import { ReserveForm } from './ReserveForm';

export function ReserveScreen(): ReactNode {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const venueQuery = useGetVenueQuery(venueId);
  const venue = venueQuery.currentData;

  if (venue?.acceptsReservations) return <ReserveForm venue={venue} />;
  return (
    <ScrollScreen header={<DetailHeader title={t('reservations.reserveTable')} />}>
      {venue ? (
        <EmptyState
          illustration="table"
          title={venue.name}
          message={t('reservations.notAccepted')}
          action={{ label: t('reservations.findTable'), onPress: () => router.replace('/reserve') }}
        />
      ) : (
        <QueryFallback queries={[venueQuery]} skeleton={<RowSkeleton count={5} />} />
      )}
    </ScrollScreen>
  );
}
