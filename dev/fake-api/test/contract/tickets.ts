import { beforeEach, describe, expect, it } from 'vitest';
import { buyTickets, getTickets, postScan } from '../../../../apps/server/test/fixtures/tickets';
import { getWallet } from '../../../../apps/server/test/fixtures/wallets';
import { expectError } from './expectError';

const EVENT_START_TIME = '2027-01-11T22:00:00-05:00';

export function describeTicketRoutes(driver) {
  describe('with a 40,000 ticket for an event in 3 days', () => {
    let guest, ticket;

    beforeEach(async () => {
      const event = await driver.insertEvent({ startsAt: EVENT_START_TIME });
      guest = await driver.createUser({ balanceCop: 40_000 });
      [ticket] = await buyTickets(guest, await driver.insertTicketType({ event }));
    });

    function postReturn(user) {
      return user.post(`/tickets/${ticket.id}/return`);
    }

    function postGift(toContact) {
      return guest.post('/gifts', { itemType: 'ticket', itemId: ticket.id, toContact });
    }

    describe('GET /tickets', () => {
      it('returns everything that the pass shows offline', async () => {
        expect((await guest.get('/tickets?period=upcoming')).body.items).toEqual([
          {
            id: ticket.id,
            ticketTypeId: ticket.ticketTypeId,
            eventId: ticket.eventId,
            venueId: ticket.venueId,
            purchaseId: ticket.purchaseId,
            ownerId: guest.id,
            status: 'active',
            qrSecret: expect.stringMatching(/^[0-9a-f]{64}$/),
            usedAt: null,
            ticketTypeName: 'General',
            priceCop: 40_000,
            creditCop: 30_000,
            creditRemainingCop: 0,
            returnable: true,
            returnDeadlineHours: 24,
            event: {
              title: 'Viernes de salsa',
              status: 'scheduled',
              startsAt: '2027-01-12T03:00:00.000Z',
              endsAt: '2027-01-12T08:00:00.000Z',
            },
            venue: { name: 'La Tumbadora', category: 'club', address: 'Calle 63 # 9-40' },
          },
        ]);
      });

      it('lists the ticket as expired, without its secret, after the event', async () => {
        driver.clock.setTime(ticket.event.endsAt);

        const { body } = await guest.get('/tickets?period=past');

        expect(body.items).toEqual([{ ...ticket, status: 'expired', qrSecret: undefined }]);
      });
    });

    describe('POST /tickets/:id/return', () => {
      it('refunds 40,000 and reverses the 40 coins earned', async () => {
        expect(await postReturn(guest)).toMatchObject({
          status: 200,
          body: { status: 'returned' },
        });
        expect(await getWallet(guest)).toMatchObject({ balanceCop: 40_000, coins: 0 });
      });

      it('refuses a second return', async () => {
        await postReturn(guest);

        expectError(await postReturn(guest), 409, 'ticket_not_active');
      });

      it('refuses a return 24 hours before the event', async () => {
        driver.clock.setTime('2027-01-10T22:00:00-05:00');

        expectError(await postReturn(guest), 409, 'return_deadline_passed');
      });

      it("does not find another user's ticket", async () => {
        expectError(await postReturn(await driver.createUser()), 404, 'not_found');
      });
    });

    describe('POST /gifts', () => {
      it('holds the ticket until the event ends', async () => {
        expect(await postGift('mateo@example.com')).toMatchObject({
          status: 201,
          body: {
            status: 'sent',
            item: { eventTitle: 'Viernes de salsa' },
            expiresAt: ticket.event.endsAt,
          },
        });
        expect(await getTickets(guest)).toMatchObject([{ status: 'gifted_pending' }]);
      });

      it('lists an email gift for its recipient', async () => {
        const recipient = await driver.createUser();

        const { body: gift } = await postGift(recipient.email);

        expect((await recipient.get('/gifts')).body.items).toEqual([gift]);
      });

      it('returns a claim link for a phone gift', async () => {
        const { body } = await postGift('310 555 0101');

        expect(body.claimUrl).toMatch(/\/g\/[0-9A-Z]{10}$/);
      });

      it("refuses the sender's own email", async () => {
        expectError(await postGift(guest.email), 422, 'gift_to_self', { field: 'toContact' });
      });

      it('refuses a ticket that is already a pending gift', async () => {
        await postGift('mateo@example.com');

        expectError(await postGift('sara@example.com'), 409, 'ticket_not_active');
      });
    });

    describe('POST /door/scan at 22:00', () => {
      let staff;

      beforeEach(async () => {
        driver.clock.setTime(EVENT_START_TIME);
        staff = await driver.createUser({ role: 'staff', staffVenueId: ticket.venueId });
      });

      it('admits and grants 30,000 of credit', async () => {
        expect(await postScan(driver, staff, ticket)).toMatchObject({
          status: 200,
          body: { result: 'ADMIT', ticket: { holderName: 'Valentina Rojas' } },
        });
        expect(await getTickets(guest)).toMatchObject([
          { status: 'used', creditRemainingCop: 30_000 },
        ]);
      });

      it('rejects a second scan', async () => {
        await postScan(driver, staff, ticket);

        const { body } = await postScan(driver, staff, ticket);

        expect(body).toMatchObject({ result: 'REJECT', reason: 'Already used at 22:00' });
      });

      it('rejects a wrong signature without naming the holder', async () => {
        const { body } = await postScan(driver, staff, { ...ticket, qrSecret: '00' });

        expect(body).toEqual({
          result: 'REJECT',
          code: 'invalid_signature',
          reason: 'Invalid code',
        });
      });

      it('refuses a guest', async () => {
        expectError(await postScan(driver, guest, ticket), 403, 'forbidden');
      });
    });
  });
}
