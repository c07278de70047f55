import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from './expectError';

export function describeReservationRoutes(driver) {
  describe('POST /reservations at a venue that opens on Saturday from 18:00 to 23:00', () => {
    let guest, venue;

    beforeEach(async () => {
      const hours = [{ day: 6, open: '18:00', close: '23:00' }];
      guest = await driver.createUser();
      venue = await driver.insertVenue({ acceptsReservations: true, hours });
    });

    function postReservation(overrides = {}) {
      const request = { venueId: venue.id, dateTime: '2027-01-09T20:00:00-05:00', partySize: 4 };
      return guest.post('/reservations', { ...request, ...overrides });
    }

    it('lists a pending reservation for 4 people', async () => {
      const { status, body } = await postReservation();

      expect(status).toBe(201);
      expect(body).toMatchObject({
        status: 'pending',
        partySize: 4,
        dateTime: '2027-01-10T01:00:00.000Z',
      });
      expect((await guest.get('/reservations?period=upcoming')).body.items).toEqual([body]);
    });

    it.each([
      ['dateTime', '2027-01-02T20:00:00-05:00', 'reservation_in_past'],
      ['dateTime', '2027-01-09T12:00:00-05:00', 'reservation_outside_hours'],
      ['partySize', 21, 'invalid_input'],
    ])('refuses a %s of %s with %s', async (field, value, code) => {
      expectError(await postReservation({ [field]: value }), 422, code, { field });
    });

    it('refuses a venue that takes no reservations', async () => {
      const { id: venueId } = await driver.insertVenue({ acceptsReservations: false });

      expectError(await postReservation({ venueId }), 422, 'reservations_not_accepted');
    });
  });
}
