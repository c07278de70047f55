import {
  type Coordinates,
  getEventPeriodEnd,
  getMinuteOfWeek,
  HOUR_MS,
  MAX_ASK_RESULT_COUNT,
  MINUTE_MS,
  NEARBY_RADIUS_METERS,
  SAME_CITY_RADIUS_METERS,
  VENUE_CATEGORIES,
} from '@cocuyo/core';
import { and, desc, eq, inArray, lte, or, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { type Area, isInAreas } from '../geocoding/areas';
import { type VenueRow, venues } from '../venues/tables';
import { hasEventInPeriod, isOpenNow, selectDistanceMeters } from '../venues/venueFilter';
import { lacksPhrases, selectKeywordMatches } from './keywordMatches';
import type { ParsedQuestion } from './parseQuestion';
import type { SearchSource } from './tables';

/** The night is the last twelve hours of the business date: 18:00 to 06:00. */
const NIGHT_DURATION_MS = 12 * HOUR_MS;

// A keyword that matches a tag scores 1.
const SAME_CITY_SCORE = 0.4;
const TONIGHT_EVENT_SCORE = 0.3;

export interface VenueSearch extends ParsedQuestion {
  areas: Pick<Area, 'type' | 'name'>[];
  origin: Coordinates | undefined;
}

export interface KeywordMatch {
  source: SearchSource;
  content: string;
  phrase: string;
}

export interface RankedVenue {
  venue: VenueRow;
  /** Absent if the question has only filters. */
  match?: KeywordMatch;
}

function isOpenTonight(now: Date): SQL {
  const endMs = getEventPeriodEnd('tonight', now).getTime();
  const startMs = Math.max(now.getTime(), endMs - NIGHT_DURATION_MS);
  const startMinute = getMinuteOfWeek(new Date(startMs));
  const endMinute = startMinute + Math.ceil((endMs - startMs) / MINUTE_MS);
  return sql`${venues.openMinutes} && int4range(${startMinute}, ${endMinute})`;
}

function matchesSearchFilters(search: VenueSearch, now: Date): SQL | undefined {
  const { filters, areas, origin, excludedPhrases } = search;
  const categories = VENUE_CATEGORIES.filter((category) => filters.has(category));
  return and(
    eq(venues.status, 'active'),
    isInAreas(areas),
    categories.length > 0 ? inArray(venues.category, categories) : undefined,
    // With `isNearby`, the planner expects one venue and does not use the text index.
    filters.has('nearby') && origin
      ? lte(selectDistanceMeters(origin), NEARBY_RADIUS_METERS)
      : undefined,
    filters.has('open_now') ? isOpenNow(now) : undefined,
    filters.has('tonight') ? or(isOpenTonight(now), hasEventInPeriod('tonight', now)) : undefined,
    excludedPhrases.length > 0 ? lacksPhrases(excludedPhrases) : undefined,
  );
}

function createSortOrder({ filters, origin }: VenueSearch, keywordScore: SQL, now: Date): SQL[] {
  const distanceMeters = origin ? selectDistanceMeters(origin) : sql`0::real`;
  const hasRequestedEvent = filters.has('tonight') ? hasEventInPeriod('tonight', now) : sql`false`;
  const score = sql`${keywordScore}
    + case when ${distanceMeters} < ${SAME_CITY_RADIUS_METERS} then ${SAME_CITY_SCORE}::real else 0 end
    + case when ${hasRequestedEvent} then ${TONIGHT_EVENT_SCORE}::real else 0 end`;
  return [desc(score), distanceMeters, sql`${venues.normalizedName}`, sql`${venues.id}`];
}

/** Returns the best venues for `search`: highest score first, then nearest, then by name. */
export function rankVenues(
  executor: Executor,
  search: VenueSearch,
  now: Date,
): Promise<RankedVenue[]> {
  const venueCondition = matchesSearchFilters(search, now);
  if (search.keywords.length === 0) {
    return executor
      .select({ venue: venues })
      .from(venues)
      .where(venueCondition)
      .orderBy(...createSortOrder(search, sql`0`, now))
      .limit(MAX_ASK_RESULT_COUNT);
  }

  return executor
    .select({
      venue: venues,
      match: {
        source: sql<SearchSource>`matches.source`,
        content: sql<string>`matches.content`,
        phrase: sql<string>`matches.phrase`,
      },
    })
    .from(venues)
    .innerJoin(
      sql`(${selectKeywordMatches(search, venueCondition, now)}) as matches`,
      sql`matches.venue_id = ${venues.id} and matches.is_sufficient`,
    )
    .orderBy(...createSortOrder(search, sql`matches.score`, now))
    .limit(MAX_ASK_RESULT_COUNT);
}
