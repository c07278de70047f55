import {
  type AskRequest,
  type AskResponse,
  MAX_ASK_RESULT_COUNT,
  splitSearchWords,
} from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import type { Dependencies } from '../../dependencies';
import { extractAreas, listAreas } from '../geocoding/areas';
import { attachTonightEvents } from '../venues/listVenues';
import { venues } from '../venues/tables';
import { normalizeSearchText } from '../venues/venueFilter';
import { correctSpelling } from './correctSpelling';
import { explainFilterMatch, explainKeywordMatch } from './explainMatch';
import { parseQuestion } from './parseQuestion';
import { type RankedVenue, rankVenues, type VenueSearch } from './rankVenues';
import { resolveLocation } from './resolveLocation';

async function createSearch(executor: Executor, request: AskRequest): Promise<VenueSearch> {
  const [words, areas] = await Promise.all([
    correctSpelling(executor, splitSearchWords(request.text)),
    listAreas(executor),
  ]);
  const { namedAreas, remainingWords } = extractAreas(words, areas);
  return resolveLocation(parseQuestion(remainingWords), namedAreas, request);
}

function isEmptySearch({ keywords, filters, areas, excludedPhrases }: VenueSearch): boolean {
  return [...keywords, ...filters, ...areas, ...excludedPhrases].length === 0;
}

/** A "salsa bar" can be a club and a "sushi bar" a restaurant, so bar and club are preferences. */
async function findVenues(
  executor: Executor,
  search: VenueSearch,
  now: Date,
): Promise<RankedVenue[]> {
  const { filters, keywords } = search;
  const results = await rankVenues(executor, search, now);
  const relaxedFilters = new Set([...filters].filter((name) => name !== 'bar' && name !== 'club'));
  if (results.length > 0 || keywords.length === 0 || relaxedFilters.size === filters.size) {
    return results;
  }
  return rankVenues(executor, { ...search, filters: relaxedFilters }, now);
}

/** A venue's full name finds it even if the name reads as filters, like "Club Chapinero". */
async function findVenuesByName(executor: Executor, text: string): Promise<RankedVenue[]> {
  const rows = await executor
    .select()
    .from(venues)
    .where(and(eq(venues.status, 'active'), eq(venues.normalizedName, normalizeSearchText(text))))
    .limit(MAX_ASK_RESULT_COUNT);
  return rows.map((venue) => ({
    venue,
    match: { source: 'name', content: venue.name, phrase: text },
  }));
}

export async function answerQuestion(
  { database, clock }: Dependencies,
  request: AskRequest,
): Promise<AskResponse> {
  const now = clock.getNow();
  const search = await createSearch(database, request);
  const [namedResults, rankedResults] = await Promise.all([
    findVenuesByName(database, request.text),
    isEmptySearch(search) ? [] : findVenues(database, search, now),
  ]);

  // A Map keeps the first position of a venue that is in both lists.
  const resultsByVenueId = new Map(
    [...namedResults, ...rankedResults].map((result) => [result.venue.id, result]),
  );
  const venueRows = [...resultsByVenueId.values()].map(({ venue }) => venue);
  const listedVenues = await attachTonightEvents(
    database,
    venueRows.slice(0, MAX_ASK_RESULT_COUNT),
    now,
  );

  const items = listedVenues.map((venue) => {
    const match = resultsByVenueId.get(venue.id)?.match;
    const reason = match ? explainKeywordMatch(match) : explainFilterMatch(venue, search);
    return { venue, ...reason };
  });
  return { items, needsLocation: search.filters.has('nearby') && !search.origin };
}
