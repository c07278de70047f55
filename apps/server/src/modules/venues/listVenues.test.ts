import { randomUUID } from 'node:crypto';
import { isOpenAt, MINUTE_MS } from '@cocuyo/core';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertVenue } from '../../../test/fixtures/venues';
import { setUpTestServer, TEST_START_TIME } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

const METERS_PER_LATITUDE_DEGREE = 111_195;
const ORIGIN = { lat: 4.6, lng: -74.08 };
const FRIDAY_NIGHT_HOURS = [{ day: 5, open: '20:00', close: '03:00' }];

// Each test has a city of its own, so that it lists only its own venues.
let city;
beforeEach(() => {
  city = randomUUID();
});

function insertCityVenue(name, overrides = {}) {
  return insertVenue(testContext, { name, city, ...overrides });
}

function moveNorth(distanceMeters) {
  return { ...ORIGIN, lat: ORIGIN.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE };
}

async function getPage(query) {
  const guest = await createTestUser(testContext);
  return (await guest.get(`/venues?${new URLSearchParams({ city, ...query })}`)).body;
}

async function listNames(query = {}) {
  return (await getPage(query)).items.map((venue) => venue.name);
}

it('sorts by name regardless of case and accents', async () => {
  await Promise.all(['Zafiro', 'ébano', 'Fuego'].map((name) => insertCityVenue(name)));

  expect(await listNames()).toEqual(['ébano', 'Fuego', 'Zafiro']);
});

it('matches a city regardless of case and accents', async () => {
  await insertVenue(testContext, { name: 'Paisa', city: 'Medellín' });

  expect(await listNames({ city: ' MEDELLIN ' })).toEqual(['Paisa']);
});

it.each([
  [{ category: 'bar' }, { category: 'bar' }],
  [{ neighborhood: 'usaquen' }, { neighborhood: 'Usaquén' }],
  [{ acceptsReservations: true }, { acceptsReservations: true }],
  [{ name: 'FÍR' }, {}],
  [{ openNow: true }, { hours: FRIDAY_NIGHT_HOURS }],
  [{ nearby: true, ...ORIGIN }, moveNorth(1_000)],
])('applies %o before the page limit', async (query, overrides) => {
  await insertCityVenue('Ámbar');
  await insertCityVenue('Zafiro', overrides);

  expect(await getPage({ ...query, limit: 1 })).toMatchObject({
    items: [{ name: 'Zafiro' }],
    nextCursor: null,
  });
});

it('combines filters', async () => {
  const matching = { category: 'bar', hours: FRIDAY_NIGHT_HOURS, ...moveNorth(500) };
  await insertCityVenue('Matching', matching);
  await insertCityVenue('Club', { ...matching, category: 'club' });
  await insertCityVenue('Closed', { ...matching, hours: [] });
  await insertCityVenue('Distant', { ...matching, ...moveNorth(5_000) });

  const names = await listNames({ category: 'bar', openNow: true, nearby: true, ...ORIGIN });

  expect(names).toEqual(['Matching']);
});

describe('openNow', () => {
  it.each([
    ['01:00', ['Zafiro']],
    ['03:00', []],
  ])('at %s on Saturday lists %j for Friday 20:00 to 03:00', async (time, expectedNames) => {
    await insertCityVenue('Zafiro', { hours: FRIDAY_NIGHT_HOURS });
    testContext.clock.setTime(`2027-01-09T${time}:00-05:00`);

    expect(await listNames({ openNow: true })).toEqual(expectedNames);
  });

  it('agrees with isOpenAt for any hours', async () => {
    const timeArbitrary = fc.constantFrom('00:00', '03:00', '12:00', '21:00');
    const shiftArbitrary = fc.record({ day: fc.nat(6), open: timeArbitrary, close: timeArbitrary });
    const hoursSamples = fc.sample(fc.array(shiftArbitrary, { maxLength: 4 }), {
      seed: 4,
      numRuns: 40,
    });
    const venues = await Promise.all(
      hoursSamples.map((hours, index) => insertCityVenue(`Venue ${index + 10}`, { hours })),
    );

    // Steps of three hours fall on every opening and closing minute of the week.
    for (let step = 0; step < 56; step++) {
      const now = new Date(Date.parse(TEST_START_TIME) + step * 180 * MINUTE_MS);
      testContext.clock.setTime(now);
      const openVenues = venues.filter((venue) => isOpenAt(venue.hours, now));

      expect(await listNames({ openNow: true })).toEqual(openVenues.map((venue) => venue.name));
    }
  });
});

describe('with coordinates', () => {
  it('counts 2,990 m as nearby and 3,010 m as not', async () => {
    await insertCityVenue('Inside', moveNorth(2_990));
    await insertCityVenue('Outside', moveNorth(3_010));

    expect(await listNames({ nearby: true, ...ORIGIN })).toEqual(['Inside']);
  });

  it('continues nearest first from a cursor between venues at one distance', async () => {
    await insertCityVenue('A', moveNorth(9_000));
    await insertCityVenue('B', moveNorth(700));
    await insertCityVenue('C', moveNorth(700));
    await insertCityVenue('D', moveNorth(100));
    const { nextCursor } = await getPage({ ...ORIGIN, limit: 2 });

    expect(await listNames({ ...ORIGIN, cursor: nextCursor })).toEqual(['C', 'A']);
  });

  it.each([
    [{ nearby: true }, 'nearby'],
    [{ lng: -74 }, 'lat'],
    [{ lat: 91, lng: -74 }, 'lat'],
  ])('refuses %o', async (query, field) => {
    expect(await getPage(query)).toMatchObject({ code: 'invalid_input', details: { field } });
  });
});

describe('events', () => {
  async function insertVenueWithEvent(name, event) {
    await insertEvent(testContext, { venueId: (await insertCityVenue(name)).id, ...event });
  }

  it.each([
    ['tonight', ['Friday']],
    ['this_week', ['Friday', 'Saturday', 'Thursday']],
  ])('at 01:00 on Saturday the period %s lists %j', async (period, expectedNames) => {
    await insertVenueWithEvent('Ended', { startsAt: '2027-01-08T19:00:00-05:00' });
    await insertVenueWithEvent('Cancelled', { status: 'cancelled' });
    await insertVenueWithEvent('Friday', { startsAt: '2027-01-08T22:00:00-05:00' });
    await insertVenueWithEvent('Saturday', { startsAt: '2027-01-09T22:00:00-05:00' });
    await insertVenueWithEvent('Thursday', { startsAt: '2027-01-14T22:00:00-05:00' });
    await insertVenueWithEvent('Next Friday', { startsAt: '2027-01-15T22:00:00-05:00' });
    testContext.clock.setTime('2027-01-09T01:00:00-05:00');

    expect(await listNames({ period })).toEqual(expectedNames);
  });

  it("attaches only tonight's event", async () => {
    await insertVenueWithEvent('A', { title: 'Salsa', startsAt: '2027-01-08T22:00:00-05:00' });
    await insertVenueWithEvent('B', { startsAt: '2027-01-09T22:00:00-05:00' });

    expect((await getPage()).items).toMatchObject([
      { tonightEvent: { title: 'Salsa' } },
      { tonightEvent: null },
    ]);
  });
});
