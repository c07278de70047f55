import { VENUE_CATEGORIES } from '@cocuyo/core';
import { type FilterName, NEGATION_LINK_PHRASES } from './lexicon/controlPhrases';
import {
  findMeaning,
  listSynonyms,
  MAX_PHRASE_WORD_COUNT,
  type Meaning,
  splitPhrases,
} from './lexicon/lexicon';

const NEGATION_LINKS = new Set(splitPhrases(NEGATION_LINK_PHRASES));
const DISJUNCTIONS = new Set(['or', 'o']);

// A single letter, a party size or a time of day: "q", "6", "9pm", and both parts of "10:30".
const FILLER_PATTERN = /^([a-z]|([01]?\d|20|30)(am|pm)?)$/;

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
    return FILLER_PATTERN.test(phrase)
      ? undefined
      : { type: 'plain', phrase, synonyms: [], relatedPhrases: [] };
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

/** A negation extends over linking words ("don't play techno") and disjunctions ("or house"). */
function isNegated(tokens: Token[], index: number): boolean {
  const previousToken = tokens[index - 1];
  if (!previousToken) {
    return false;
  }
  if (NEGATION_LINKS.has(previousToken.phrase)) {
    return isNegated(tokens, index - 1);
  }
  if (DISJUNCTIONS.has(previousToken.phrase)) {
    return isNegated(tokens, index - 2);
  }
  return previousToken.meaning?.type === 'negation';
}

/** Two words for one concept ("parche con amigos") would double its score. */
function isRepeatedConcept(tokens: Token[], index: number): boolean {
  const meaning = tokens[index]?.meaning;
  return meaning !== undefined && tokens.findIndex((token) => token.meaning === meaning) < index;
}

function addToken(question: ParsedQuestion, token: Token): void {
  const keyword = toKeyword(token);
  if (keyword) {
    question.keywords.push(keyword);
  } else if (token.meaning?.type === 'filter') {
    question.filters.add(token.meaning.filterName);
  }
}

function addNegatedToken(question: ParsedQuestion, token: Token): void {
  const { phrase, meaning } = token;
  const [antonym] = meaning && 'concept' in meaning ? splitPhrases(meaning.concept.antonym) : [];
  const keyword = toKeyword(token);
  if (antonym) {
    addToken(question, { phrase: antonym, meaning: findMeaning(antonym) });
  } else if (meaning?.type === 'filter') {
    question.excludedPhrases.push(
      ...VENUE_CATEGORIES.filter((name) => name === meaning.filterName),
    );
  } else if (keyword && !NEGATION_LINKS.has(phrase)) {
    question.excludedPhrases.push(phrase, ...keyword.synonyms);
  }
}

/** Sorts normalized `words` into filters, keywords and negated keywords, and drops fillers. */
export function parseQuestion(words: string[]): ParsedQuestion {
  const question: ParsedQuestion = { filters: new Set(), keywords: [], excludedPhrases: [] };
  const tokens = tokenizeWords(words);

  for (const [index, token] of tokens.entries()) {
    if (isNegated(tokens, index)) {
      addNegatedToken(question, token);
    } else if (!isRepeatedConcept(tokens, index)) {
      addToken(question, token);
    }
  }
  // "Open tonight" does not mean open now.
  if (question.filters.has('tonight')) {
    question.filters.delete('open_now');
  }
  return question;
}
