import { splitSearchWords } from '@cocuyo/core';

let commonWords: Promise<Set<string>> | undefined;

// zxcvbn's language packages are used only for their lists of the most frequent words.
async function loadCommonWords(): Promise<Set<string>> {
  const [english, spanish] = await Promise.all([
    import('@zxcvbn-ts/language-en'),
    import('@zxcvbn-ts/language-es-es'),
  ]);
  const wordLists = [english.dictionary['commonWords-en'], spanish.dictionary['commonWords-es-es']];
  return new Set(splitSearchWords(wordLists.flat().join(' ')));
}

/** Returns about 90,000 normalized English and Spanish words. The first call loads them. */
export function getCommonWords(): Promise<Set<string>> {
  commonWords ??= loadCommonWords();
  return commonWords;
}
