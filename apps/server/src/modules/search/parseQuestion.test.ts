import { splitSearchWords } from '@cocuyo/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseQuestion } from './parseQuestion';

function parseText(text) {
  return parseQuestion(splitSearchWords(text));
}

it.each([
  ['¿Dónde hay SALSA cerca de mí?', ['salsa'], ['nearby']],
  ['bares abiertos', [], ['bar', 'open_now']],
  ['live music tonight, please', ['live music'], ['tonight']],
  ['open air restaurants', ['open air'], ['restaurant']],
  ['pizza sin gluten', ['pizza', 'sin gluten'], []],
  ['no sé dónde bailar esta noche', ['bailar'], ['tonight']],
  ['q hay pa hacer hoy x ahí', [], ['tonight']],
  ['a table for 6 on Saturday at 9pm, pizza', ['pizza'], []],
  ['un bar sin tanto ruido', ['tranquilo'], ['bar']],
  ['not too expensive and not far', ['economico'], ['nearby']],
  ['un parche con amigos', ['parche'], []],
  ['no reggaeton, salsa please', ['salsa'], []],
  ['no quiero música electrónica', [], []],
  ['¿no hay salsa cerca?', ['salsa'], ['nearby']],
])('reads "%s" as keywords %j and filters %j', (text, expectedPhrases, expectedFilters) => {
  const { keywords, filters } = parseText(text);

  expect(keywords.map((keyword) => keyword.phrase)).toEqual(expectedPhrases);
  expect([...filters]).toEqual(expectedFilters);
});

it.each([
  ["clubs that don't play reggaeton", 'reggaeton'],
  ['no me gusta el vallenato', 'vallenato'],
  ['no quiero música electrónica', 'electronica'],
  ['without techno or house', 'house'],
])('reads "%s" as excluding "%s"', (text, expectedPhrase) => {
  expect(parseText(text).excludedPhrases).toContain(expectedPhrase);
});

it('gives keywords of only letters, digits and spaces for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme-composite' }), (text) => {
      const phrases = parseText(text).keywords.map((keyword) => keyword.phrase);

      expect(phrases.join(' ')).toMatch(/^[a-z0-9 ]*$/);
    }),
    { seed: 4 },
  );
});
