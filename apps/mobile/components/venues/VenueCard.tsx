import type { Coordinates, ListedVenue } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVenueGradient } from '../../constants/gradients';
import { SPACING } from '../../constants/theme';
import { useTheme, useTranslation } from '../../hooks';
import {
  Badge,
  Column,
  Fill,
  Photo,
  Row,
  Skeleton,
  SkeletonBlock,
  Surface,
  Text,
  Touchable,
} from '../ui';
import { OpenStatusText } from './OpenStatusText';
import { TonightEvent } from './TonightEvent';
import { formatDistance, formatVenueArea, joinDetails } from './venueFormatting';

const SKELETON_CARD_COUNT = 3;

interface VenueCardProps {
  venue: ListedVenue;
  origin: Coordinates | undefined;
}

export function VenueCard({ venue, origin }: VenueCardProps): ReactNode {
  const { t, language } = useTranslation();
  return (
    <Touchable onPress={() => router.navigate(`/venues/${venue.id}`)}>
      <Surface>
        <Photo
          url={venue.photoUrls[0]}
          gradient={getVenueGradient(venue.id)}
          style={styles.photo}
        />
        <Column style={styles.details}>
          <Row>
            <Fill>
              <Text variant="heading" numberOfLines={2}>
                {venue.name}
              </Text>
            </Fill>
            {origin && <Badge icon="near-me" label={formatDistance(origin, venue, language)} />}
          </Row>
          <Text variant="secondary" color="secondaryText">
            {joinDetails([t(`venues.categories.${venue.category}`), formatVenueArea(venue)])}
          </Text>
          <OpenStatusText hours={venue.hours} />
        </Column>
        <TonightEvent event={venue.tonightEvent} />
      </Surface>
    </Touchable>
  );
}

export function VenueCardSkeleton(): ReactNode {
  const { colors } = useTheme();
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Surface key={index}>
          <View style={[styles.photo, { backgroundColor: colors.secondaryFill }]} />
          <Column style={styles.skeletonDetails}>
            <SkeletonBlock width="55%" height={18} />
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="35%" />
          </Column>
        </Surface>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.4 },
  skeletonDetails: { padding: SPACING.gutter },
  details: { gap: 2, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.medium },
});
