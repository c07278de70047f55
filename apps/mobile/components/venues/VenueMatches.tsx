import type { ListedVenue } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useDebouncedValue, useTranslation } from '../../hooks';
import { flattenPages } from '../../store/pagination';
import { useGetVenuesInfiniteQuery } from '../../store/venuesApi';
import { Group, ListRow, Notice, QueryFallback, RowSkeleton } from '../ui';
import { formatVenueArea, VENUE_CATEGORY_ICONS } from './venueFormatting';

const MAX_LISTED_VENUES = 10;

interface VenueMatchesProps {
  name: string;
  onSelect: (venue: ListedVenue) => void;
}

/** The first venues whose name contains `name`. */
export function VenueMatches({ name, onSelect }: VenueMatchesProps): ReactNode {
  const { t } = useTranslation();
  const venuesQuery = useGetVenuesInfiniteQuery({ name: useDebouncedValue(name) });
  const venues = flattenPages(venuesQuery.data);

  if (!venues || venuesQuery.isError)
    return <QueryFallback queries={[venuesQuery]} skeleton={<RowSkeleton />} />;
  if (venues.length === 0) return <Notice icon="magnify" message={t('payments.noVenues')} />;
  return (
    <>
      <Group>
        {venues.slice(0, MAX_LISTED_VENUES).map((venue) => (
          <ListRow
            key={venue.id}
            icon={VENUE_CATEGORY_ICONS[venue.category]}
            title={venue.name}
            subtitle={formatVenueArea(venue)}
            onPress={() => onSelect(venue)}
          />
        ))}
      </Group>
      {venues.length > MAX_LISTED_VENUES && (
        <Notice icon="magnify" message={t('payments.moreVenues')} />
      )}
    </>
  );
}
