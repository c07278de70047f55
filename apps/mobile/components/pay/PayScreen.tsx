import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useDebouncedValue, useIsOnline, useTranslation } from '../../hooks';
import { flattenPages } from '../../store/pagination';
import { useGetVenuesInfiniteQuery } from '../../store/venuesApi';
import {
  Button,
  DetailHeader,
  FormScreen,
  Group,
  ListRow,
  Notice,
  QueryFallback,
  RowSkeleton,
  SearchField,
  Section,
} from '../ui';
import { formatVenueArea, VENUE_CATEGORY_ICONS } from '../venues/venueFormatting';
import { CoverCredits } from '../wallet/CoverCredits';
import { UnverifiedPayments } from './UnverifiedPayments';

const MAX_LISTED_VENUES = 10;

function VenueMatches({ name }: { name: string }): ReactNode {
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
            onPress={() => router.navigate(`/pay/${venue.id}`)}
          />
        ))}
      </Group>
      {venues.length > MAX_LISTED_VENUES && (
        <Notice icon="magnify" message={t('payments.moreVenues')} />
      )}
    </>
  );
}

/** The two ways to pay: scan a bill, or pick a venue and type the amount. */
export function PayScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');

  return (
    <FormScreen header={<DetailHeader title={t('payments.title')} />}>
      {!isOnline && <Notice icon="cloud-off-outline" message={t('payments.offline')} />}
      {/* Hidden during a search, so that the matches are above the keyboard. */}
      {searchText === '' && (
        <>
          <Button
            label={t('payments.scanBill')}
            icon="qrcode-scan"
            isDisabled={!isOnline}
            onPress={() => router.navigate('/pay/scan')}
          />
          <UnverifiedPayments />
          <CoverCredits />
        </>
      )}
      <Section title={t('payments.pickVenue')}>
        <SearchField
          label={t('payments.searchVenue')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <VenueMatches name={searchText.trim()} />
      </Section>
    </FormScreen>
  );
}
