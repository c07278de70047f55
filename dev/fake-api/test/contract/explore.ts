import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from './expectError';

export function describeExploreRoutes(driver) {
  let guest;

  beforeEach(async () => {
    guest = await driver.createUser();
  });

  async function listVenueNames(query) {
    return (await guest.get(`/venues?${query}`)).body.items.map((venue) => venue.name);
  }

  describe('GET /venues', () => {
    it('pages by name', async () => {
      await driver.insertVenue({ name: 'Azotea' });
      await driver.insertVenue({ name: 'Bembé' });

      const { body } = await guest.get('/venues?limit=1');

      expect(body.items).toMatchObject([{ name: 'Azotea', tonightEvent: null }]);
      expect(await listVenueNames(`cursor=${body.nextCursor}`)).toEqual(['Bembé']);
    });

    it('lists a venue with Friday hours of 20:00 to 03:00 as open at 01:00 on Saturday', async () => {
      await driver.insertVenue({
        name: 'Open',
        hours: [{ day: 5, open: '20:00', close: '03:00' }],
      });
      await driver.insertVenue({ name: 'Closed' });
      driver.clock.setTime('2027-01-09T01:00:00-05:00');

      expect(await listVenueNames('openNow=true')).toEqual(['Open']);
    });

    it('lists the venues within 3 km, nearest first', async () => {
      await driver.insertVenue({ name: 'A, at 2 km', lat: 4.618, lng: -74 });
      await driver.insertVenue({ name: 'B, at 1 km', lat: 4.609, lng: -74 });
      await driver.insertVenue({ name: 'C, at 4 km', lat: 4.636, lng: -74 });

      expect(await listVenueNames('nearby=true&lat=4.6&lng=-74')).toEqual([
        'B, at 1 km',
        'A, at 2 km',
      ]);
    });

    it('refuses nearby without coordinates', async () => {
      expectError(await guest.get('/venues?nearby=true'), 422, 'invalid_input', {
        field: 'nearby',
      });
    });

    it('does not find an unknown id', async () => {
      expectError(await guest.get(`/venues/${randomUUID()}`), 404, 'not_found');
    });
  });

  describe('GET /events', () => {
    it("lists tonight's event with its venue and ticket types, and not tomorrow's", async () => {
      const { eventId } = await driver.insertTicketType({ capacity: 10, sold: 4 });
      await driver.insertEvent({ startsAt: '2027-01-09T22:00:00-05:00' });

      expect((await guest.get('/events?period=tonight')).body.items).toMatchObject([
        { id: eventId, venue: { name: 'La Tumbadora' }, ticketTypes: [{ sold: 4, available: 6 }] },
      ]);
    });

    it('omits an event that has ended', async () => {
      const event = await driver.insertEvent();
      driver.clock.setTime(event.endsAt);

      expect((await guest.get(`/events?venueId=${event.venueId}`)).body.items).toEqual([]);
    });
  });

  describe('POST /ask', () => {
    it('finds only the salsa club 1 km away for "salsa nearby"', async () => {
      const { id } = await driver.insertVenue({ tags: ['salsa'], lat: 4.609, lng: -74 });
      await driver.insertVenue({ tags: ['salsa'], lat: 4.7, lng: -74 });
      await driver.insertVenue({ tags: ['techno'], lat: 4.609, lng: -74 });

      expect(await guest.post('/ask', { text: 'salsa nearby', lat: 4.6, lng: -74 })).toMatchObject({
        status: 200,
        body: { items: [{ venue: { id }, reason: 'salsa', reasonCode: 'tag' }] },
      });
    });

    it('reports that "nearby" needs a location', async () => {
      const { body } = await guest.post('/ask', { text: 'salsa nearby' });

      expect(body).toEqual({ items: [], needsLocation: true });
    });

    it('refuses blank text', async () => {
      expectError(await guest.post('/ask', { text: ' ' }), 422, 'invalid_input', { field: 'text' });
    });
  });
}
