import { normalizePhrase, splitSearchWords } from '@cocuyo/core';
import type { Concept } from './concept';
import {
  FILLER_PHRASES,
  FILLER_WORDS,
  FILTER_PHRASES,
  type FilterName,
  NEGATION_PHRASES,
} from './controlPhrases';
import { DRINK_CONCEPTS, FOOD_CONCEPTS } from './menuConcepts';
import { ARTIST_CONCEPTS, MUSIC_CONCEPTS } from './musicConcepts';
import { AMENITY_CONCEPTS, ATMOSPHERE_CONCEPTS, GENERIC_CONCEPTS } from './outingConcepts';

export const MAX_PHRASE_WORD_COUNT = 3;

export type Meaning =
  | { type: 'filler' | 'negation' }
  | { type: 'filter'; filterName: FilterName }
  | { type: 'specific' | 'generic'; concept: Concept };

const SPECIFIC_CONCEPTS = [
  ...MUSIC_CONCEPTS,
  ...ARTIST_CONCEPTS,
  ...DRINK_CONCEPTS,
  ...FOOD_CONCEPTS,
  ...ATMOSPHERE_CONCEPTS,
  ...AMENITY_CONCEPTS,
];

export const DEFINITIONS: (Meaning & { phraseList: string })[] = [
  { type: 'filler', phraseList: splitSearchWords(FILLER_WORDS).join() },
  { type: 'filler', phraseList: FILLER_PHRASES },
  { type: 'negation', phraseList: NEGATION_PHRASES },
  ...Object.entries(FILTER_PHRASES).map(([filterName, phraseList]) => ({
    type: 'filter' as const,
    filterName: filterName as FilterName,
    phraseList,
  })),
  ...GENERIC_CONCEPTS.map((concept) => ({
    type: 'generic' as const,
    concept,
    phraseList: concept.synonyms,
  })),
  ...SPECIFIC_CONCEPTS.map((concept) => ({
    type: 'specific' as const,
    concept,
    phraseList: concept.synonyms,
  })),
];

/** Splits a comma-separated list into normalized phrases. */
export function splitPhrases(phraseList = ''): string[] {
  const phrases = phraseList.split(',').map(normalizePhrase);
  return phrases.filter((phrase) => phrase !== '');
}

/** Removes plural and gender endings, as the SQL function stem_search_text does. */
export function stemPhrase(phrase: string): string {
  return phrase.replace(/(?<=[a-z]{4})((?<!y)[ao]s?|(?<!i)es?|s)\b/g, '');
}

const MEANINGS_BY_STEM = new Map<string, Meaning>(
  DEFINITIONS.flatMap((definition) =>
    splitPhrases(definition.phraseList).map((phrase) => [stemPhrase(phrase), definition]),
  ),
);

/** The words to which a typo can be corrected: concepts first, fillers last. */
export const LEXICON_WORDS = DEFINITIONS.filter(({ type }) => type !== 'negation')
  .flatMap(({ phraseList }) => splitSearchWords(phraseList))
  .toReversed();

export function findMeaning(phrase: string): Meaning | undefined {
  return MEANINGS_BY_STEM.get(stemPhrase(phrase));
}

/** Returns the synonyms of `phrase`, or only `phrase` if it belongs to no concept. */
export function listSynonyms(phrase: string): string[] {
  const meaning = findMeaning(phrase);
  return meaning && 'concept' in meaning ? splitPhrases(meaning.concept.synonyms) : [phrase];
}
