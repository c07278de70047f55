import { describe, expect, it } from 'vitest';
import {
  addBusinessDates,
  formatBogotaDateTime,
  formatBogotaTime,
  getBusinessDate,
  getBusinessDateInterval,
} from './bogotaTime';

describe('Bogotá formatting on a device in Madrid', () => {
  it.each([
    ['en', 'Friday, Jan 8 · 22:00'],
    ['es', 'viernes 8 de ene · 22:00'],
  ])('shows 03:00 UTC on Saturday as Friday 22:00 in %s', (language, expected) => {
    expect(formatBogotaDateTime('2027-01-09T03:00:00Z', language)).toBe(expected);
  });

  it("shows a time that the device's daylight saving change skips", () => {
    expect(formatBogotaTime('2027-03-28T02:30:00-05:00')).toBe('02:30');
  });
});

describe('business dates', () => {
  it.each([
    ['2027-01-09T01:00:00-05:00', '2027-01-08'],
    ['2027-01-09T05:59:59-05:00', '2027-01-08'],
    ['2027-01-09T06:00:00-05:00', '2027-01-09'],
  ])('assigns %s to %s', (instant, expected) => {
    expect(getBusinessDate(instant)).toBe(expected);
  });

  it('runs from 06:00 to 06:00', () => {
    expect(getBusinessDateInterval('2027-01-08')).toEqual({
      start: new Date('2027-01-08T06:00:00-05:00'),
      end: new Date('2027-01-09T06:00:00-05:00'),
    });
  });

  it('adds days across the end of a year', () => {
    expect(addBusinessDates('2026-12-30', 6)).toBe('2027-01-05');
  });
});
