import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@cocuyo/core';
import { expect, it } from 'vitest';
import { buyTickets, createQrPayload, getTickets, postScan } from '../../../test/fixtures/tickets';
import { createTestStaff, createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType, insertVenue } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

/** Creates a ticket with 30,000 of credit for Friday 22:00 to 03:00, and staff at its venue. */
async function setUpDoor() {
  const event = await insertEvent(testContext, {
    startsAt: '2027-01-08T22:00:00-05:00',
    endsAt: '2027-01-09T03:00:00-05:00',
  });
  const ticketType = await insertTicketType(testContext, { event, creditCop: 30_000 });
  const guest = await createTestUser(testContext, { name: 'Sara Gil', balanceCop: 40_000 });
  const [ticket] = await buyTickets(guest, ticketType);
  return { guest, ticket, staff: await createTestStaff(testContext, event.venueId) };
}

it("admits a valid code and shows the holder's name", async () => {
  const { staff, ticket } = await setUpDoor();

  const response = await postScan(testContext, staff, ticket);

  expect(response).toMatchObject({
    status: 200,
    body: { result: 'ADMIT', ticket: { holderName: 'Sara Gil' } },
  });
});

it('sells, lists as upcoming and admits a ticket at 00:45', async () => {
  testContext.clock.setTime('2027-01-09T00:45:00-05:00');
  const { guest, staff, ticket } = await setUpDoor();

  expect((await guest.get('/tickets?period=upcoming')).body.items).toHaveLength(1);
  expect((await postScan(testContext, staff, ticket)).body.result).toBe('ADMIT');
});

it('says when a ticket was used, even if its code is no longer current', async () => {
  const { staff, ticket } = await setUpDoor();
  testContext.clock.setTime('2027-01-08T23:15:00-05:00');
  const payload = createQrPayload(ticket, testContext.clock.getNow());
  await staff.post('/door/scan', { payload });
  testContext.clock.advanceTime(10 * MINUTE_MS);

  const { body } = await staff.post('/door/scan', { payload });

  expect(body).toMatchObject({ result: 'REJECT', reason: 'Already used at 23:15' });
});

it('admits once and grants the credit once when two scanners submit one ticket', async () => {
  const { guest, staff, ticket } = await setUpDoor();
  const secondStaff = await createTestStaff(testContext, ticket.venueId);

  const responses = await Promise.all([
    postScan(testContext, staff, ticket),
    postScan(testContext, secondStaff, ticket),
  ]);

  const outcomes = responses.map(({ body }) => body.reason ?? body.result).sort();
  expect(outcomes).toEqual(['ADMIT', 'Already used at 21:00']);
  expect(await getTickets(guest)).toMatchObject([{ status: 'used', creditRemainingCop: 30_000 }]);
});

it('returns ADMIT again to a retry that arrives after the code expired', async () => {
  const { staff, ticket } = await setUpDoor();
  const request = { payload: createQrPayload(ticket, testContext.clock.getNow()) };
  await staff.post('/door/scan', request, { 'idempotency-key': 'scan-1' });
  testContext.clock.advanceTime(5 * MINUTE_MS);

  const retry = await staff.post('/door/scan', request, { 'idempotency-key': 'scan-1' });

  expect(retry.body.result).toBe('ADMIT');
});

it('rejects a code from two minutes ago without consuming the ticket', async () => {
  const { guest, staff, ticket } = await setUpDoor();
  const payload = createQrPayload(ticket, testContext.clock.getTimeAfter(-2 * MINUTE_MS));

  const { body } = await staff.post('/door/scan', { payload });

  expect(body).toMatchObject({ result: 'REJECT', code: 'code_expired' });
  expect(await getTickets(guest)).toMatchObject([{ status: 'active' }]);
});

it.each([
  ['invalid_signature', { qrSecret: 'ab'.repeat(32) }],
  ['unknown_ticket', { id: randomUUID() }],
])('rejects with %s and shows no holder', async (code, alteredFields) => {
  const { staff, ticket } = await setUpDoor();

  const { body } = await postScan(testContext, staff, { ...ticket, ...alteredFields });

  expect(body).toEqual({ result: 'REJECT', code, reason: expect.any(String) });
});

it("rejects another venue's ticket and shows no holder", async () => {
  const { ticket } = await setUpDoor();
  const otherStaff = await createTestStaff(testContext, (await insertVenue(testContext)).id);

  const { body } = await postScan(testContext, otherStaff, ticket);

  expect(body).toEqual({ result: 'REJECT', code: 'wrong_venue', reason: expect.any(String) });
});

it('rejects a QR code that is not a ticket', async () => {
  const { staff } = await setUpDoor();

  const { body } = await staff.post('/door/scan', { payload: 'https://example.com/menu' });

  expect(body).toMatchObject({ result: 'REJECT', code: 'malformed_code' });
});

it('refuses a scan by a guest', async () => {
  const { guest, ticket } = await setUpDoor();

  expect((await postScan(testContext, guest, ticket)).status).toBe(403);
});
