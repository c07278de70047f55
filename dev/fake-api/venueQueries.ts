import {
  calculateDistanceMeters,
  type EventPeriod,
  getEventPeriodEnd,
  hasEventEnded,
  isOpenAt,
  type ListedVenue,
  NEARBY_RADIUS_METERS,
  splitSearchWords,
  toEpochMs,
  type Venue,
  type VenueEvent,
  type VenueListQuery,
} from '@cocuyo/core';
import type { FakeStore } from './FakeStore';

type VenueFilter = Partial<VenueListQuery>;

export function normalizeText(text: string): string {
  return splitSearchWords(text).join(' ');
}

/** Without coordinates every venue is at distance 0. */
function getDistanceMeters(venue: Venue, { lat, lng }: VenueFilter): number {
  return lat === undefined || lng === undefined ? 0 : calculateDistanceMeters({ lat, lng }, venue);
}

function matchesFilter(venue: Venue, filter: VenueFilter, now: Date): boolean {
  const { name, category, city, neighborhood, openNow, acceptsReservations, nearby } = filter;
  return (
    (!name || normalizeText(venue.name).includes(normalizeText(name))) &&
    (!category || venue.category === category) &&
    (!city || normalizeText(venue.city) === normalizeText(city)) &&
    (!neighborhood || normalizeText(venue.neighborhood) === normalizeText(neighborhood)) &&
    (!openNow || isOpenAt(venue.hours, now)) &&
    (!acceptsReservations || venue.acceptsReservations) &&
    (!nearby || getDistanceMeters(venue, filter) <= NEARBY_RADIUS_METERS)
  );
}

/** Lists the events that have not ended, earliest first. */
export function listEvents(store: FakeStore, now: Date, period?: EventPeriod): VenueEvent[] {
  return store.events
    .filter((event) => event.status === 'scheduled' && !hasEventEnded(event, now))
    .filter((event) => !period || new Date(event.startsAt) < getEventPeriodEnd(period, now))
    .sort((first, second) => toEpochMs(first.startsAt) - toEpochMs(second.startsAt));
}

/** Lists the venues that match `filter`, by distance and then by name. */
export function listVenues(store: FakeStore, filter: VenueFilter, now: Date): ListedVenue[] {
  function findEvent(venue: Venue, period: EventPeriod): VenueEvent | undefined {
    return listEvents(store, now, period).find((event) => event.venueId === venue.id);
  }

  return store.venues
    .filter((venue) => venue.status === 'active' && matchesFilter(venue, filter, now))
    .filter((venue) => !filter.period || findEvent(venue, filter.period))
    .map((venue) => ({ ...venue, tonightEvent: findEvent(venue, 'tonight') ?? null }))
    .sort(
      (first, second) =>
        getDistanceMeters(first, filter) - getDistanceMeters(second, filter) ||
        first.name.localeCompare(second.name),
    );
}
