import { MINUTE_MS } from '@cocuyo/core';
import { expect, it } from 'vitest';
import { createTestUser } from '../../../test/fixtures/users';
import { getTransfers, getWallet, postTopUp } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

it.each([
  ['approved', 50_000],
  ['declined', 0],
])('leaves a top-up of 50,000 that is %s as a balance of %i', async (status, balanceCop) => {
  const guest = await createTestUser(testContext);
  const { body: topUp } = await postTopUp(guest, 50_000);

  await testContext.cardProcessor.completePayment(topUp.id, status);

  expect(await getWallet(guest)).toMatchObject({ balanceCop, coins: 0, pendingTopUpCop: 0 });
});

it.each([9_999, 2_000_001])('refuses an amount of %i', async (amountCop) => {
  const guest = await createTestUser(testContext);

  expect((await postTopUp(guest, amountCop)).status).toBe(422);
});

it('returns the first top-up to a retry', async () => {
  const guest = await createTestUser(testContext);
  const first = await postTopUp(guest, 50_000, { 'idempotency-key': 'top-up-1' });

  const retry = await postTopUp(guest, 50_000, { 'idempotency-key': 'top-up-1' });

  expect(retry.body).toEqual(first.body);
  expect((await guest.get('/topups?status=pending')).body.items).toHaveLength(1);
});

it('posts one ledger entry for five simultaneous copies of an approval', async () => {
  const guest = await createTestUser(testContext);
  const { body: topUp } = await postTopUp(guest, 50_000);

  await Promise.all(
    Array.from({ length: 5 }, () =>
      testContext.cardProcessor.completePayment(topUp.id, 'approved'),
    ),
  );

  expect(await getTransfers(testContext, guest)).toMatchObject([{ type: 'topup', amount: 50_000 }]);
});

it('refuses one of two simultaneous top-ups of 200,000 on 4,700,000 before any charge', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 4_700_000 });
  testContext.cardProcessor.payments.clear();

  const responses = await Promise.all([postTopUp(guest, 200_000), postTopUp(guest, 200_000)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  expect(testContext.cardProcessor.payments.size).toBe(1);
});

it('stops counting a cancelled top-up toward the maximum', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 4_700_000 });
  const { body: topUp } = await postTopUp(guest, 200_000);

  await guest.post(`/topups/${topUp.id}/cancel`);

  expect((await postTopUp(guest, 300_000)).status).toBe(201);
});

it('refunds a late approval that would exceed the maximum balance', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 4_700_000 });
  const { body: expiredTopUp } = await postTopUp(guest, 200_000);
  testContext.clock.advanceTime(20 * MINUTE_MS);
  await testContext.runJobs();
  await postTopUp(guest, 200_000);

  await testContext.cardProcessor.completePayment(expiredTopUp.id, 'approved');
  await testContext.runJobs();

  expect((await guest.get(`/topups/${expiredTopUp.id}`)).body.status).toBe('refunded');
  expect(await getWallet(guest)).toMatchObject({ balanceCop: 4_700_000 });
});
