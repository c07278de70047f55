import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { getCommonWords } from './commonWords';
import { isTypoOf, toPhoneticKey } from './isTypoOf';
import { CITY_NICKNAMES } from './lexicon/controlPhrases';
import { findMeaning, LEXICON_WORDS, stemPhrase } from './lexicon/lexicon';
import { searchEntries, searchWords } from './tables';

const CANDIDATE_COUNT = 15;
const MIN_TRIGRAM_SIMILARITY = 0.55;
const CORRECTABLE_WORD_PATTERN = /^[a-z]{3,30}$/;

// The endings of "vinito", "tintico", "arepería", "frijolada", "bailando", "dancers" and "grilled".
const SUFFIX_PATTERN =
  /(?<=.{3})(?:(?:c?it|(?<=t)ic|eri?)([ao])s?|ad[ao]s?|ando|amos|ers?|ing|ed|es|s)$/;

interface Candidate {
  word: string;
  similarity: number;
}

function isCorrectable(word: string): boolean {
  return CORRECTABLE_WORD_PATTERN.test(word) && !findMeaning(word) && !LEXICON_WORDS.includes(word);
}

/** For each of `words` that no venue uses, finds the indexed words with the most similar trigrams. */
async function findCandidates(
  executor: Executor,
  words: string[],
): Promise<Map<string, Candidate[]>> {
  if (words.length === 0) {
    return new Map();
  }
  const { rows } = await executor.execute<{ word: string; candidates: Candidate[] }>(sql`
    select typed.word, array(
      select json_build_object('word', known.word, 'similarity', similarity(known.word, typed.word))
      from ${searchWords} as known
      where known.word <> typed.word
      order by known.word <-> typed.word
      limit ${CANDIDATE_COUNT}
    ) as candidates
    from unnest(${sql.param(words)}::text[]) as typed (word)
    where 0 = (
      select count(*) from ${searchEntries}
      where ${searchEntries.vector} @@ phraseto_tsquery('simple', stem_search_text(typed.word))
    )`);
  return new Map(rows.map(({ word, candidates }) => [word, candidates]));
}

function removeSuffix(word: string): string {
  return word.replace(SUFFIX_PATTERN, '$1');
}

/** Finds the known word from which `typedWord` derives, or that sounds the same. */
function findEquivalentWord(typedWord: string, knownWords: string[]): string | undefined {
  const baseWord = removeSuffix(typedWord);
  const stem = stemPhrase(baseWord);
  const phoneticKey = toPhoneticKey(baseWord);
  return (
    knownWords.find((knownWord) => stemPhrase(knownWord) === stem) ??
    knownWords.find((knownWord) => toPhoneticKey(knownWord) === phoneticKey)
  );
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function findMistypedWord(typedWord: string, knownWords: string[]): string | undefined {
  const baseWord = removeSuffix(typedWord);
  const matchingWords = knownWords.filter((knownWord) => isTypoOf(typedWord, knownWord));
  return (
    // A transposition takes precedence: "sasla" is "salsa", not "sala".
    matchingWords.find((word) => sortLetters(word) === sortLetters(typedWord)) ??
    matchingWords[0] ??
    knownWords.find((knownWord) => isTypoOf(baseWord, knownWord))
  );
}

/** A common word is not a typo: "pato" is one edit from "patio", but it means duck. */
function chooseCorrection(
  typedWord: string,
  candidates: Candidate[],
  commonWords: Set<string>,
): string {
  const knownWords = [...candidates.map(({ word }) => word), ...LEXICON_WORDS];
  return (
    findEquivalentWord(typedWord, knownWords) ??
    (commonWords.has(typedWord) ? undefined : findMistypedWord(typedWord, knownWords)) ??
    candidates.find(({ similarity }) => similarity >= MIN_TRIGRAM_SIMILARITY)?.word ??
    typedWord
  );
}

/** Replaces city nicknames, and the typos and derived forms that neither lexicon nor venues have. */
export async function correctSpelling(executor: Executor, typedWords: string[]): Promise<string[]> {
  const words = typedWords.map((word) => CITY_NICKNAMES.get(word) ?? word);
  const candidatesByWord = await findCandidates(
    executor,
    [...new Set(words)].filter(isCorrectable),
  );
  if (candidatesByWord.size === 0) {
    return words;
  }

  const commonWords = await getCommonWords();
  return words.map((word) => {
    const candidates = candidatesByWord.get(word);
    return candidates ? chooseCorrection(word, candidates, commonWords) : word;
  });
}
