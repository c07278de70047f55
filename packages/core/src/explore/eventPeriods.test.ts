import { expect, it } from 'vitest';
import { getEventPeriodEnd, getListingBusinessDate } from './eventPeriods';

it.each([
  ['tonight', '2027-01-09T06:00:00-05:00'],
  ['this_week', '2027-01-15T06:00:00-05:00'],
])('at 01:00 on Saturday 9 ends %s at %s', (period, expected) => {
  const now = new Date('2027-01-09T01:00:00-05:00');

  expect(getEventPeriodEnd(period, now)).toEqual(new Date(expected));
});

it.each([
  ['2027-01-07T20:00:00-05:00', '2027-01-08'],
  ['2027-01-10T01:00:00-05:00', '2027-01-09'],
])('on Friday 8 lists an event that starts at %s under %s', (startsAt, expected) => {
  const now = new Date('2027-01-08T21:00:00-05:00');

  expect(getListingBusinessDate({ startsAt }, now)).toBe(expected);
});
