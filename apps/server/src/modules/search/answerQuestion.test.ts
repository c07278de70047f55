import { DAY_MS } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { suspendAllVenues } from '../../../test/fixtures/explore';
import { createDailyHours } from '../../../test/fixtures/reservations';
import { createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertVenue } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { events } from '../events/tables';
import { venues } from '../venues/tables';

const testContext = setUpTestServer();

const ORIGIN = { lat: 4.6, lng: -74.08 };
const ONE_KM_NORTH = { lat: 4.609, lng: -74.08 };
const FOUR_KM_NORTH = { lat: 4.636, lng: -74.08 };
const FIVE_KM_NORTH = { lat: 4.645, lng: -74.08 };

beforeEach(() => suspendAllVenues(testContext));

function insertNamedVenue(name, overrides = {}) {
  return insertVenue(testContext, { name, ...overrides });
}

async function postQuestion(text, fields = {}) {
  const guest = await createTestUser(testContext);
  return (await guest.post('/ask', { text, ...fields })).body;
}

async function findNames(text, fields) {
  return (await postQuestion(text, fields)).items.map(({ venue }) => venue.name);
}

describe('keywords', () => {
  it.each([
    ['ELECTRONICA', 'electrónica'],
    ['quiero un lugar con cócteles, por favor', 'coctel'],
    ['beer', 'cerveza artesanal'],
    ['mariscos', 'seafood'],
    ['rumba', 'dancing'],
    ['viejoteca', 'oldies'],
    ['perreo', 'reggaeton'],
    ['una pola', 'craft beer'],
    ['guaro', 'aguardiente'],
    ['una cervecita', 'beer'],
    ['frijolada', 'fríjoles'],
    ['slasa', 'salsa'],
    ['servesa', 'cerveza'],
    ['jaz', 'jazz'],
    ['bolirrana', 'bolirana'],
    ["salsa'); -- & | :*", 'salsa'],
  ])('"%s" finds the tag "%s"', async (text, tag) => {
    await insertNamedVenue('Zafiro', { tags: [tag] });
    await insertNamedVenue('Ámbar', { category: 'restaurant', tags: ['pizza'] });

    expect((await postQuestion(text)).items).toMatchObject([
      { venue: { name: 'Zafiro' }, reasonCode: 'tag', reason: tag },
    ]);
  });

  it.each([
    ['sauna', 'comida sana'],
    ['pato', 'patio'],
    ['horse', 'house'],
  ])('does not correct the real word "%s" to match "%s"', async (text, tag) => {
    await insertNamedVenue('Zafiro', { tags: [tag] });

    expect(await findNames(text)).toEqual([]);
  });

  it('corrects "sasla" to "salsa" rather than "sala"', async () => {
    await insertNamedVenue('Ámbar', { tags: ['sala'] });
    await insertNamedVenue('Zafiro', { tags: ['salsa'] });

    expect(await findNames('sasla')).toEqual(['Zafiro']);
  });

  it('omits a venue that matches only an incidental word in its description', async () => {
    await insertNamedVenue('Ámbar', { description: 'Tacos junto a la iglesia.' });
    await insertNamedVenue('Zafiro', { tags: ['salsa'] });

    expect(await findNames('salsa por la iglesia')).toEqual(['Zafiro']);
  });

  it('ranks a tag above a name, an event and a description', async () => {
    await insertNamedVenue('A', { description: 'Los jueves suena el bandoneón.' });
    const { id: venueId } = await insertNamedVenue('B');
    await insertEvent(testContext, { venueId, title: 'Gala', genre: 'Bandoneón' });
    await insertNamedVenue('Casa Bandoneón');
    await insertNamedVenue('D', { tags: ['bandoneón'] });

    expect((await postQuestion('bandoneon')).items).toMatchObject([
      { reasonCode: 'tag', reason: 'bandoneón' },
      { reasonCode: 'name', reason: 'Casa Bandoneón' },
      { reasonCode: 'event', reason: 'Bandoneón' },
      { reasonCode: 'description', reason: 'bandoneón' },
    ]);
  });

  it('ranks a venue that matches both keywords first', async () => {
    await insertNamedVenue('Ámbar', { tags: ['jazz'] });
    await insertNamedVenue('Zafiro', { tags: ['jazz', 'vinos'] });

    expect(await findNames('jazz and wine')).toEqual(['Zafiro', 'Ámbar']);
  });

  it('omits a venue with a negated tag', async () => {
    await insertNamedVenue('Ámbar', { tags: ['bailar', 'perreo'] });
    await insertNamedVenue('Zafiro', { tags: ['bailar'] });

    expect(await findNames('bailar sin reguetón')).toEqual(['Zafiro']);
  });

  it('omits a venue of a negated category', async () => {
    await insertNamedVenue('Ámbar', { category: 'club', tags: ['salsa'] });
    await insertNamedVenue('Zafiro', { category: 'bar', tags: ['salsa'] });

    expect(await findNames('salsa que no sea discoteca')).toEqual(['Zafiro']);
  });

  it('returns 10 of 11 matches', async () => {
    await Promise.all(
      [...'ABCDEFGHIJK'].map((name) => insertNamedVenue(name, { tags: ['salsa'] })),
    );

    expect(await findNames('salsa')).toHaveLength(10);
  });

  it.each(['xilófono', 'comida japonesa', 'sushi restaurant', 'de la', '???'])(
    '"%s" matches no Colombian restaurant',
    async (text) => {
      await insertNamedVenue('Ámbar', { category: 'restaurant', tags: ['comida colombiana'] });

      expect(await findNames(text)).toEqual([]);
    },
  );
});

