import {
  type AdmissionContext,
  DOOR_OPEN_LEAD_HOURS,
  getBusinessDate,
  getBusinessDateInterval,
} from '@cocuyo/core';
import { addHours } from 'date-fns/addHours';
import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import { events } from '../events/tables';

/**
 * Matches the venue's events whose door is open now or opens before the business date ends. That
 * includes an event of the previous business date that runs past 06:00.
 */
export function matchDoorEvents({ staffVenueId, now }: AdmissionContext): SQL | undefined {
  const { end } = getBusinessDateInterval(getBusinessDate(now));
  return and(
    eq(events.venueId, staffVenueId),
    gt(events.endsAt, now),
    lt(events.startsAt, addHours(end, DOOR_OPEN_LEAD_HOURS)),
  );
}
