import type { FilterName } from './lexicon/controlPhrases';
import { findMeaning, listSynonyms, type Meaning, splitPhrases } from './lexicon/lexicon';

const MAX_PHRASE_WORD_COUNT = 3;

export interface Keyword {
  /** `plain` is a word that the lexicon does not have. */
  type: 'specific' | 'generic' | 'plain';
  phrase: string;
  synonyms: string[];
  relatedPhrases: string[];
}

export interface ParsedQuestion {
  filters: Set<FilterName>;
  keywords: Keyword[];
  excludedPhrases: string[];
}

interface Token {
  phrase: string;
  meaning: Meaning | undefined;
}

/** Splits `words` into the longest phrases that the lexicon has, and single other words. */
function tokenizeWords(words: string[]): Token[] {
  for (let wordCount = Math.min(MAX_PHRASE_WORD_COUNT, words.length); wordCount > 0; wordCount--) {
    const phrase = words.slice(0, wordCount).join(' ');
    const meaning = findMeaning(phrase);
    if (meaning || wordCount === 1) {
      return [{ phrase, meaning }, ...tokenizeWords(words.slice(wordCount))];
    }
  }
  return [];
}

function toKeyword({ phrase, meaning }: Token): Keyword | undefined {
  if (!meaning) {
    return { type: 'plain', phrase, synonyms: [], relatedPhrases: [] };
  }
  if (!('concept' in meaning)) {
    return undefined;
  }
  return {
    type: meaning.type,
    phrase,
    synonyms: splitPhrases(meaning.concept.synonyms),
    relatedPhrases: splitPhrases(meaning.concept.related).flatMap(listSynonyms),
  };
}

/** Sorts normalized `words` into filters, keywords and negated keywords, and drops fillers. */
export function parseQuestion(words: string[]): ParsedQuestion {
  const question: ParsedQuestion = { filters: new Set(), keywords: [], excludedPhrases: [] };
  const tokens = tokenizeWords(words);

  for (const [index, token] of tokens.entries()) {
    const isNegated = tokens[index - 1]?.meaning?.type === 'negation';
    const keyword = toKeyword(token);
    if (keyword && isNegated) {
      question.excludedPhrases.push(keyword.phrase, ...keyword.synonyms);
    } else if (keyword) {
      question.keywords.push(keyword);
    } else if (token.meaning?.type === 'filter' && !isNegated) {
      question.filters.add(token.meaning.filterName);
    }
  }
  return question;
}
