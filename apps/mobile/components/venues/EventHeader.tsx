import { formatInBogota, type VenueEvent } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme, useTranslation } from '../../hooks';
import { Fill, Row, Text } from '../ui';

/** The date, title and start time of an event, as the first row of a `Group`. */
export function EventHeader({
  event,
}: {
  event: Pick<VenueEvent, 'title' | 'startsAt'>;
}): ReactNode {
  const { colors } = useTheme();
  const { language, formatDateTime } = useTranslation();
  return (
    <Row gap="gutter" style={styles.header}>
      <View aria-hidden style={[styles.date, { backgroundColor: colors.accentTint }]}>
        <Text variant="caption" color="accent">
          {formatInBogota(event.startsAt, 'MMM', language).toUpperCase()}
        </Text>
        <Text variant="heading" color="accent">
          {formatInBogota(event.startsAt, 'd')}
        </Text>
      </View>
      <Fill>
        <Text variant="heading">{event.title}</Text>
        <Text variant="secondary" color="secondaryText">
          {formatDateTime(event.startsAt)}
        </Text>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.panelHorizontal, paddingVertical: SPACING.panelVertical },
  date: { minWidth: 50, alignItems: 'center', borderRadius: RADIUS.small, padding: 6 },
});
