import { formatInBogota, type Instant, parseBogotaDateTime, parseTypedAmount } from '@cocuyo/core';

// Each parser returns a value that the request's schema rejects (NaN or '') for unreadable text.

/** Parses pesos or a count as people type them: `85500`, `85.500`, `$ 85,500`. */
export function parseIntegerField(text: string): number {
  return parseTypedAmount(text) ?? NaN;
}

/** Parses `8`, `8.5` or `8,5 %` to basis points. */
export function parsePercentageField(text: string): number {
  const percentage = /^(\d{1,3}(?:[.,]\d{1,2})?)\s*%?$/.exec(text.trim())?.[1];
  return percentage ? Math.round(Number(percentage.replace(',', '.')) * 100) : NaN;
}

// Includes San Andrés and Providencia. A swapped pair or a missing minus sign falls outside it.
const COLOMBIA_BOUNDS = { south: -4.3, north: 13.6, west: -82, east: -66.8 };
const COORDINATES_PATTERN = /^\(?(-?\d+[.,]\d+)[,;\s]+(-?\d+[.,]\d+)\)?$/;

/** Parses a position in Colombia as map apps copy it: `4.6486, -74.0628` or `4,6486, -74,0628`. */
export function parseCoordinatesField(text: string): { lat: number; lng: number } {
  const numbers = COORDINATES_PATTERN.exec(text.trim().replaceAll('−', '-'))?.slice(1) ?? [];
  const [lat = NaN, lng = NaN] = numbers.map((number) => Number(number.replace(',', '.')));
  const { south, north, west, east } = COLOMBIA_BOUNDS;
  const isInColombia = lat >= south && lat <= north && lng >= west && lng <= east;
  return isInColombia ? { lat, lng } : { lat: NaN, lng: NaN };
}

/** Reads the value of a `datetime-local` input as Bogotá time, whatever the browser's zone. */
export function parseDateTimeField(value: string): string {
  const [, date, time] = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d)/.exec(value) ?? [];
  return date && time ? parseBogotaDateTime(date, time).toISOString() : '';
}

export function formatDateTimeField(instant: Instant): string {
  return formatInBogota(instant, "yyyy-MM-dd'T'HH:mm");
}
