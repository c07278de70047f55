import {
  type Coordinates,
  type EventPeriod,
  getEventPeriodEnd,
  getMinuteOfWeek,
  NEARBY_RADIUS_METERS,
  type VenueListQuery,
} from '@cocuyo/core';
import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import { events } from '../events/tables';
import { venues } from './tables';

export function normalizeSearchText(text: string): SQL {
  return sql`normalize_search_text(${text})`;
}

export function getOrigin({ lat, lng }: Partial<Coordinates>): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

function toEarthPosition({ lat, lng }: Coordinates): SQL {
  return sql`to_earth_position(${lat}, ${lng})`;
}

/** The straight line through the Earth: under a millimeter shorter than the surface at 3 km. */
export function selectDistanceMeters(origin: Coordinates): SQL<number> {
  return sql`(${venues.position} <-> ${toEarthPosition(origin)})`;
}

export function isNearby(origin: Coordinates): SQL {
  // The bounding cube is what the index can search.
  return sql`(
    ${venues.position} <@ cube_enlarge(${toEarthPosition(origin)}, ${NEARBY_RADIUS_METERS}, 3)
    and ${selectDistanceMeters(origin)} <= ${NEARBY_RADIUS_METERS}
  )`;
}

export function isOpenNow(now: Date): SQL {
  return sql`${venues.openMinutes} @> ${getMinuteOfWeek(now)}::integer`;
}

/** The condition on `events`: scheduled, not ended and, if a `period` is given, within it. */
export function isListedEvent(now: Date, period?: EventPeriod): SQL | undefined {
  return and(
    eq(events.status, 'scheduled'),
    gt(events.endsAt, now),
    period && lt(events.startsAt, getEventPeriodEnd(period, now)),
  );
}

export function hasEventInPeriod(period: EventPeriod, now: Date): SQL {
  return sql`exists (
    select from ${events} where ${events.venueId} = ${venues.id} and ${isListedEvent(now, period)}
  )`;
}

/** The condition on `venues` for every filter of `query` except `period`. */
export function matchVenueFilter(query: VenueListQuery, now: Date): SQL | undefined {
  const { name, category, city, neighborhood, openNow, acceptsReservations, nearby } = query;
  const origin = getOrigin(query);
  return and(
    eq(venues.status, 'active'),
    name
      ? sql`${venues.normalizedName} like '%' || ${normalizeSearchText(name)} || '%'`
      : undefined,
    category ? eq(venues.category, category) : undefined,
    city ? eq(venues.normalizedCity, normalizeSearchText(city)) : undefined,
    neighborhood ? eq(venues.normalizedNeighborhood, normalizeSearchText(neighborhood)) : undefined,
    openNow ? isOpenNow(now) : undefined,
    acceptsReservations ? eq(venues.acceptsReservations, true) : undefined,
    nearby && origin ? isNearby(origin) : undefined,
  );
}
