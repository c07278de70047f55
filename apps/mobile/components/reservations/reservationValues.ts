import {
  formatBogotaTime,
  formatInBogota,
  getOpenStatus,
  getReservationTimeError,
  HOUR_MS,
  type Instant,
  MAX_RESERVATION_NOTE_LENGTH,
  MINUTE_MS,
  type OpeningHours,
  parseBogotaDateTime,
} from '@cocuyo/core';
import { type AnyObjectSchema, object, string } from 'yup';
import type { Translator } from '../../locales';

const DEFAULT_PARTY_SIZE = 2;
const SLOT_MS = 30 * MINUTE_MS;

/** `date` is `yyyy-MM-dd` and `time` is `HH:mm`, both in Bogotá. */
export interface ReservationValues {
  date: string;
  time: string;
  partySize: number;
  note: string;
}

export function splitDateTime(instant: Instant): Pick<ReservationValues, 'date' | 'time'> {
  return { date: formatInBogota(instant, 'yyyy-MM-dd'), time: formatBogotaTime(instant) };
}

/** Suggests the first half hour that is an hour away or, if closed then, the next opening time. */
export function createDefaultValues(hours: OpeningHours[], now: Date): ReservationValues {
  const firstSlot = new Date(Math.ceil((now.getTime() + HOUR_MS) / SLOT_MS) * SLOT_MS);
  const status = getOpenStatus(hours, firstSlot);
  const dateTime = status.state === 'closed' ? status.opensAt : firstSlot;
  return { ...splitDateTime(dateTime), partySize: DEFAULT_PARTY_SIZE, note: '' };
}

export function createReservationSchema(
  hours: OpeningHours[],
  now: Date,
  t: Translator['t'],
): AnyObjectSchema {
  return object({
    time: string().test((time = '', { parent, createError }) => {
      const errorCode = getReservationTimeError(hours, parseBogotaDateTime(parent.date, time), now);
      return !errorCode || createError({ message: t(`reservations.timeErrors.${errorCode}`) });
    }),
    note: string()
      .trim()
      .max(
        MAX_RESERVATION_NOTE_LENGTH,
        t('reservations.noteTooLong', { length: MAX_RESERVATION_NOTE_LENGTH }),
      ),
  });
}
