import { type AskResult, type ListedVenue, splitSearchWords } from '@cocuyo/core';
import type { KeywordMatch, VenueSearch } from './rankVenues';

type Reason = Pick<AskResult, 'reason' | 'reasonCode'>;

/** Gives the words of the normalized `phrase` the accents that they have in `text`. */
function restoreAccents(phrase: string, text: string): string {
  const textWords = text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return phrase
    .split(' ')
    .map((word) => textWords.find((textWord) => splitSearchWords(textWord)[0] === word) ?? word)
    .join(' ');
}

export function explainKeywordMatch(match: KeywordMatch, { keywords }: VenueSearch): Reason {
  const { source, content, keywordIndex } = match;
  const keyword = keywords[keywordIndex];
  // A description is too long for a tag, so the keyword stands for it.
  const reason =
    source === 'description' && keyword ? restoreAccents(keyword.phrase, content) : content;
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
