import { DAY_MS } from '@cocuyo/core';
import { beforeEach, expect, it } from 'vitest';
import {
  admitGuest,
  getVenueFunds,
  getVoucher,
  insertStaffedVenue,
  postPayment,
  postRedemption,
  postVoid,
  postVoucherPurchase,
  postVoucherScan,
} from '../../../test/fixtures/payments';
import { createTestAdmin, createTestUser } from '../../../test/fixtures/users';
import { getTransfers, getWallet, postTopUp } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
let venue;

beforeEach(async () => {
  venue = await insertStaffedVenue(testContext);
});

it('restores credit, voucher, coins and balance, and reverses the coins earned', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 190_000, coins: 5_910 });
  await admitGuest(testContext, guest, venue, { creditCop: 30_000 });
  await postVoucherPurchase(guest, venue, 50_000);
  const tenders = { paidBalance: 60_000, paidCoins: 6_000 };
  const { body: payment } = await postPayment(guest, venue, 200_000, tenders);

  const { body } = await postVoid(venue.manager, payment);

  expect(body.status).toBe('voided');
  expect(await getVenueFunds(guest, venue)).toMatchObject({
    creditCop: 30_000,
    voucherCop: 50_000,
    coins: 6_000,
    balanceCop: 100_000,
  });
});

it("restores a redemption to the voucher's reward and purchased parts", async () => {
  const rewardVenue = await insertStaffedVenue(testContext, {
    stampGoal: 1,
    stampRewardCop: 20_000,
  });
  const guest = await createTestUser(testContext, { balanceCop: 90_000 });
  await admitGuest(testContext, guest, rewardVenue);
  await postVoucherPurchase(guest, rewardVenue, 50_000);
  const { body: scan } = await postVoucherScan(
    testContext,
    rewardVenue.staff,
    await getVoucher(guest, rewardVenue),
  );
  const { body: redemption } = await postRedemption(rewardVenue.staff, scan, 45_000);

  await postVoid(rewardVenue.manager, redemption);

  expect(redemption.paidVoucher).toBe(45_000);
  expect(await getVoucher(guest, rewardVenue)).toMatchObject({
    rewardCop: 20_000,
    purchasedCop: 50_000,
  });
});

it('lapses the restored credit of an event that has ended', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 40_000 });
  await admitGuest(testContext, guest, venue, { creditCop: 30_000 });
  const { body: payment } = await postPayment(guest, venue, 30_000, { paidBalance: 0 });
  testContext.clock.advanceTime(DAY_MS);

  await postVoid(venue.manager, payment);

  expect((await getTransfers(testContext, guest)).slice(-2)).toMatchObject([
    { type: 'refund', destinationKind: 'cover_credit', amount: 30_000 },
    { type: 'credit_lapse', sourceKind: 'cover_credit', amount: 30_000 },
  ]);
});

it('makes the coin balance negative if the coins earned were spent', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 101_000 });
  const { body: payment } = await postPayment(guest, venue, 100_000);
  await postPayment(guest, venue, 2_000, { paidCoins: 100, paidBalance: 1_000 });

  await postVoid(venue.manager, payment);

  expect(await getWallet(guest)).toMatchObject({ balanceCop: 100_000, coins: -99 });
});

it('credits in full above the maximum balance', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 5_000_000 });
  const { body: payment } = await postPayment(guest, venue, 100_000);
  const { body: topUp } = await postTopUp(guest, 100_000);
  await testContext.cardProcessor.completePayment(topUp.id, 'approved');

  await postVoid(await createTestAdmin(testContext), payment);

  expect(await getWallet(guest)).toMatchObject({ balanceCop: 5_100_000 });
});

it('refunds once when two voids arrive together', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 50_000 });
  const { body: payment } = await postPayment(guest, venue, 30_000);

  const responses = await Promise.all([
    postVoid(venue.manager, payment),
    postVoid(venue.manager, payment),
  ]);

  expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'payment_already_voided',
    'voided',
  ]);
  expect(await getWallet(guest)).toMatchObject({ balanceCop: 50_000, coins: 0 });
});

it("refuses the guest, staff and another venue's manager", async () => {
  const guest = await createTestUser(testContext, { balanceCop: 50_000 });
  const { body: payment } = await postPayment(guest, venue, 30_000);
  const { manager: otherManager } = await insertStaffedVenue(testContext);

  for (const user of [guest, venue.staff, otherManager]) {
    expect((await postVoid(user, payment)).status).toBe(403);
  }
  expect(await getWallet(guest)).toMatchObject({ balanceCop: 20_000 });
});

it('records who voided the payment', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 50_000 });
  const { body: payment } = await postPayment(guest, venue, 30_000);

  await postVoid(venue.manager, payment);

  const { rows } = await testContext.database.$client.query(
    'select actor_id, action from audit_entries where target_id = $1',
    [payment.id],
  );
  expect(rows).toEqual([{ actor_id: venue.manager.id, action: 'payment_voided' }]);
});
