import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isTypoOf } from './isTypoOf';

it.each([
  ['slasa', 'salsa', true],
  ['salza', 'salsa', true],
  ['sallsa', 'salsa', true],
  ['jaz', 'jazz', true],
  ['golf', 'gold', false],
  ['pizza', 'plaza', false],
])('reads "%s" as a typo of "%s": %s', (typedWord, knownWord, expected) => {
  expect(isTypoOf(typedWord, knownWord)).toBe(expected);
});

it('accepts any word with one letter missing', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{4,12}$/), fc.nat(), (word, offset) => {
      const typedWord = [...word].toSpliced(offset % word.length, 1).join('');

      expect(isTypoOf(typedWord, word)).toBe(true);
    }),
    { seed: 4 },
  );
});
