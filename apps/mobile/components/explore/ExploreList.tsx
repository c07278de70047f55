import { type ListedEvent, type ListedVenue, MINUTE_MS } from '@cocuyo/core';
import type { ReactElement, ReactNode } from 'react';
import { usePolling, useServerTime, useTranslation } from '../../hooks';
import { useGetEventsInfiniteQuery } from '../../store/exploreApi';
import { flattenPages } from '../../store/pagination';
import { useGetVenuesInfiniteQuery } from '../../store/venuesApi';
import { EmptyState, ListScreen } from '../ui';
import { VenueCard, VenueCardSkeleton } from '../venues/VenueCard';
import { VenueRowSkeleton } from '../venues/VenueRow';
import { EventRow } from './EventRow';
import { FilterChips } from './FilterChips';
import { insertNightHeadings, type Night, NightHeading } from './NightHeading';
import type { ExploreFilters } from './useExploreFilters';
import { useLocation } from './useLocation';

// Open now and Tonight depend on the time, so a list that stays on screen is reloaded.
const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

type ExploreItem = ListedVenue | ListedEvent | Night;

interface ExploreListProps {
  header: ReactNode;
  filters: ExploreFilters;
}

/** Lists venues or, for This week, events by night. */
export function ExploreList({ header, filters }: ExploreListProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const { coordinates, isLocating } = useLocation();
  const { selection, venueFilter, isFiltered, clearFilters } = filters;

  const venuesQuery = useGetVenuesInfiniteQuery(venueFilter, {
    skip: isLocating || selection.thisWeek,
  });
  const eventsQuery = useGetEventsInfiniteQuery(venueFilter, {
    skip: isLocating || !selection.thisWeek,
  });
  const query = selection.thisWeek ? eventsQuery : venuesQuery;
  const events = flattenPages(eventsQuery.currentData);
  const items = events ? insertNightHeadings(events, now) : flattenPages(venuesQuery.currentData);

  // A skipped query throws if it is refetched.
  async function refetchItems(): Promise<void> {
    if (!isLocating) await query.refetch();
  }
  usePolling(refetchItems, REFRESH_INTERVAL_MS);

  function renderItem(item: ExploreItem): ReactElement {
    if ('businessDate' in item) return <NightHeading night={item} now={now} />;
    if ('ticketTypes' in item) return <EventRow event={item} origin={coordinates} />;
    return <VenueCard venue={item} origin={coordinates} />;
  }

  return (
    <ListScreen<ExploreItem>
      header={header}
      listHeader={<FilterChips filters={filters} />}
      query={{ ...query, refetch: refetchItems }}
      items={items}
      renderItem={renderItem}
      skeleton={selection.thisWeek ? <VenueRowSkeleton /> : <VenueCardSkeleton />}
      emptyState={
        isFiltered ? (
          <EmptyState
            illustration="search"
            title={t('explore.noMatchTitle')}
            message={t('explore.noMatchMessage')}
            action={{ label: t('explore.clearFilters'), onPress: clearFilters }}
          />
        ) : (
          <EmptyState
            illustration="nightlife"
            title={t('explore.emptyTitle')}
            message={t('explore.emptyMessage')}
            action={{ label: t('common.retry'), variant: 'secondary', onPress: refetchItems }}
          />
        )
      }
    />
  );
}
