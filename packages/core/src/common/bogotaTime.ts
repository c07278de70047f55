import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { Language } from './language';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Colombia has no daylight saving, and Hermes may lack the Intl data that named zones need.
export const BOGOTA_OFFSET = '-05:00';
const BOGOTA_OFFSET_MS = -5 * HOUR_MS;
const BUSINESS_DATE_START_MS = 6 * HOUR_MS;

const DATE_LOCALES = { es, en: enUS };
const DAY_PATTERNS: Record<Language, string> = { es: "EEEE d 'de' MMM", en: 'EEEE, MMM d' };

/** A `Date` or an ISO 8601 timestamp. */
export type Instant = Date | string;

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

/** Returns a date whose local getters (`getHours`, `getDay`) read Bogotá's wall clock. */
export function toBogotaWallClock(instant: Instant): Date {
  return new UTCDateMini(toEpochMs(instant) + BOGOTA_OFFSET_MS);
}

/** Converts a Bogotá `date` (`yyyy-MM-dd`) and `time` (`HH:mm`) to an instant. */
export function parseBogotaDateTime(date: string, time: string): Date {
  return new Date(`${date}T${time}:00${BOGOTA_OFFSET}`);
}

/** Formats `instant` in Bogotá time with a date-fns `pattern`. */
export function formatInBogota(
  instant: Instant,
  pattern: string,
  language: Language = 'en',
): string {
  return format(toBogotaWallClock(instant), pattern, { locale: DATE_LOCALES[language] });
}

/** `22:00` */
export function formatBogotaTime(instant: Instant): string {
  return formatInBogota(instant, 'HH:mm');
}

/** `Friday, Jan 8` or `viernes 8 de ene` */
export function formatBogotaDay(instant: Instant, language: Language): string {
  return formatInBogota(instant, DAY_PATTERNS[language], language);
}

/** `Friday, Jan 8 · 22:00` */
export function formatBogotaDateTime(instant: Instant, language: Language): string {
  return `${formatBogotaDay(instant, language)} · ${formatBogotaTime(instant)}`;
}

/** Returns the `yyyy-MM-dd` business date, which runs from 06:00 to 06:00 in Bogotá. */
export function getBusinessDate(instant: Instant): string {
  const shiftedMs = toEpochMs(instant) + BOGOTA_OFFSET_MS - BUSINESS_DATE_START_MS;
  return new Date(shiftedMs).toISOString().slice(0, 10);
}

/** Returns the interval of `businessDate`: `start` is inclusive and `end` is exclusive. */
export function getBusinessDateInterval(businessDate: string): { start: Date; end: Date } {
  const startMs = parseBogotaDateTime(businessDate, '00:00').getTime() + BUSINESS_DATE_START_MS;
  return { start: new Date(startMs), end: new Date(startMs + DAY_MS) };
}

export function addBusinessDates(businessDate: string, dayCount: number): string {
  const { start } = getBusinessDateInterval(businessDate);
  return getBusinessDate(new Date(start.getTime() + dayCount * DAY_MS));
}
