import type { Coordinates, GeocodeResult } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks';
import type { MapRegion } from '../../services/device/maps';
import { useGeocodeTextQuery } from '../../store/exploreApi';
import { CardSkeleton, Fill, QueryFallback, Screen } from '../ui';
import { FilterChips } from './FilterChips';
import { type ExploreFilters, isInSameCity } from './useExploreFilters';
import { useLocation } from './useLocation';
import { VenueMap } from './VenueMap';

const COLOMBIA: MapRegion = { lat: 4.6, lng: -74.1, spanDegrees: 12 };
const SPAN_DEGREES = { city: 0.11, nearby: 0.06, neighborhood: 0.025, address: 0.01 };

function toRegion({ lat, lng, type }: GeocodeResult): MapRegion {
  return { lat, lng, spanDegrees: SPAN_DEGREES[type] };
}

/** The guest's surroundings if they are in one of `cities`, or else the first of those. */
function getDefaultRegion(cities: GeocodeResult[], origin: Coordinates | undefined): MapRegion {
  if (origin && cities.some((city) => isInSameCity(city, origin))) {
    return { ...origin, spanDegrees: SPAN_DEGREES.nearby };
  }
  return cities[0] ? toRegion(cities[0]) : COLOMBIA;
}

interface ExploreMapProps {
  header: ReactNode;
  filters: ExploreFilters;
}

export function ExploreMap({ header, filters }: ExploreMapProps): ReactNode {
  const { coordinates } = useLocation();
  const area = useAppSelector((state) => state.preferences.area);
  const citiesQuery = useGeocodeTextQuery('');
  const cities = citiesQuery.data;
  const region = area ? toRegion(area) : cities && getDefaultRegion(cities, coordinates);

  return (
    <Screen header={header}>
      <View style={styles.filters}>
        <FilterChips filters={filters} />
      </View>
      {region ? (
        <VenueMap
          // A new key returns the map to its initial region.
          key={[region.lat, region.lng, filters.venueFilter.nearby].join()}
          initialRegion={region}
          venueFilter={filters.venueFilter}
          origin={coordinates}
        />
      ) : (
        <Fill style={styles.fallback}>
          <QueryFallback queries={[citiesQuery]} skeleton={<CardSkeleton count={2} />} />
        </Fill>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { padding: SPACING.gutter, paddingTop: SPACING.tiny },
  fallback: { paddingHorizontal: SPACING.gutter },
});
