import {
  type AskResult,
  type ListedVenue,
  MAX_ASK_RESULT_COUNT,
  splitSearchWords,
  VENUE_CATEGORIES,
} from '@cocuyo/core';
import { askRequestSchema, askResponseSchema } from '@cocuyo/core/schemas';
import {
  explainFilterMatch,
  explainKeywordMatch,
} from '@cocuyo/server/modules/search/explainMatch';
import { parseQuestion } from '@cocuyo/server/modules/search/parseQuestion';
import type { KeywordMatch, VenueSearch } from '@cocuyo/server/modules/search/rankVenues';
import type { FakeRoutePlugin } from '../dependencies';
import { listVenues, normalizeText } from '../venueQueries';

function findPhraseMatches(venue: ListedVenue, phrase: string): KeywordMatch[] {
  const candidates: KeywordMatch[] = [
    ...venue.tags.map((content) => ({ source: 'tag' as const, content, phrase })),
    { source: 'name', content: venue.name, phrase },
    { source: 'description', content: venue.description, phrase },
  ];
  return candidates.filter(({ content }) => ` ${normalizeText(content)} `.includes(` ${phrase} `));
}

function matchVenue(venue: ListedVenue, search: VenueSearch): AskResult | undefined {
  if (search.keywords.length === 0 && search.filters.size > 0) {
    return { venue, ...explainFilterMatch(venue, search) };
  }
  const [match] = search.keywords
    .flatMap(({ phrase, synonyms }) => [phrase, ...synonyms])
    .flatMap((phrase) => findPhraseMatches(venue, phrase));
  return match && { venue, ...explainKeywordMatch(match) };
}

export const askRoutes: FakeRoutePlugin = async (server, { store, clock }) => {
  server.post(
    '/ask',
    { schema: { body: askRequestSchema, response: { 200: askResponseSchema } } },
    ({ body: { text, city, lat, lng } }) => {
      const question = parseQuestion(splitSearchWords(text));
      const { filters } = question;
      const origin = lat === undefined || lng === undefined ? undefined : { lat, lng };
      const venueFilter = {
        ...origin,
        ...(filters.has('nearby') && origin ? { nearby: true } : { city }),
        category: VENUE_CATEGORIES.find((category) => filters.has(category)),
        openNow: filters.has('open_now'),
        period: filters.has('tonight') ? ('tonight' as const) : undefined,
      };
      const items = listVenues(store, venueFilter, clock.getNow())
        .flatMap((venue) => matchVenue(venue, { ...question, origin, areas: [] }) ?? [])
        .slice(0, MAX_ASK_RESULT_COUNT);
      return { items, needsLocation: filters.has('nearby') && !origin };
    },
  );
};
