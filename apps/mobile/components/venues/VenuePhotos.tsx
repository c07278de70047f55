import type { Venue } from '@cocuyo/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getVenueGradient } from '../../constants/gradients';
import { PASS_ASPECT_RATIO, RADIUS } from '../../constants/theme';
import { Column, PageIndicator, Pager, Photo } from '../ui';

export function VenuePhotos({ venue }: { venue: Venue }): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState(0);
  if (venue.photoUrls.length === 0) return null;
  return (
    <Column gap="small">
      <Pager
        items={venue.photoUrls}
        getKey={(url) => url}
        renderPage={(url) => (
          <Photo url={url} gradient={getVenueGradient(venue.id)} style={styles.photo} />
        )}
        onIndexChange={setSelectedIndex}
      />
      <PageIndicator pageCount={venue.photoUrls.length} selectedIndex={selectedIndex} />
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: PASS_ASPECT_RATIO, borderRadius: RADIUS.card },
});
