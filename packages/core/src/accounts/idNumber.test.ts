import { expect, it } from 'vitest';
import { parseIdNumber } from './idNumber';

it.each([
  ['CC', '1.020.304.050', '1020304050'],
  ['CC', " 79'456.123 ", '79456123'],
  ['CE', '456 789', '456789'],
  ['PP', 'ab-123456', 'AB123456'],
  ['NIT', '800.197.268-4', '800197268'],
  ['NIT', '8001972684', '800197268'],
  ['NIT', '800197268', '800197268'],
  ['NIT', '1020304050', '1020304050'],
])('reads the %s %j as %s', (idType, text, expected) => {
  expect(parseIdNumber(idType, text)).toBe(expected);
});

it.each([
  ['CC', '1234'],
  ['CC', '12345678901'],
  ['CC', '12A456'],
  ['PP', 'A'.repeat(16)],
  ['NIT', '800.197.268-5'],
])('rejects the %s %j', (idType, text) => {
  expect(parseIdNumber(idType, text)).toBeNull();
});
