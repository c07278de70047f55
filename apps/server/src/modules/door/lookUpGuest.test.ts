import { expect, it } from 'vitest';
import { createOpenDoor } from '../../../test/fixtures/door';
import { createTicketHolder } from '../../../test/fixtures/gifts';
import { insertStaffedVenue } from '../../../test/fixtures/payments';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

async function findHolderNames(staff, idNumber) {
  const { body } = await staff.post('/door/lookup', { idNumber });
  return body.tickets.map((ticket) => ticket.holderName);
}

it.each([
  ['52.123.456', 'CC', '52123456'],
  [' C.C. 52 123 456 ', 'CC', '52123456'],
  ['pp-123456', 'PP', 'PP123456'],
  ['900.123.456-8', 'NIT', '900123456'],
])('finds %j', async (text, idType, idNumber) => {
  const { staff, ticketType } = await createOpenDoor(testContext);
  await createTicketHolder(testContext, ticketType, { name: 'Mateo Gil', idType, idNumber });

  expect(await findHolderNames(staff, text)).toEqual(['Mateo Gil']);
});

it('names each account that shares the ID number', async () => {
  const { staff, ticketType } = await createOpenDoor(testContext);
  await createTicketHolder(testContext, ticketType, { name: 'Mateo Gil', idNumber: '1020304050' });

  expect(await findHolderNames(staff, '1020304050')).toEqual(['Sara Gil', 'Mateo Gil']);
});

it('does not match part of an ID number', async () => {
  const { staff } = await createOpenDoor(testContext);

  expect(await findHolderNames(staff, '102030')).toEqual([]);
});

it("does not find another venue's guest", async () => {
  await createOpenDoor(testContext);
  const { staff } = await insertStaffedVenue(testContext);

  expect(await findHolderNames(staff, '1020304050')).toEqual([]);
});

it("does not find tomorrow's guest", async () => {
  const { staff } = await createOpenDoor(testContext, { startsAt: '2027-01-09T22:00:00-05:00' });

  expect(await findHolderNames(staff, '1020304050')).toEqual([]);
});

it('refuses the 61st lookup in ten minutes', async () => {
  const { staff } = await createOpenDoor(testContext);
  await Promise.all(Array.from({ length: 60 }, () => findHolderNames(staff, '1020304050')));

  const response = await staff.post('/door/lookup', { idNumber: '1020304050' });

  expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

it('keeps the ID number out of the log', async () => {
  const { staff } = await createOpenDoor(testContext);

  await findHolderNames(staff, '1020304050');

  expect(testContext.logLines.join('')).not.toContain('1020304050');
});
