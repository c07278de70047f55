import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { flattenPages } from '../../store/pagination';
import { useGetVenuesInfiniteQuery } from '../../store/venuesApi';
import { CardSkeleton, EmptyState, LargeTitleHeader, ListScreen } from '../ui';
import { VenueCard } from '../venues/VenueCard';

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const venuesQuery = useGetVenuesInfiniteQuery();
  return (
    <ListScreen
      header={<LargeTitleHeader title={t('explore.title')} />}
      query={venuesQuery}
      items={flattenPages(venuesQuery.data)}
      renderItem={(venue) => <VenueCard venue={venue} />}
      skeleton={<CardSkeleton count={3} />}
      emptyState={
        <EmptyState
          icon="compass-outline"
          title={t('explore.emptyTitle')}
          message={t('explore.emptyMessage')}
          action={{ label: t('common.retry'), variant: 'secondary', onPress: venuesQuery.refetch }}
        />
      }
    />
  );
}
