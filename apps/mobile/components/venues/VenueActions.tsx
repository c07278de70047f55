import type { Directions, Venue } from '@cocuyo/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useTranslation } from '../../hooks';
import { useGetDirectionsQuery } from '../../store/exploreApi';
import {
  Button,
  ButtonRow,
  Column,
  Group,
  type IconName,
  ListRow,
  QueryFallback,
  RowSkeleton,
  Sheet,
  showToast,
  Text,
} from '../ui';

interface MapsApp {
  linkName: keyof Directions['links'];
  name: string;
  icon: IconName;
}

const APPLE_MAPS: MapsApp = { linkName: 'appleMaps', name: 'Apple Maps', icon: 'apple' };
const MAPS_APPS: MapsApp[] = [
  ...(Platform.OS === 'ios' ? [APPLE_MAPS] : []),
  { linkName: 'googleMaps', name: 'Google Maps', icon: 'google-maps' },
  { linkName: 'waze', name: 'Waze', icon: 'waze' },
];

/** The Reserve and Directions buttons. */
export function VenueActions({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  // Loaded with the venue, so that the links are at hand if the signal is lost on the way.
  const directionsQuery = useGetDirectionsQuery(venue.id);
  const directions = directionsQuery.currentData;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openMapsApp(url: string): void {
    setIsSheetOpen(false);
    Linking.openURL(url).catch(() => showToast('error', t('venues.mapsAppFailed')));
  }

  return (
    <>
      <ButtonRow>
        {venue.acceptsReservations && (
          <Button
            size="compact"
            icon="table-chair"
            label={t('reservations.reserve')}
            onPress={() => router.navigate(`/reserve/${venue.id}`)}
          />
        )}

        <Button
          size="compact"
          variant="secondary"
          icon="directions"
          label={t('venues.directions')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ButtonRow>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('venues.directions')}
      >
        <Column gap="tiny">
          <Text variant="bodyStrong" align="center" selectable>
            {`${venue.address}, ${venue.city}`}
          </Text>
          {venue.arrivalNotes ? (
            <Text variant="secondary" color="secondaryText" align="center">
              {venue.arrivalNotes}
            </Text>
          ) : null}
        </Column>
        {directions ? (
          <Group>
            {MAPS_APPS.map(({ linkName, name, icon }) => (
              <ListRow
                key={linkName}
                icon={icon}
                title={name}
                onPress={() => openMapsApp(directions.links[linkName])}
              />
            ))}
          </Group>
        ) : (
          <QueryFallback queries={[directionsQuery]} skeleton={<RowSkeleton count={2} />} />
        )}
      </Sheet>
    </>
  );
}
