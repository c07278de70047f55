import { describe, expect, it } from 'vitest';
import { getOpenStatus, isOpenAt } from './openingHours';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';

function createInstant(date, time) {
  return new Date(`${date}T${time}-05:00`);
}

describe('Friday 20:00 to 03:00', () => {
  const hours = [{ day: 5, open: '20:00', close: '03:00' }];

  it.each([
    [FRIDAY, '01:00', false],
    [FRIDAY, '19:59:59', false],
    [FRIDAY, '20:00', true],
    [SATURDAY, '01:00', true],
    [SATURDAY, '02:59:59', true],
    [SATURDAY, '03:00', false],
    [SATURDAY, '21:00', false],
  ])('on %s at %s is open: %s', (date, time, expected) => {
    expect(isOpenAt(hours, createInstant(date, time))).toBe(expected);
  });

  it('closes on Saturday at 03:00', () => {
    expect(getOpenStatus(hours, createInstant(FRIDAY, '21:15:40'))).toEqual({
      state: 'open',
      closesAt: createInstant(SATURDAY, '03:00'),
    });
  });

  it('opens the next Friday once it has closed', () => {
    expect(getOpenStatus(hours, createInstant(SATURDAY, '03:00'))).toEqual({
      state: 'closed',
      opensAt: createInstant('2027-01-15', '20:00'),
    });
  });
});

it.each([
  ['Saturday into Sunday', 6, SUNDAY],
  ['Sunday into Monday', 0, MONDAY],
])('continues a shift from %s', (_name, day, nextDate) => {
  const hours = [{ day, open: '20:00', close: '03:00' }];

  expect(isOpenAt(hours, createInstant(nextDate, '02:00'))).toBe(true);
});

it('reads a close of 00:00 as the end of the day', () => {
  const hours = [{ day: 5, open: '18:00', close: '00:00' }];

  expect(getOpenStatus(hours, createInstant(FRIDAY, '23:59'))).toEqual({
    state: 'open',
    closesAt: createInstant(SATURDAY, '00:00'),
  });
});

describe('two shifts in a day', () => {
  const hours = [
    { day: 5, open: '19:00', close: '23:00' },
    { day: 5, open: '12:00', close: '15:00' },
  ];

  it.each([
    ['13:00', { state: 'open', closesAt: createInstant(FRIDAY, '15:00') }],
    ['15:00', { state: 'closed', opensAt: createInstant(FRIDAY, '19:00') }],
    ['19:00', { state: 'open', closesAt: createInstant(FRIDAY, '23:00') }],
  ])('has the status of its shift at %s', (time, expected) => {
    expect(getOpenStatus(hours, createInstant(FRIDAY, time))).toEqual(expected);
  });
});

describe('24 hours', () => {
  it.each([
    [FRIDAY, '00:00', true],
    [FRIDAY, '23:59', true],
    [SATURDAY, '00:00', false],
  ])('of Friday only: on %s at %s is open: %s', (date, time, expected) => {
    const hours = [{ day: 5, open: '00:00', close: '00:00' }];

    expect(isOpenAt(hours, createInstant(date, time))).toBe(expected);
  });

  it('closes at the end of the last adjoining shift', () => {
    const hours = [
      { day: 6, open: '00:00', close: '00:00' },
      { day: 0, open: '00:00', close: '05:00' },
    ];

    expect(getOpenStatus(hours, createInstant(SATURDAY, '22:00'))).toEqual({
      state: 'open',
      closesAt: createInstant(SUNDAY, '05:00'),
    });
  });

  it('has no closing time when every day is covered', () => {
    const hours = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '06:00', close: '06:00' }));

    expect(getOpenStatus(hours, createInstant(FRIDAY, '05:59'))).toEqual({ state: 'always_open' });
  });
});

it('reports a venue without hours', () => {
  expect(getOpenStatus([], createInstant(FRIDAY, '21:00'))).toEqual({ state: 'no_hours' });
});
