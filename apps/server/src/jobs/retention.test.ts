import { DAY_MS } from '@cocuyo/core';
import { expect, it } from 'vitest';
import {
  createBill,
  getVoucher,
  insertStaffedVenue,
  postBillPayment,
  postVoucherPurchase,
  postVoucherScan,
} from '../../test/fixtures/payments';
import { createTestUser } from '../../test/fixtures/users';
import { setUpTestServer } from '../../test/setUpTestServer';
import { generateId } from '../database/columns';
import { bills } from '../modules/bills/tables';
import { idempotencyKeys } from '../modules/idempotency/tables';
import { voucherScans } from '../modules/vouchers/tables';

const testContext = setUpTestServer();

function insertIdempotencyKey(key, ageMs) {
  const operationId = generateId({ msecs: Date.now() - ageMs });
  return testContext.database
    .insert(idempotencyKeys)
    .values({ userId: generateId(), key, requestHash: '', operationId });
}

it('keeps an idempotency key for 90 days', async () => {
  await insertIdempotencyKey('recent', 89 * DAY_MS);
  await insertIdempotencyKey('old', 91 * DAY_MS);

  await testContext.runJobs();

  const keys = (await testContext.database.select().from(idempotencyKeys)).map(({ key }) => key);
  expect(keys).toContain('recent');
  expect(keys).not.toContain('old');
});

it('keeps only paid bills after 90 days', async () => {
  const venue = await insertStaffedVenue(testContext);
  await createBill(venue, 20_000);
  const paidBill = await createBill(venue, 50_000);
  await postBillPayment(await createTestUser(testContext, { balanceCop: 50_000 }), paidBill);

  testContext.clock.advanceTime(91 * DAY_MS);
  await testContext.runJobs();

  expect(await testContext.database.select().from(bills)).toMatchObject([{ id: paidBill.id }]);
});

it('keeps a voucher scan for 90 days', async () => {
  const venue = await insertStaffedVenue(testContext);
  const guest = await createTestUser(testContext, { balanceCop: 50_000 });
  await postVoucherPurchase(guest, venue, 50_000);
  const voucher = await getVoucher(guest, venue);
  await postVoucherScan(testContext, venue.staff, voucher);
  testContext.clock.advanceTime(2 * DAY_MS);
  const { body: recentScan } = await postVoucherScan(testContext, venue.staff, voucher);

  testContext.clock.advanceTime(89 * DAY_MS);
  await testContext.runJobs();

  expect(await testContext.database.select().from(voucherScans)).toMatchObject([
    { id: recentScan.id },
  ]);
});
