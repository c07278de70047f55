import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCop, MAX_AMOUNT_COP, parseTypedAmount } from './money';

describe('formatCop', () => {
  it.each([
    [30_000, 'en', '30,000 COP'],
    [30_000, 'es', '$30.000'],
    [-1_200_000, 'es', '-$1.200.000'],
    [0, 'en', '0 COP'],
  ])('formats %i in %s as %s', (amountCop, language, expected) => {
    expect(formatCop(amountCop, language)).toBe(expected);
  });
});

describe('parseTypedAmount', () => {
  it.each(['85500', '85.500', '85,500', '$ 85.500', ' 85 500 COP', '85.500,00', '85,500.00'])(
    'reads %j as 85,500',
    (text) => {
      expect(parseTypedAmount(text)).toBe(85_500);
    },
  );

  it('reads an apostrophe as the millions separator', () => {
    expect(parseTypedAmount("1'200.000")).toBe(1_200_000);
  });

  it.each(['', '85.5', '85,50', '8.55.00', '-500', '1e5', 'abc'])('rejects %j', (text) => {
    expect(parseTypedAmount(text)).toBeNull();
  });

  it('reads back every formatted amount', () => {
    fc.assert(
      fc.property(fc.nat(MAX_AMOUNT_COP), fc.constantFrom('es', 'en'), (amountCop, language) => {
        expect(parseTypedAmount(formatCop(amountCop, language))).toBe(amountCop);
      }),
      { seed: 1 },
    );
  });
});
