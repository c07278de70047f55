import { type Instant, MINUTE_MS, toBogotaWallClock, toEpochMs } from '../common/bogotaTime';
import type { OpeningHours } from './schemas';

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

export type OpenStatus =
  | { state: 'always_open' }
  | { state: 'open'; closesAt: Date }
  | { state: 'closed'; opensAt: Date }
  | { state: 'no_hours' };

interface Shift {
  startMinuteOfWeek: number;
  durationMinutes: number;
}

/** Returns the minutes since 00:00 on Sunday in Bogotá. */
export function getMinuteOfWeek(instant: Instant): number {
  const wallClock = toBogotaWallClock(instant);
  return wallClock.getDay() * DAY_MINUTES + wallClock.getHours() * 60 + wallClock.getMinutes();
}

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function toShift({ day, open, close }: OpeningHours): Shift {
  const openMinute = parseMinuteOfDay(open);
  const closeMinute = parseMinuteOfDay(close) + (close <= open ? DAY_MINUTES : 0);
  return {
    startMinuteOfWeek: day * DAY_MINUTES + openMinute,
    durationMinutes: closeMinute - openMinute,
  };
}

/** Counts forward from `startMinute` to `endMinute`, wrapping from Saturday into Sunday. */
function countMinutesBetween(startMinute: number, endMinute: number): number {
  return (endMinute - startMinute + WEEK_MINUTES) % WEEK_MINUTES;
}

/** Returns the minutes left in the shift that covers `minuteOfWeek`, or 0 if none does. */
function getRemainingShiftMinutes(shifts: Shift[], minuteOfWeek: number): number {
  const remainingMinutes = shifts.map(
    (shift) => shift.durationMinutes - countMinutesBetween(shift.startMinuteOfWeek, minuteOfWeek),
  );
  return Math.max(0, ...remainingMinutes);
}

/** Follows adjoining and overlapping shifts, for at most one week. */
function countMinutesUntilClosing(shifts: Shift[], minuteOfWeek: number): number {
  let minuteCount = 0;
  while (minuteCount < WEEK_MINUTES) {
    const remainingMinutes = getRemainingShiftMinutes(shifts, minuteOfWeek + minuteCount);
    if (remainingMinutes === 0) {
      break;
    }
    minuteCount += remainingMinutes;
  }
  return minuteCount;
}

function addToStartOfMinute(instant: Instant, minuteCount: number): Date {
  return new Date((Math.floor(toEpochMs(instant) / MINUTE_MS) + minuteCount) * MINUTE_MS);
}

/** A shift includes its opening minute and excludes its closing minute. */
export function isOpenAt(hours: OpeningHours[], instant: Instant): boolean {
  return getRemainingShiftMinutes(hours.map(toShift), getMinuteOfWeek(instant)) > 0;
}

export function getOpenStatus(hours: OpeningHours[], now: Instant): OpenStatus {
  if (hours.length === 0) {
    return { state: 'no_hours' };
  }
  const shifts = hours.map(toShift);
  const minuteOfWeek = getMinuteOfWeek(now);

  const minutesUntilClosing = countMinutesUntilClosing(shifts, minuteOfWeek);
  if (minutesUntilClosing >= WEEK_MINUTES) {
    return { state: 'always_open' };
  }
  if (minutesUntilClosing > 0) {
    return { state: 'open', closesAt: addToStartOfMinute(now, minutesUntilClosing) };
  }

  const minutesUntilOpening = Math.min(
    ...shifts.map((shift) => countMinutesBetween(minuteOfWeek, shift.startMinuteOfWeek)),
  );
  return { state: 'closed', opensAt: addToStartOfMinute(now, minutesUntilOpening) };
}
