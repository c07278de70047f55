import {
  addBusinessDates,
  getBusinessDate,
  getBusinessDateInterval,
  type Instant,
  toEpochMs,
} from '../common/bogotaTime';

export const EVENT_PERIODS = ['tonight', 'this_week'] as const;
export type EventPeriod = (typeof EVENT_PERIODS)[number];

const BUSINESS_DATE_COUNTS: Record<EventPeriod, number> = { tonight: 1, this_week: 7 };

/** A period has the events that have not ended and that start before this instant. */
export function getEventPeriodEnd(period: EventPeriod, now: Date): Date {
  const lastBusinessDate = addBusinessDates(getBusinessDate(now), BUSINESS_DATE_COUNTS[period] - 1);
  return getBusinessDateInterval(lastBusinessDate).end;
}

/** Returns the business date under which an event is listed: the current one once it has started. */
export function getListingBusinessDate(event: { startsAt: Instant }, now: Date): string {
  return getBusinessDate(toEpochMs(event.startsAt) < now.getTime() ? now : event.startsAt);
}
