import { DAY_MS } from '@cocuyo/core';
import { expect, it } from 'vitest';
import {
  createOpenDoor,
  postAdmissionReversal,
  postManualAdmission,
} from '../../../test/fixtures/door';
import { getVenueFunds, getVoucher, postPayment } from '../../../test/fixtures/payments';
import { buyTickets, getTickets, postScan } from '../../../test/fixtures/tickets';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { auditLedger } from '../ledger/auditLedger';

const testContext = setUpTestServer();

async function setUpAdmission() {
  const door = await createOpenDoor(testContext);
  await postManualAdmission(door.staff, door.ticket);
  return door;
}

it('takes back the 30,000 of credit and the stamp', async () => {
  const { staff, guest, venue, ticket } = await setUpAdmission();

  await postAdmissionReversal(staff, ticket);

  expect(await getVenueFunds(guest, venue)).toMatchObject({ creditCop: 0 });
  expect((await getVoucher(guest, venue))?.stamps ?? 0).toBe(0);
  expect(await auditLedger(testContext.database)).toEqual([]);
});

it('keeps a stamp that another admission also earned', async () => {
  const { staff, guest, venue, ticket, ticketType } = await setUpAdmission();
  const [otherTicket] = await buyTickets(guest, ticketType);
  await postScan(testContext, staff, otherTicket);

  await postAdmissionReversal(staff, ticket);

  expect(await getVoucher(guest, venue)).toMatchObject({ stamps: 1 });
});

it("admits the real holder afterwards, with their phone's cached secret", async () => {
  const { staff, guest, venue, ticket } = await setUpAdmission();
  await postAdmissionReversal(staff, ticket);

  const { body } = await postScan(testContext, staff, ticket);

  expect(body.result).toBe('ADMIT');
  expect(await getVenueFunds(guest, venue)).toMatchObject({ creditCop: 30_000 });
});

it("does not reverse the real holder's admission when the request is retried", async () => {
  const { staff, guest, ticket } = await setUpAdmission();
  await postAdmissionReversal(staff, ticket, { 'idempotency-key': 'reversal-1' });
  await postScan(testContext, staff, ticket);

  await postAdmissionReversal(staff, ticket, { 'idempotency-key': 'reversal-1' });

  expect(await getTickets(guest)).toMatchObject([{ status: 'used' }]);
});

it('reverses once when two staff members ask at the same time', async () => {
  const { staff, manager, ticket } = await setUpAdmission();

  const responses = await Promise.all([
    postAdmissionReversal(staff, ticket),
    postAdmissionReversal(manager, ticket),
  ]);

  expect(responses.map(({ body }) => body.code).sort()).toEqual(['ticket_not_admitted', undefined]);
});

it.each([
  [
    'credit_already_spent',
    ({ guest, venue }) => postPayment(guest, venue, 5_000, { paidBalance: 0 }),
  ],
  ['event_cancelled', ({ manager, event }) => manager.post(`/manage/events/${event.id}/cancel`)],
  ['event_ended', () => testContext.clock.advanceTime(DAY_MS)],
])('refuses with %s and leaves the ticket used', async (code, changeState) => {
  const door = await setUpAdmission();
  await changeState(door);

  const response = await postAdmissionReversal(door.staff, door.ticket);

  expect(response).toMatchObject({ status: 409, body: { code } });
  expect(await getTickets(door.guest)).toMatchObject([{ status: 'used' }]);
});

it("does not find another venue's ticket", async () => {
  const { ticket } = await setUpAdmission();
  const { staff } = await createOpenDoor(testContext);

  expect((await postAdmissionReversal(staff, ticket)).status).toBe(404);
});
