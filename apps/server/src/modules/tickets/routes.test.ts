import { expect, it } from 'vitest';
import { buyTickets, getTickets } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { ticketTypes } from '../events/tables';

const testContext = setUpTestServer();

const ENDS_AT = '2027-01-09T03:00:00-05:00';

async function createGuestWithTicket() {
  const guest = await createTestUser(testContext, { balanceCop: 40_000 });
  const event = await insertEvent(testContext, { endsAt: ENDS_AT });
  await buyTickets(guest, await insertTicketType(testContext, { event }));
  return guest;
}

it('includes the secret of an active ticket', async () => {
  const guest = await createGuestWithTicket();

  expect(await getTickets(guest)).toMatchObject([
    { status: 'active', qrSecret: expect.stringMatching(/^[0-9a-f]{64}$/) },
  ]);
});

it('lists an unused ticket as past, expired and without a secret once its event ends', async () => {
  const guest = await createGuestWithTicket();
  testContext.clock.setTime(ENDS_AT);

  const [ticket] = (await guest.get('/tickets?period=past')).body.items;

  expect(ticket.status).toBe('expired');
  expect(ticket).not.toHaveProperty('qrSecret');
});

it("does not list another user's tickets", async () => {
  await createGuestWithTicket();

  expect(await getTickets(await createTestUser(testContext))).toEqual([]);
});

it('keeps the terms of the purchase when the ticket type changes', async () => {
  const guest = await createGuestWithTicket();

  await testContext.database
    .update(ticketTypes)
    .set({ priceCop: 60_000, creditCop: 0, returnable: false });

  expect(await getTickets(guest)).toMatchObject([
    { priceCop: 40_000, creditCop: 30_000, returnable: true },
  ]);
});
