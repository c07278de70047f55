import { type AskRequest, normalizePhrase } from '@cocuyo/core';
import type { Area } from '../geocoding/areas';
import { getOrigin } from '../venues/venueFilter';
import type { ParsedQuestion } from './parseQuestion';
import type { VenueSearch } from './rankVenues';

/** Several cities can have a neighborhood of one name, so those in `city` take precedence. */
function selectNeighborhoods(namedAreas: Area[], city: string | undefined): Area[] {
  const neighborhoods = namedAreas.filter(({ type }) => type === 'neighborhood');
  const cityNeighborhoods = neighborhoods.filter(
    (neighborhood) => normalizePhrase(neighborhood.city) === normalizePhrase(city ?? ''),
  );
  return cityNeighborhoods.length > 0 ? cityNeighborhoods : neighborhoods;
}

/** Decides where to search: in or near `namedAreas`, near the guest, or in `request.city`. */
export function resolveLocation(
  question: ParsedQuestion,
  namedAreas: Area[],
  request: AskRequest,
): VenueSearch {
  const origin = getOrigin(request);
  const isNearbyRequested = question.filters.has('nearby');
  if (namedAreas.length === 0) {
    const city = isNearbyRequested && origin ? undefined : request.city;
    return { ...question, origin, areas: city ? [{ type: 'city', name: city }] : [] };
  }

  const namedCities = namedAreas.filter(({ type }) => type === 'city');
  const neighborhoods = selectNeighborhoods(namedAreas, namedCities[0]?.name ?? request.city);
  if (isNearbyRequested && neighborhoods[0]) {
    return { ...question, origin: neighborhoods[0], areas: [] };
  }

  const cities = (namedCities.length > 0 ? namedCities : neighborhoods).map(({ city }) => ({
    type: 'city' as const,
    name: city,
  }));
  // "Near Cali" does not mean near the guest.
  const filters = new Set([...question.filters].filter((filterName) => filterName !== 'nearby'));
  return { ...question, filters, origin, areas: [...cities, ...neighborhoods] };
}
