import { splitSearchWords } from '@cocuyo/core';

// Less frequent entries include names and misspellings.
const WORD_COUNT_PER_LANGUAGE = 20_000;

let commonWords: Promise<Set<string>> | undefined;

// zxcvbn's language packages are used only for their lists of the most frequent words.
async function loadCommonWords(): Promise<Set<string>> {
  const [english, spanish] = await Promise.all([
    import('@zxcvbn-ts/language-en'),
    import('@zxcvbn-ts/language-es-es'),
  ]);
  const wordLists = [english.dictionary['commonWords-en'], spanish.dictionary['commonWords-es-es']];
  const words = wordLists.flatMap((wordList) => wordList.slice(0, WORD_COUNT_PER_LANGUAGE));
  return new Set(splitSearchWords(words.join(' ')));
}

/** Returns the most frequent English and Spanish words, normalized. The first call loads them. */
export function getCommonWords(): Promise<Set<string>> {
  commonWords ??= loadCommonWords();
  return commonWords;
}
