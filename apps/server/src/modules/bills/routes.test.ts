import { MINUTE_MS } from '@cocuyo/core';
import { beforeEach, expect, it } from 'vitest';
import { createBill, insertStaffedVenue, postBillPayment } from '../../../test/fixtures/payments';
import { createTestUser } from '../../../test/fixtures/users';
import { getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
let venue;
let guest;
let bill;

beforeEach(async () => {
  venue = await insertStaffedVenue(testContext);
  guest = await createTestUser(testContext, { balanceCop: 100_000 });
  bill = await createBill(venue, 60_000);
});

async function getStaffBill() {
  return (await venue.staff.get(`/staff/bills/${bill.id}`)).body;
}

it("turns to paid, with the payer's name, when a guest pays it", async () => {
  await postBillPayment(guest, bill);

  expect(await getStaffBill()).toMatchObject({
    status: 'paid',
    payment: { payerName: 'Valentina Rojas', totalCop: 60_000 },
  });
});

it('does not tell another guest who paid', async () => {
  const otherGuest = await createTestUser(testContext);
  await postBillPayment(guest, bill);

  const { body } = await otherGuest.get(`/bills/${bill.id}`);

  expect(body).toEqual({
    id: bill.id,
    venueId: venue.id,
    totalCop: 60_000,
    status: 'paid',
    expiresAt: bill.expiresAt,
  });
});

it('charges one of two guests who pay it at once', async () => {
  const guests = [guest, await createTestUser(testContext, { balanceCop: 100_000 })];

  const responses = await Promise.all(guests.map((payer) => postBillPayment(payer, bill)));

  const wallets = await Promise.all(guests.map(getWallet));
  expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'bill_already_paid',
    'paid',
  ]);
  expect(wallets[0].balanceCop + wallets[1].balanceCop).toBe(140_000);
});

it.each([
  [15 * MINUTE_MS - 1, { status: 'paid' }],
  [15 * MINUTE_MS, { code: 'bill_expired' }],
])('answers a payment after %i ms with %j', async (elapsedMs, expectedBody) => {
  testContext.clock.advanceTime(elapsedMs);

  expect((await postBillPayment(guest, bill)).body).toMatchObject(expectedBody);
});

it('stays open when a payment is refused', async () => {
  await postBillPayment(await createTestUser(testContext, { balanceCop: 59_999 }), bill);

  expect(await getStaffBill()).toMatchObject({ status: 'open', payment: null });
});

it('cannot be paid once staff cancel it', async () => {
  await venue.staff.post(`/staff/bills/${bill.id}/cancel`);

  expect((await postBillPayment(guest, bill)).body.code).toBe('bill_cancelled');
});

it('stays paid when staff cancel it too late', async () => {
  await postBillPayment(guest, bill);

  expect((await venue.staff.post(`/staff/bills/${bill.id}/cancel`)).body.status).toBe('paid');
});

it("cannot be cancelled by another venue's staff", async () => {
  const { staff: otherStaff } = await insertStaffedVenue(testContext);

  expect((await otherStaff.post(`/staff/bills/${bill.id}/cancel`)).status).toBe(404);
  expect(await getStaffBill()).toMatchObject({ status: 'open' });
});
