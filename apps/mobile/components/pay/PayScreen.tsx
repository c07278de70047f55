import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useIsOnline, useTranslation } from '../../hooks';
import { Button, DetailHeader, FormScreen, Notice, SearchField, Section } from '../ui';
import { VenueMatches } from '../venues/VenueMatches';
import { CoverCredits } from '../wallet/CoverCredits';
import { RecentVenues } from './RecentVenues';
import { UnverifiedPayments } from './UnverifiedPayments';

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
        {searchText === '' && <RecentVenues />}
        <VenueMatches
          name={searchText.trim()}
          onSelect={(venue) => router.navigate(`/pay/${venue.id}`)}
        />
      </Section>
    </FormScreen>
  );
}
