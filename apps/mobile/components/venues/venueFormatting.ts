import {
  calculateDistanceMeters,
  type Coordinates,
  DAY_MS,
  formatBogotaTime,
  formatInBogota,
  formatInteger,
  type Language,
  type OpeningHours,
  type OpenStatus,
  type Venue,
  type VenueCategory,
} from '@cocuyo/core';
import { localizeDecimal, type Translator } from '../../locales';
import type { IconName } from '../ui';

const NO_BREAK_SPACE = '\u00a0';

export const VENUE_CATEGORY_ICONS: Record<VenueCategory, IconName> = {
  club: 'music',
  bar: 'glass-cocktail',
  restaurant: 'silverware-fork-knife',
};

/** `Chapinero, Bogotá` */
export function formatVenueArea({
  neighborhood,
  city,
}: Pick<Venue, 'neighborhood' | 'city'>): string {
  return neighborhood ? `${neighborhood}, ${city}` : city;
}

/** `Club · Chapinero · 450 m` */
export function joinDetails(details: (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** `450 m`, `2.4 km` or `240 km` */
export function formatDistance(
  origin: Coordinates,
  destination: Coordinates,
  language: Language,
): string {
  const meters = Math.round(calculateDistanceMeters(origin, destination) / 10) * 10;
  if (meters < 1_000) return `${meters}${NO_BREAK_SPACE}m`;
  if (meters >= 10_000)
    return `${formatInteger(Math.round(meters / 1_000), language)}${NO_BREAK_SPACE}km`;
  const kilometers = (meters / 1_000).toFixed(1);
  return `${localizeDecimal(kilometers, language)}${NO_BREAK_SPACE}km`;
}

/** Returns the shifts that start on `day`, earliest first, as `20:00 – 03:00`. */
export function formatShifts(hours: OpeningHours[], day: number): string[] {
  const shifts = hours.filter((shift) => shift.day === day);
  return shifts.map(({ open, close }) => `${open} – ${close}`).sort();
}

export function formatOpenStatus(
  status: OpenStatus,
  now: Date,
  { t, language }: Translator,
): string {
  switch (status.state) {
    case 'no_hours':
      return t('venues.noHours');
    case 'always_open':
      return t('venues.alwaysOpen');
    case 'open':
      return status.closesAt.getTime() - now.getTime() <= DAY_MS
        ? t('venues.openUntil', { time: formatBogotaTime(status.closesAt) })
        : t('venues.openUntilDay', {
            dayAndTime: formatInBogota(status.closesAt, 'EEE HH:mm', language),
          });
    case 'closed':
      return formatInBogota(status.opensAt, 'MM-dd') === formatInBogota(now, 'MM-dd')
        ? t('venues.opensAt', { time: formatBogotaTime(status.opensAt) })
        : t('venues.opensOnDay', {
            dayAndTime: formatInBogota(status.opensAt, 'EEE HH:mm', language),
          });
  }
}
