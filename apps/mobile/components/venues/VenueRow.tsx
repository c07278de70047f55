import type { Coordinates, Venue } from '@cocuyo/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getVenueGradient } from '../../constants/gradients';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks';
import { Fill, Photo, Row, Skeleton, SkeletonBlock, Surface, Text, Touchable } from '../ui';
import { OpenStatusText } from './OpenStatusText';
import { formatDistance, formatVenueArea, joinDetails } from './venueFormatting';

const THUMBNAIL_SIZE = 76;
const SKELETON_ROW_COUNT = 4;

interface ThumbnailCardProps {
  venue: Pick<Venue, 'id' | 'photoUrls'>;
  onPress: () => void;
  /** Spans the card, under the photo and the text. */
  footer?: ReactNode;
}

/** A compact card: the venue's photo beside `children`. */
export function ThumbnailCard({
  venue,
  onPress,
  footer,
  children,
}: PropsWithChildren<ThumbnailCardProps>): ReactNode {
  return (
    <Touchable onPress={() => onPress()}>
      <Surface>
        <Row gap="gutter" style={styles.row}>
          <Photo
            url={venue.photoUrls[0]}
            gradient={getVenueGradient(venue.id)}
            style={styles.thumbnail}
          />
          <Fill>{children}</Fill>
        </Row>
        {footer}
      </Surface>
    </Touchable>
  );
}

interface VenueRowProps extends ThumbnailCardProps {
  venue: Venue;
  origin?: Coordinates;
  badge?: ReactNode;
}

export function VenueRow({ venue, origin, badge, ...cardProps }: VenueRowProps): ReactNode {
  const { t, language } = useTranslation();
  const location = origin
    ? [venue.neighborhood || venue.city, formatDistance(origin, venue, language)]
    : [formatVenueArea(venue)];
  return (
    <ThumbnailCard venue={venue} {...cardProps}>
      <Text variant="bodyStrong" numberOfLines={2}>
        {venue.name}
      </Text>
      <Text variant="secondary" color="secondaryText">
        {joinDetails([t(`venues.categories.${venue.category}`), ...location])}
      </Text>
      <OpenStatusText hours={venue.hours} />
      {badge && <Row style={styles.badge}>{badge}</Row>}
    </ThumbnailCard>
  );
}

export function VenueRowSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Surface key={index}>
          <Row gap="gutter" style={styles.row}>
            <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
            <Fill style={styles.skeletonText}>
              <SkeletonBlock width="70%" height={18} />
              <SkeletonBlock width="50%" />
            </Fill>
          </Row>
        </Surface>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { padding: 10 },
  thumbnail: {
    alignSelf: 'stretch',
    width: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    borderRadius: RADIUS.small,
  },
  badge: { marginTop: 6 },
  skeletonText: { gap: SPACING.small },
});
