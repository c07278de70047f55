import { beforeEach, expect, it } from 'vitest';
import { insertStaffedVenue, postPayment } from '../../../test/fixtures/payments';
import { createTestUser } from '../../../test/fixtures/users';
import { getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
const HEADERS = { 'idempotency-key': 'timed-out' };
let venue;
let guest;

beforeEach(async () => {
  venue = await insertStaffedVenue(testContext);
  guest = await createTestUser(testContext, { balanceCop: 100_000 });
});

function postResolution(user, headers = HEADERS) {
  return user.post('/payments/resolve', undefined, headers);
}

it('returns the payment that was made with the key', async () => {
  const { body: payment } = await postPayment(guest, venue, 30_000, {}, HEADERS);

  expect((await postResolution(guest)).body).toEqual(payment);
});

it('answers payment_not_received for an unused key, also when asked again', async () => {
  const expectedResponse = { status: 409, body: { code: 'payment_not_received' } };

  expect(await postResolution(guest)).toMatchObject(expectedResponse);
  expect(await postResolution(guest)).toMatchObject(expectedResponse);
});

it('refuses a delayed payment after reporting that it was not received', async () => {
  await postResolution(guest);

  const { body } = await postPayment(guest, venue, 30_000, {}, HEADERS);

  expect(body.code).toBe('idempotency_key_reused');
  expect(await getWallet(guest)).toMatchObject({ balanceCop: 100_000 });
});

it('agrees with the outcome of a simultaneous payment', async () => {
  for (let index = 0; index < 10; index += 1) {
    const headers = { 'idempotency-key': `simultaneous-${index}` };

    const [payment, resolution] = await Promise.all([
      postPayment(guest, venue, 1_000, {}, headers),
      postResolution(guest, headers),
    ]);

    expect(['201 200', '422 409']).toContain(`${payment.status} ${resolution.status}`);
  }
});

it("does not return another guest's payment with the same key", async () => {
  await postPayment(guest, venue, 30_000, {}, HEADERS);

  const { body } = await postResolution(await createTestUser(testContext));

  expect(body.code).toBe('payment_not_received');
});
