import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { isTypoOf } from './isTypoOf';
import { CITY_NICKNAMES } from './lexicon/controlPhrases';
import { findMeaning, LEXICON_WORDS, stemPhrase } from './lexicon/lexicon';
import { searchEntries, searchWords } from './tables';

const CANDIDATE_COUNT = 15;
const MIN_TRIGRAM_SIMILARITY = 0.55;
const CORRECTABLE_WORD_PATTERN = /^[a-z]{3,30}$/;

// The endings of "vinito", "arepería", "dancers", "grilling" and "breweries".
const SUFFIX_PATTERN = /(?<=.{3})(?:(?:c?it|eri?)([ao])s?|ers?|ing|es|s)$/;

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

function chooseCorrection(typedWord: string, candidates: Candidate[]): string {
  const knownWords = [...candidates.map(({ word }) => word), ...LEXICON_WORDS];
  const baseWord = typedWord.replace(SUFFIX_PATTERN, '$1');
  return (
    CITY_NICKNAMES.get(typedWord) ??
    knownWords.find((knownWord) => stemPhrase(knownWord) === stemPhrase(baseWord)) ??
    knownWords.find((knownWord) => isTypoOf(typedWord, knownWord)) ??
    knownWords.find((knownWord) => isTypoOf(baseWord, knownWord)) ??
    candidates.find(({ similarity }) => similarity >= MIN_TRIGRAM_SIMILARITY)?.word ??
    typedWord
  );
}

/** Replaces typos and derived forms among the words that neither lexicon nor venues have. */
export async function correctSpelling(executor: Executor, words: string[]): Promise<string[]> {
  const candidatesByWord = await findCandidates(
    executor,
    [...new Set(words)].filter(isCorrectable),
  );
  return words.map((word) => {
    const candidates = candidatesByWord.get(word);
    return candidates ? chooseCorrection(word, candidates) : word;
  });
}
