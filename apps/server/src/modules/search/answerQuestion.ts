import { type AskRequest, type AskResponse, splitSearchWords } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import type { Dependencies } from '../../dependencies';
import { extractAreas, listAreas } from '../geocoding/areas';
import { attachTonightEvents } from '../venues/listVenues';
import { venues } from '../venues/tables';
import { getOrigin, normalizeSearchText } from '../venues/venueFilter';
import { correctSpelling } from './correctSpelling';
import { explainFilterMatch, explainKeywordMatch } from './explainMatch';
import { parseQuestion } from './parseQuestion';
import { MAX_RESULT_COUNT, type RankedVenue, rankVenues, type VenueSearch } from './rankVenues';

async function createSearch(executor: Executor, request: AskRequest): Promise<VenueSearch> {
  const [words, areas] = await Promise.all([
    correctSpelling(executor, splitSearchWords(request.text)),
    listAreas(executor),
  ]);
  const { namedAreas, remainingWords } = extractAreas(words, areas);
  const question = parseQuestion(remainingWords);
  const origin = getOrigin(request);

  // "Open tonight" does not mean open now.
  if (question.filters.has('tonight')) {
    question.filters.delete('open_now');
  }
  // "Near Usaquén" does not mean near the guest.
  if (namedAreas.length > 0) {
    question.filters.delete('nearby');
  }
  return { ...question, areas: namedAreas, origin };
}

function isEmptySearch({ keywords, filters, areas, excludedPhrases }: VenueSearch): boolean {
  return [...keywords, ...filters, ...areas, ...excludedPhrases].length === 0;
}

function applyDefaultCity(search: VenueSearch, city: string | undefined): VenueSearch {
  const hasLocation = search.areas.length > 0 || (search.filters.has('nearby') && search.origin);
  return city && !hasLocation ? { ...search, areas: [{ type: 'city', name: city }] } : search;
}

/** People call a salsa club a "salsa bar", so either word finds both if it finds nothing alone. */
async function findVenues(
  executor: Executor,
  search: VenueSearch,
  now: Date,
): Promise<RankedVenue[]> {
  const { filters, keywords } = search;
  const results = await rankVenues(executor, search, now);
  if (results.length > 0 || keywords.length === 0 || filters.has('bar') === filters.has('club')) {
    return results;
  }
  return rankVenues(executor, { ...search, filters: new Set([...filters, 'bar', 'club']) }, now);
}

/** A venue's full name finds it even if the name reads as filters, like "Club Chapinero". */
async function findVenuesByName(executor: Executor, text: string): Promise<RankedVenue[]> {
  const rows = await executor
    .select()
    .from(venues)
    .where(and(eq(venues.status, 'active'), eq(venues.normalizedName, normalizeSearchText(text))))
    .limit(MAX_RESULT_COUNT);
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
    isEmptySearch(search) ? [] : findVenues(database, applyDefaultCity(search, request.city), now),
  ]);

  // A Map keeps the first position of a venue that is in both lists.
  const resultsByVenueId = new Map(
    [...namedResults, ...rankedResults].map((result) => [result.venue.id, result]),
  );
  const venueRows = [...resultsByVenueId.values()].map(({ venue }) => venue);
  const listedVenues = await attachTonightEvents(
    database,
    venueRows.slice(0, MAX_RESULT_COUNT),
    now,
  );

  const items = listedVenues.map((venue) => {
    const match = resultsByVenueId.get(venue.id)?.match;
    const reason = match ? explainKeywordMatch(match) : explainFilterMatch(venue, search);
    return { venue, ...reason };
  });
  return { items, needsLocation: search.filters.has('nearby') && !search.origin };
}
