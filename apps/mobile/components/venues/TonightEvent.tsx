import { formatBogotaTime, type ListedVenue } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme, useTranslation } from '../../hooks';
import { Fill, Icon, Row, Text } from '../ui';
import { joinDetails } from './venueFormatting';

/** The last strip of a venue's card. */
export function TonightEvent({ event }: { event: ListedVenue['tonightEvent'] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!event) return null;
  const time = t('venues.tonightAt', { time: formatBogotaTime(event.startsAt) });
  return (
    <Row gap="small" style={[styles.strip, { backgroundColor: colors.accentTint }]}>
      <Icon name="weather-night" size={18} color="accent" />
      <Fill>
        <Text variant="label" color="accent" numberOfLines={2}>
          {joinDetails([time, event.title])}
        </Text>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.gutter, paddingVertical: 10 },
});
