import { beforeAll, describe, expect, it } from 'vitest';
import { createTestUser } from '../../../test/fixtures/users';
import { insertVenue } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

async function geocodeQuery(query) {
  const guest = await createTestUser(testContext);
  return (await guest.get(`/geocode?${new URLSearchParams({ query })}`)).body.items;
}

describe('GET /geocode', () => {
  beforeAll(async () => {
    const venues = [
      { city: 'Medellín', neighborhood: 'El Poblado', address: 'Carrera 35 # 8A-40', lat: 6.2 },
      { city: 'Medellín', neighborhood: 'El Poblado', address: 'Calle 10 # 40-20', lat: 6.4 },
      { city: 'MEDELLIN', neighborhood: 'Laureles', address: 'Av. El Poblado # 1-50', lat: 6.6 },
      { city: 'Bogotá', neighborhood: 'Chapinero', address: 'Calle 10 # 40-20', lat: 4.6 },
      { city: 'Pasto', status: 'suspended' },
    ];
    await Promise.all(venues.map((venue) => insertVenue(testContext, venue)));
  });

  it('lists each city with an active venue once, however it is spelled', async () => {
    expect(await geocodeQuery('')).toMatchObject([
      { type: 'city', name: 'Medellín', venueCount: 3, lat: expect.closeTo(6.4) },
      { type: 'city', name: 'Bogotá', venueCount: 1 },
    ]);
  });

  it.each(['medellin', ' MEDELLÍN ', 'mede'])('resolves "%s" to the city', async (query) => {
    expect((await geocodeQuery(query))[0]).toMatchObject({ type: 'city', name: 'Medellín' });
  });

  it.each(['poblado', 'El Poblado, Medellín'])(
    'resolves "%s" to the centroid of the neighborhood',
    async (query) => {
      const [result] = await geocodeQuery(query);

      expect(result).toMatchObject({ type: 'neighborhood', lat: expect.closeTo(6.3) });
    },
  );

  it.each([
    'Carrera 35 # 8A-40',
    'cra. 35 No. 8a - 40',
    'KR35 8 A 40',
    'Cra 35 #8A-40, El Poblado, Medellín',
  ])('resolves "%s" to the address', async (query) => {
    expect(await geocodeQuery(query)).toMatchObject([{ type: 'address', lat: 6.2 }]);
  });

  it('tells equal addresses apart by city', async () => {
    expect(await geocodeQuery('Calle 10 # 40-20, Bogotá')).toMatchObject([{ lat: 4.6 }]);
  });

  it('resolves a street that is named after another neighborhood', async () => {
    expect(await geocodeQuery('Avenida El Poblado 1-50')).toMatchObject([{ lat: 6.6 }]);
  });

  it('returns nothing for a city outside the network', async () => {
    expect(await geocodeQuery('Pasto')).toEqual([]);
  });
});

it("gives a venue's address, arrival notes and maps links", async () => {
  const guest = await createTestUser(testContext);
  const venue = await insertVenue(testContext, {
    lat: 4.6486,
    lng: -74.0628,
    arrivalNotes: 'Segundo piso',
  });

  const { body } = await guest.get(`/venues/${venue.id}/directions`);

  expect(body).toMatchObject({
    address: venue.address,
    arrivalNotes: 'Segundo piso',
    links: {
      googleMaps: 'https://www.google.com/maps/dir/?api=1&destination=4.6486%2C-74.0628',
      appleMaps: 'https://maps.apple.com/?daddr=4.6486%2C-74.0628',
      waze: 'https://waze.com/ul?ll=4.6486%2C-74.0628&navigate=yes',
    },
  });
});
