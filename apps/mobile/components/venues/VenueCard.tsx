import type { Venue } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getVenueGradient } from '../../constants/gradients';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks';
import { Badge, Fill, Photo, Row, Surface, Text, Touchable } from '../ui';
import { formatVenueArea, VENUE_CATEGORY_ICONS } from './venueFormatting';

export function VenueCard({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.navigate(`/venues/${venue.id}`)}>
      <Surface>
        <Photo
          url={venue.photoUrls[0]}
          gradient={getVenueGradient(venue.id)}
          style={styles.photo}
        />
        <Row style={styles.details}>
          <Fill>
            <Text variant="heading" numberOfLines={2}>
              {venue.name}
            </Text>
            <Text variant="secondary" color="secondaryText">
              {formatVenueArea(venue)}
            </Text>
          </Fill>
          <Badge
            icon={VENUE_CATEGORY_ICONS[venue.category]}
            label={t(`venues.categories.${venue.category}`)}
          />
        </Row>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.1 },
  details: { paddingHorizontal: SPACING.panelHorizontal, paddingVertical: SPACING.medium },
});
