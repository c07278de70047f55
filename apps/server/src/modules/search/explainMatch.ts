import { type AskResult, type ListedVenue, normalizePhrase } from '@cocuyo/core';
import { stemPhrase } from './lexicon/lexicon';
import type { KeywordMatch, VenueSearch } from './rankVenues';

type Reason = Pick<AskResult, 'reason' | 'reasonCode'>;

/** Returns the normalized `phrase` as `text` spells it, with its accents and endings. */
function findSpelling(phrase: string, text: string): string {
  const textWords = text.match(/[\p{L}\p{N}]+/gu) ?? [];
  const spellingsByStem = new Map(
    textWords.map((word) => [stemPhrase(normalizePhrase(word)), word]),
  );
  return phrase
    .split(' ')
    .map((word) => spellingsByStem.get(stemPhrase(word)) ?? word)
    .join(' ');
}

export function explainKeywordMatch({ source, content, phrase }: KeywordMatch): Reason {
  // A description is too long for a tag, so only its matching words are shown.
  const reason = source === 'description' ? findSpelling(phrase, content) : content;
  return { reasonCode: source, reason };
}

/** Explains a result of a question without keywords by its most informative filter. */
export function explainFilterMatch(venue: ListedVenue, { filters, origin }: VenueSearch): Reason {
  if (filters.has('tonight')) {
    return venue.tonightEvent
      ? { reasonCode: 'event', reason: venue.tonightEvent.title }
      : { reasonCode: 'open_tonight', reason: 'Open tonight' };
  }
  if (filters.has('nearby') && origin) {
    return { reasonCode: 'nearby', reason: 'Nearby' };
  }
  if (filters.has('open_now')) {
    return { reasonCode: 'open_now', reason: 'Open now' };
  }
  return filters.has(venue.category)
    ? { reasonCode: 'category', reason: venue.category }
    : { reasonCode: 'area', reason: venue.neighborhood || venue.city };
}
