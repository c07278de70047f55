import { expect, it } from 'vitest';
import { DEFINITIONS, findMeaning, MAX_PHRASE_WORD_COUNT, splitPhrases } from './lexicon';

const ENTRIES = DEFINITIONS.flatMap((definition) =>
  splitPhrases(definition.phraseList).map((phrase) => ({ phrase, definition })),
);

it('has no phrase whose stem belongs to another definition', () => {
  const shadowedEntries = ENTRIES.filter((entry) => findMeaning(entry.phrase) !== entry.definition);

  expect(shadowedEntries.map(({ phrase }) => phrase)).toEqual([]);
});

it('has no phrase that is too long for the tokenizer', () => {
  const phrases = ENTRIES.map(({ phrase }) => phrase);

  expect(phrases.filter((phrase) => phrase.split(' ').length > MAX_PHRASE_WORD_COUNT)).toEqual([]);
});
