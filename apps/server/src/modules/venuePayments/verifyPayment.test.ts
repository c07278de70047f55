import { MINUTE_MS } from '@cocuyo/core';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createBill,
  insertStaffedVenue,
  postBillPayment,
  postPayment,
  postVoid,
} from '../../../test/fixtures/payments';
import { createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
let venue;
let guest;
let payment;

beforeEach(async () => {
  venue = await insertStaffedVenue(testContext);
  guest = await createTestUser(testContext, { balanceCop: 100_000 });
  payment = (await postPayment(guest, venue, 30_000)).body;
});

function postVerification(staff, { id }, headers = {}) {
  return staff.post(`/staff/payments/${id}/verify`, undefined, headers);
}

it('verifies a payment and shows its payer and total', async () => {
  const { body } = await postVerification(venue.staff, payment);

  expect(body).toMatchObject({
    result: 'verified',
    payment: { payerName: 'Valentina Rojas', totalCop: 30_000 },
  });
});

it('tells a second scan when the payment was verified', async () => {
  const verifiedAt = testContext.clock.getNow().toISOString();
  await postVerification(venue.staff, payment);
  testContext.clock.advanceTime(10 * MINUTE_MS);

  const { body } = await postVerification(venue.staff, payment);

  expect(body).toMatchObject({ result: 'already_verified', payment: { verifiedAt } });
});

it('gives a retry of the first scan the same result', async () => {
  const headers = { 'idempotency-key': 'scan' };
  await postVerification(venue.staff, payment, headers);

  expect((await postVerification(venue.staff, payment, headers)).body.result).toBe('verified');
});

it('verifies for only one of two simultaneous scans', async () => {
  const responses = await Promise.all([
    postVerification(venue.staff, payment),
    postVerification(venue.manager, payment),
  ]);

  expect(responses.map(({ body }) => body.result).sort()).toEqual(['already_verified', 'verified']);
});

it('does not verify a voided payment', async () => {
  await postVoid(venue.manager, payment);

  expect((await postVerification(venue.staff, payment)).body.result).toBe('voided');
});

it('does not accept a paid bill as a new payment', async () => {
  const { body: billPayment } = await postBillPayment(guest, await createBill(venue, 20_000));

  expect((await postVerification(venue.staff, billPayment)).body.result).toBe('already_verified');
});

it("refuses another venue's staff and leaves the payment unverified", async () => {
  const otherVenue = await insertStaffedVenue(testContext);

  const { body } = await postVerification(otherVenue.staff, payment);

  expect(body.code).toBe('code_for_other_venue');
  expect((await guest.get(`/payments/${payment.id}`)).body.verifiedAt).toBeNull();
});

it('refuses a guest', async () => {
  expect((await postVerification(guest, payment)).status).toBe(403);
});

describe("tonight's payments", () => {
  it.each([
    ['2027-01-09T05:59:00-05:00', 1],
    ['2027-01-09T06:00:00-05:00', 0],
  ])("at %s list %i of Friday evening's", async (time, expectedCount) => {
    testContext.clock.setTime(time);

    expect((await venue.staff.get('/staff/payments')).body.items).toHaveLength(expectedCount);
  });

  it("are hidden from another venue's manager", async () => {
    const { manager } = await insertStaffedVenue(testContext);

    expect((await manager.get('/staff/payments')).body.items).toEqual([]);
    expect((await manager.get(`/manage/venues/${venue.id}/payments`)).status).toBe(403);
  });
});
