import type { Coordinates } from '@cocuyo/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useServices, useTheme, useTranslation } from '../../hooks';
import type { MapRegion } from '../../services/device/maps';
import { useGetMapVenuesQuery } from '../../store/exploreApi';
import type { VenueFilter } from '../../store/venuesApi';
import { Button, Column, Fill, IconButton, Notice } from '../ui';
import { TonightEvent } from '../venues/TonightEvent';
import { VenueRow } from '../venues/VenueRow';

interface VenueMapProps {
  initialRegion: MapRegion;
  venueFilter: VenueFilter;
  origin: Coordinates | undefined;
}

/** Rounds to about 1 km, so that a small movement of the map sends no request. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

export function VenueMap({ initialRegion, venueFilter, origin }: VenueMapProps): ReactNode {
  const { t, translateError } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { MapView } = useServices().maps;
  const [center, setCenter] = useState<Coordinates>(initialRegion);
  const [selectedVenueId, setSelectedVenueId] = useState<string>();

  // `data` keeps the previous markers while the next ones load.
  const {
    data: venues,
    error,
    isFetching,
    refetch,
  } = useGetMapVenuesQuery(
    venueFilter.nearby ? venueFilter : { ...venueFilter, ...roundCoordinates(center) },
  );
  const selectedVenue = venues?.find(({ id }) => id === selectedVenueId);

  return (
    <Fill>
      <MapView
        initialRegion={initialRegion}
        markers={venues ?? []}
        selectedMarkerId={selectedVenueId}
        userCoordinates={origin}
        colorScheme={colorScheme}
        onMarkerPress={setSelectedVenueId}
        onCenterChange={setCenter}
      />
      <Column gap="small" style={[styles.overlay, styles.status]}>
        {error && !isFetching && (
          <>
            <Notice tone="error" message={translateError(error)} />
            <Button size="compact" icon="refresh" label={t('common.retry')} onPress={refetch} />
          </>
        )}
        {!error && venues?.length === 0 && (
          <Notice tone="accent" message={t('explore.noMatchTitle')} />
        )}
      </Column>
      {selectedVenue && (
        <Column gap="small" style={[styles.overlay, styles.selection]}>
          <IconButton
            icon="close"
            variant="onMedia"
            accessibilityLabel={t('common.close')}
            onPress={() => setSelectedVenueId(undefined)}
          />
          <View style={[styles.card, { backgroundColor: colors.surface }]}>
            <VenueRow
              venue={selectedVenue}
              origin={origin}
              onPress={() => router.navigate(`/venues/${selectedVenue.id}`)}
              footer={<TonightEvent event={selectedVenue.tonightEvent} />}
            />
          </View>
        </Column>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  status: { top: SPACING.gutter },
  // The map provider's attribution must stay visible under the card.
  selection: { bottom: 34, alignItems: 'flex-end' },
  card: {
    alignSelf: 'stretch',
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
});
