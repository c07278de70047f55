import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatDateTimeField,
  parseCoordinatesField,
  parseDateTimeField,
  parsePercentageField,
} from './parseFields';

describe('parsePercentageField', () => {
  it.each([
    ['8', 800],
    ['8,5', 850],
    [' 12.25 % ', 1_225],
    ['', NaN],
    ['8.125', NaN],
    ['-3', NaN],
  ])('reads %j as %d basis points', (text, expectedBasisPoints) => {
    expect(parsePercentageField(text)).toBe(expectedBasisPoints);
  });

  it('reads back any rate that is shown in Spanish', () => {
    fc.assert(
      fc.property(fc.nat(10_000), (basisPoints) => {
        expect(parsePercentageField((basisPoints / 100).toLocaleString('es'))).toBe(basisPoints);
      }),
      { seed: 1 },
    );
  });
});

describe('parseCoordinatesField', () => {
  it.each(['4.6486, -74.0628', '4,6486, -74,0628', '(4.6486,-74.0628)', ' 4.6486 −74.0628 '])(
    'reads %j',
    (text) => {
      expect(parseCoordinatesField(text)).toEqual({ lat: 4.6486, lng: -74.0628 });
    },
  );

  it.each(['', 'Calle 63', '4.6486', '-74.0628, 4.6486', '4.6486, 74.0628'])(
    'refuses %j',
    (text) => {
      expect(parseCoordinatesField(text)).toEqual({ lat: NaN, lng: NaN });
    },
  );
});

describe('a date and time field', () => {
  it('is read as Bogotá time', () => {
    expect(parseDateTimeField('2027-01-08T22:00')).toBe('2027-01-09T03:00:00.000Z');
  });

  it('is filled with Bogotá time', () => {
    expect(formatDateTimeField('2027-01-09T03:00:00Z')).toBe('2027-01-08T22:00');
  });

  it('stays empty when nothing was entered', () => {
    expect(parseDateTimeField('')).toBe('');
  });
});
