import type { GeocodeResult } from '@cocuyo/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useAppDispatch, useAppSelector, useDebouncedValue, useTranslation } from '../../hooks';
import { useGeocodeTextQuery } from '../../store/exploreApi';
import { preferencesChanged } from '../../store/preferencesSlice';
import {
  DetailHeader,
  EmptyState,
  FormScreen,
  Group,
  Icon,
  type IconName,
  ListRow,
  navigateBack,
  QueryFallback,
  RowSkeleton,
  SearchField,
} from '../ui';
import { joinDetails } from '../venues/venueFormatting';
import { TurnOnLocationRow } from './TurnOnLocationRow';

const RESULT_ICONS: Record<GeocodeResult['type'], IconName> = {
  city: 'city-variant-outline',
  neighborhood: 'map-marker-radius-outline',
  address: 'storefront-outline',
};

function getResultKey({ venue, city, name }: GeocodeResult): string {
  return venue?.id ?? `${city}/${name}`;
}

/** Selects the city or neighbourhood in which to look. An address opens its venue instead. */
export function CitiesScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedArea = useAppSelector((state) => state.preferences.area);
  const [text, setText] = useState('');
  const query = useGeocodeTextQuery(useDebouncedValue(text.trim()));
  const results = query.error ? undefined : query.data;
  const selectedKey = selectedArea && getResultKey(selectedArea);
  const checkMark = <Icon name="check" color="accent" />;

  function selectArea(area: GeocodeResult | null): void {
    dispatch(preferencesChanged({ area }));
    navigateBack();
  }

  function describeResult({ type, city, venue, venueCount }: GeocodeResult): string {
    const content = venue?.name ?? t('explore.venueCount', { count: venueCount });
    return type === 'city' ? content : joinDetails([city, content]);
  }

  return (
    <FormScreen header={<DetailHeader title={t('explore.citiesTitle')} />}>
      <SearchField label={t('explore.citiesSearch')} value={text} onChangeText={setText} />
      {!results && <QueryFallback queries={[query]} skeleton={<RowSkeleton />} />}
      {results?.length === 0 && (
        <EmptyState
          illustration="map"
          title={t('explore.noAreaTitle')}
          message={t('explore.noAreaMessage')}
          action={{ label: t('explore.allCities'), onPress: () => selectArea(null) }}
        />
      )}
      {results && results.length > 0 && (
        <Group>
          {text === '' && (
            <ListRow
              icon="earth"
              title={t('explore.allCities')}
              trailing={selectedArea ? null : checkMark}
              onPress={() => selectArea(null)}
            />
          )}
          {results.map((result) => (
            <ListRow
              key={getResultKey(result)}
              icon={RESULT_ICONS[result.type]}
              title={result.name}
              subtitle={describeResult(result)}
              trailing={getResultKey(result) === selectedKey ? checkMark : null}
              onPress={() =>
                result.venue ? router.navigate(`/venues/${result.venue.id}`) : selectArea(result)
              }
            />
          ))}
        </Group>
      )}
      {text === '' && <TurnOnLocationRow />}
    </FormScreen>
  );
}
