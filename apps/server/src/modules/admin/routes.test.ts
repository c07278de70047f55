import { MINUTE_MS } from '@cocuyo/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { eraseAccount, findTablesContaining } from '../../../test/fixtures/accounts';
import { createFailedRefund } from '../../../test/fixtures/backOffice';
import { insertVoucher } from '../../../test/fixtures/gifts';
import { insertStaffedVenue, postPayment, postVoid } from '../../../test/fixtures/payments';
import { createTestAdmin, createTestUser } from '../../../test/fixtures/users';
import { insertVenue } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { liabilitySnapshots } from './tables';

const testContext = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createTestAdmin(testContext);
});

describe('user lookup', () => {
  it.each([
    [' Mateo@Example.com', { email: 'mateo@example.com' }],
    ['315 987 6543', { phone: '+573159876543' }],
    ['79.555.123', { idNumber: '79555123' }],
    ['800.197.268-4', { idType: 'NIT', idNumber: '800197268' }],
  ])('finds a user by %j', async (search, fields) => {
    const guest = await createTestUser(testContext, fields);

    const { body } = await admin.get(`/admin/users?${new URLSearchParams({ search })}`);

    expect(body.items).toMatchObject([{ id: guest.id }]);
  });

  it('shows what the user holds', async () => {
    const guest = await createTestUser(testContext, { balanceCop: 70_000, coins: 40 });
    await insertVoucher(testContext, guest, await insertVenue(testContext), {
      purchasedCop: 50_000,
      rewardCop: 20_000,
    });

    const { body } = await admin.get(`/admin/users/${guest.id}`);

    expect(body).toMatchObject({ wallet: { balanceCop: 70_000, coins: 40 }, vouchersCop: 70_000 });
  });

  it("lists the user's ledger, newest first", async () => {
    const guest = await createTestUser(testContext, { balanceCop: 100_000 });
    await postPayment(guest, await insertVenue(testContext), 85_500);

    const { body } = await admin.get(`/admin/users/${guest.id}/ledger`);

    expect(body.items).toMatchObject([
      { coins: 85 },
      { amountCop: -85_500 },
      { amountCop: 100_000 },
    ]);
  });
});

describe('correcting an ID number', () => {
  function patchIdNumber(guest, idNumber) {
    return admin.patch(`/admin/users/${guest.id}`, { idType: 'CC', idNumber });
  }

  it('stores it without separators', async () => {
    const guest = await createTestUser(testContext);

    await patchIdNumber(guest, '52.111.222');

    expect((await guest.get('/me')).body.idNumber).toBe('52111222');
  });

  it('refuses letters in a CC', async () => {
    const { body } = await patchIdNumber(await createTestUser(testContext), 'AB123456');

    expect(body).toMatchObject({ code: 'invalid_input', details: { field: 'idNumber' } });
  });

  it('records the actor but not the number', async () => {
    const guest = await createTestUser(testContext);

    await patchIdNumber(guest, '1098765432');

    const { body } = await admin.get('/admin/audit-entries');
    expect(body.items[0]).toMatchObject({
      action: 'id_number_corrected',
      actorId: admin.id,
      targetId: guest.id,
    });
    expect(await findTablesContaining(testContext, '1098765432')).toEqual(['users']);
  });

  it('refuses an erased account', async () => {
    const guest = await createTestUser(testContext);
    await eraseAccount(testContext, guest);

    expect((await patchIdNumber(guest, '52111222')).status).toBe(404);
  });
});

describe('liabilities', () => {
  let initialLiabilities;

  beforeEach(async () => {
    await testContext.database.delete(liabilitySnapshots);
    initialLiabilities = (await admin.get('/admin/liabilities')).body;
  });

  async function getLiabilityChanges() {
    await testContext.runJobs();
    const { body } = await admin.get('/admin/liabilities');
    return Object.fromEntries(
      Object.keys(body).map((name) => [name, body[name] - initialLiabilities[name]]),
    );
  }

  it('total balances, purchased vouchers and coins at 10 COP, without rewards', async () => {
    const guest = await createTestUser(testContext, { balanceCop: 70_000, coins: 40 });
    await insertVoucher(testContext, guest, await insertVenue(testContext), {
      purchasedCop: 50_000,
      rewardCop: 20_000,
    });

    expect(await getLiabilityChanges()).toMatchObject({
      balancesCop: 70_000,
      purchasedVouchersCop: 50_000,
      rewardVouchersCop: 20_000,
      coins: 40,
      totalCop: 120_400,
      erasedAccountsCop: 0,
    });
  });

  it('keep the totals and the time of the last refresh until the next one', async () => {
    const calculatedAt = testContext.clock.getNow().toISOString();
    testContext.clock.advanceTime(MINUTE_MS);
    await createTestUser(testContext, { balanceCop: 70_000 });

    const { body } = await admin.get('/admin/liabilities');

    expect(body).toEqual({ ...initialLiabilities, calculatedAt });
  });

  it('include a voucher in a pending gift', async () => {
    const guest = await createTestUser(testContext);
    const voucher = await insertVoucher(testContext, guest, await insertVenue(testContext), {
      purchasedCop: 50_000,
    });

    const gift = await guest.post('/gifts', {
      itemType: 'voucher',
      itemId: voucher.id,
      toContact: 'ana@example.com',
    });

    expect(gift.body.status).toBe('sent');
    expect(await getLiabilityChanges()).toMatchObject({ totalCop: 50_000 });
  });

  it('keep the 70,000 of an erased account', async () => {
    await eraseAccount(testContext, await createTestUser(testContext, { balanceCop: 70_000 }));

    expect(await getLiabilityChanges()).toMatchObject({
      totalCop: 70_000,
      erasedAccountsCop: 70_000,
    });
  });

  it('count a wallet of -100 coins as 0', async () => {
    const venue = await insertStaffedVenue(testContext);
    const guest = await createTestUser(testContext, { balanceCop: 200_000 });
    const { body: payment } = await postPayment(guest, venue, 101_000);
    await postPayment(guest, venue, 2_020, { paidCoins: 101, paidBalance: 1_010 });

    await postVoid(venue.manager, payment);

    expect((await guest.get('/wallet')).body.coins).toBe(-100);
    expect(await getLiabilityChanges()).toMatchObject({ coins: 0 });
  });
});

describe('a failed card refund', () => {
  async function findFailedRefund(paymentId) {
    const { body } = await admin.get('/admin/failed-card-refunds');
    return body.items.find(({ id }) => id === paymentId);
  }

  it("is listed with the processor's error", async () => {
    const paymentId = await createFailedRefund(testContext);

    expect(await findFailedRefund(paymentId)).toMatchObject({
      amountCop: 50_000,
      errorMessage: expect.stringContaining('503'),
    });
  });

  it('is completed by a retry', async () => {
    const paymentId = await createFailedRefund(testContext);

    await admin.post(`/admin/failed-card-refunds/${paymentId}/retry`);
    await testContext.runJobs();

    expect(testContext.cardProcessor.getPayment(paymentId).status).toBe('refunded');
    expect(await findFailedRefund(paymentId)).toBeUndefined();
  });
});
