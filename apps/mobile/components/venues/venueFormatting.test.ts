import { getOpenStatus } from '@cocuyo/core';
import { TRANSLATORS } from '../../locales';
import { formatDistance, formatOpenStatus } from './venueFormatting';

const METERS_PER_LATITUDE_DEGREE = 111_195;

it.each([
  [447, 'en', '450\u00a0m'],
  [996, 'en', '1.0\u00a0km'],
  [2_440, 'es', '2,4\u00a0km'],
  [240_400, 'en', '240\u00a0km'],
])('formats %i m in %s as %s', (distanceMeters, language, expected) => {
  const destination = { lat: distanceMeters / METERS_PER_LATITUDE_DEGREE, lng: 0 };

  expect(formatDistance({ lat: 0, lng: 0 }, destination, language)).toBe(expected);
});

it.each([
  ['2030-01-11T12:00', 'Closed · Opens at 20:00'],
  ['2030-01-12T01:00', 'Open until 03:00'],
  ['2030-01-12T03:00', 'Closed · Opens Fri 20:00'],
])('at %s describes Friday 20:00 to 03:00 as "%s"', (time, expected) => {
  const now = new Date(`${time}-05:00`);
  const status = getOpenStatus([{ day: 5, open: '20:00', close: '03:00' }], now);

  expect(formatOpenStatus(status, now, TRANSLATORS.en)).toBe(expected);
});
