import {
  formatBogotaDay,
  getBusinessDate,
  getBusinessDateInterval,
  getListingBusinessDate,
  type ListedEvent,
} from '@cocuyo/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks';
import { capitalizeText } from '../../locales';
import { Text } from '../ui';

export interface Night {
  id: string;
  businessDate: string;
}

/** Puts a `Night` before the first event of each business date. `events` are earliest first. */
export function insertNightHeadings(events: ListedEvent[], now: Date): (Night | ListedEvent)[] {
  return events.flatMap((event, index) => {
    const businessDate = getListingBusinessDate(event, now);
    const previousEvent = events[index - 1];
    const isSameNight =
      previousEvent && getListingBusinessDate(previousEvent, now) === businessDate;
    return isSameNight ? [event] : [{ id: businessDate, businessDate }, event];
  });
}

export function NightHeading({ night, now }: { night: Night; now: Date }): ReactNode {
  const { t, language } = useTranslation();
  const day = formatBogotaDay(getBusinessDateInterval(night.businessDate).start, language);
  return (
    <Text variant="heading" role="heading" style={styles.heading}>
      {night.businessDate === getBusinessDate(now)
        ? `${t('explore.filters.tonight')} · ${day}`
        : capitalizeText(day)}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.tiny, marginBottom: -SPACING.tiny },
});