describe('filters', () => {
  it.each([
    ['salsa nearby', ONE_KM_NORTH],
    ['salsa cerca', ONE_KM_NORTH],
    ['salsa open now', { hours: createDailyHours('20:00', '03:00') }],
    ['salsa abierto', { hours: createDailyHours('20:00', '03:00') }],
    ['salsa open tonight', { hours: createDailyHours('23:00', '03:00') }],
    ['bares de salsa', { category: 'bar' }],
    ['salsa en usaquen', { neighborhood: 'Usaquén' }],
    ['salsa en el pobaldo', { neighborhood: 'El Poblado' }],
    ['salsa in MEDELLIN', { city: 'Medellín' }],
  ])('"%s" keeps only the venue with %j', async (text, overrides) => {
    await insertNamedVenue('Ámbar', { tags: ['salsa'], ...FIVE_KM_NORTH });
    await insertNamedVenue('Zafiro', { tags: ['salsa'], ...FIVE_KM_NORTH, ...overrides });

    expect(await findNames(text, ORIGIN)).toEqual(['Zafiro']);
  });

  it('reads "near" a neighborhood as within 3 km of it', async () => {
    await insertNamedVenue('Ámbar', { tags: ['salsa'], ...ONE_KM_NORTH });
    await insertNamedVenue('Zafiro', { tags: ['salsa'], ...FOUR_KM_NORTH });
    await insertNamedVenue('Jade', { neighborhood: 'Usaquén', ...FIVE_KM_NORTH });

    expect(await findNames('salsa near Usaquén', ORIGIN)).toEqual(['Zafiro']);
  });

  it('reads a neighborhood that two cities have as the one in the selected city', async () => {
    await insertNamedVenue('Ámbar', { neighborhood: 'San Antonio', city: 'Bogotá' });
    await insertNamedVenue('Zafiro', { neighborhood: 'San Antonio', city: 'Cali' });

    expect(await findNames('San Antonio', { city: 'Cali' })).toEqual(['Zafiro']);
  });

  it("reads a city's nickname as the city even if a venue's text has it", async () => {
    await insertNamedVenue('Ámbar', { tags: ['salsa'], description: 'Como en Medallo.' });
    await insertNamedVenue('Zafiro', { tags: ['salsa'], city: 'Medellín' });

    expect(await findNames('salsa en medallo')).toEqual(['Zafiro']);
  });

  it('explains "esta noche" by the event', async () => {
    await insertEvent(testContext, { title: 'Gala' });
    await insertEvent(testContext, { startsAt: testContext.clock.getTimeAfter(DAY_MS) });

    expect((await postQuestion('esta noche')).items).toMatchObject([{ reason: 'Gala' }]);
  });

  it('answers "nearby" without a location and asks for one', async () => {
    await insertNamedVenue('Zafiro', { tags: ['salsa'] });

    expect(await postQuestion('salsa nearby')).toMatchObject({
      items: [{ venue: { name: 'Zafiro' } }],
      needsLocation: true,
    });
  });

  it.each([
    ['salsa', ['Ámbar']],
    ['salsa en Bogotá', ['Zafiro']],
  ])('with Cali selected, "%s" finds %j', async (text, expectedNames) => {
    await insertNamedVenue('Ámbar', { tags: ['salsa'], city: 'Cali' });
    await insertNamedVenue('Zafiro', { tags: ['salsa'], city: 'Bogotá' });

    expect(await findNames(text, { city: 'cali' })).toEqual(expectedNames);
  });

  it.each([
    ['salsa bar', { category: 'club', tags: ['salsa'] }],
    ['sushi bar', { category: 'restaurant', tags: ['sushi'] }],
  ])('"%s" finds a venue with %j when no bar matches', async (text, overrides) => {
    await insertNamedVenue('Zafiro', overrides);

    expect(await findNames(text)).toEqual(['Zafiro']);
  });

  it('finds a restaurant whose name reads as filters', async () => {
    await insertNamedVenue('Club Abierto', { category: 'restaurant' });

    expect(await findNames('club abierto')).toEqual(['Club Abierto']);
  });
});

describe('the index', () => {
  it("follows a change to a venue's tags at once", async () => {
    const { id } = await insertNamedVenue('Zafiro', { tags: ['jazz'] });

    await testContext.database
      .update(venues)
      .set({ tags: ['tejo'] })
      .where(eq(venues.id, id));

    expect([await findNames('jazz'), await findNames('tejo')]).toEqual([[], ['Zafiro']]);
  });

  it('drops a cancelled event', async () => {
    const { id } = await insertEvent(testContext, { genre: 'Joropo' });

    await testContext.database.update(events).set({ status: 'cancelled' }).where(eq(events.id, id));

    expect(await findNames('joropo')).toEqual([]);
  });

  it('ignores an event that has ended', async () => {
    const event = await insertEvent(testContext, { genre: 'Joropo' });

    testContext.clock.setTime(event.endsAt);

    expect(await findNames('joropo')).toEqual([]);
  });
});

it.each([0, 201])('refuses a text of %i characters', async (length) => {
  expect(await postQuestion('a'.repeat(length))).toMatchObject({ details: { field: 'text' } });
});
