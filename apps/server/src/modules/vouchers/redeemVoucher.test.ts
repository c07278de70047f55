import { MINUTE_MS, TIME_STEP_MS } from '@cocuyo/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { eraseAccount } from '../../../test/fixtures/accounts';
import {
  admitGuest,
  createVoucherPayload,
  getVenueFunds,
  getVoucher,
  insertStaffedVenue,
  postPayment,
  postRedemption,
  postVoucherPurchase,
  postVoucherScan,
} from '../../../test/fixtures/payments';
import { createQrPayload } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
let venue;
let guest;
let voucher;

beforeEach(async () => {
  venue = await insertStaffedVenue(testContext);
  guest = await createTestUser(testContext, { balanceCop: 100_000 });
  await postVoucherPurchase(guest, venue, 50_000);
  voucher = await getVoucher(guest, venue);
});

async function scanCurrentCode() {
  return (await postVoucherScan(testContext, venue.staff, voucher)).body;
}

async function scanPayload(payload) {
  return (await venue.staff.post('/staff/voucher-scans', { payload })).body;
}

describe('scanning', () => {
  it("shows the holder and the voucher's balance", async () => {
    expect(await scanCurrentCode()).toMatchObject({
      holderName: 'Valentina Rojas',
      balanceCop: 50_000,
    });
  });

  it('refuses a code that is two steps old', async () => {
    const payload = createVoucherPayload(
      voucher,
      testContext.clock.getTimeAfter(-2 * TIME_STEP_MS),
    );

    expect(await scanPayload(payload)).toMatchObject({ code: 'voucher_code_expired' });
  });

  it('refuses a code signed with another secret', async () => {
    const payload = createVoucherPayload(
      { ...voucher, qrSecret: 'ab'.repeat(32) },
      testContext.clock.getNow(),
    );

    expect(await scanPayload(payload)).toMatchObject({ code: 'voucher_code_invalid' });
  });

  it.each([
    ['as it is', createQrPayload],
    ["with the voucher's prefix", createVoucherPayload],
  ])('refuses a door code %s', async (_description, createPayload) => {
    const ticket = await admitGuest(testContext, guest, venue);

    const body = await scanPayload(createPayload(ticket, testContext.clock.getNow()));

    expect(body.code).toBe('voucher_code_invalid');
  });

  it("refuses another venue's voucher", async () => {
    const { staff: otherStaff } = await insertStaffedVenue(testContext);

    expect((await postVoucherScan(testContext, otherStaff, voucher)).body.code).toBe(
      'code_for_other_venue',
    );
  });

  it('refuses the cached code of an erased account', async () => {
    await eraseAccount(testContext, guest);

    expect(await scanCurrentCode()).toMatchObject({ code: 'voucher_code_invalid' });
  });

  it('refuses the cached code of a voucher with no balance', async () => {
    await postPayment(guest, venue, 50_000, { paidBalance: 0 });

    expect(await scanCurrentCode()).toMatchObject({ code: 'voucher_empty' });
  });

  it('refuses a code that was redeemed', async () => {
    await postRedemption(venue.staff, await scanCurrentCode(), 10_000);

    expect(await scanCurrentCode()).toMatchObject({ code: 'voucher_code_used' });
  });
});

describe('redeeming', () => {
  it('takes only from the voucher and earns no coins', async () => {
    await admitGuest(testContext, guest, venue, { creditCop: 30_000 });

    await postRedemption(venue.staff, await scanCurrentCode(), 35_000);

    expect(await getVenueFunds(guest, venue)).toMatchObject({
      voucherCop: 15_000,
      creditCop: 30_000,
      balanceCop: 10_000,
      coins: 90,
    });
  });

  it.each([
    [5 * MINUTE_MS - 1, { status: 'paid' }],
    [5 * MINUTE_MS, { code: 'voucher_code_expired' }],
  ])('answers %i ms after the scan with %j', async (elapsedMs, expectedBody) => {
    const scan = await scanCurrentCode();
    testContext.clock.advanceTime(elapsedMs);

    expect((await postRedemption(venue.staff, scan, 10_000)).body).toMatchObject(expectedBody);
  });

  it('lets staff correct an amount above the balance without a new scan', async () => {
    const scan = await scanCurrentCode();

    expect((await postRedemption(venue.staff, scan, 50_001)).body.code).toBe(
      'insufficient_voucher',
    );
    expect((await postRedemption(venue.staff, scan, 50_000)).status).toBe(201);
  });

  it('redeems once when two staff members scanned the same code', async () => {
    const scans = [
      await scanCurrentCode(),
      (await postVoucherScan(testContext, venue.manager, voucher)).body,
    ];

    await Promise.all([
      postRedemption(venue.staff, scans[0], 10_000),
      postRedemption(venue.manager, scans[1], 10_000),
    ]);

    expect(await getVoucher(guest, venue)).toMatchObject({ balanceCop: 40_000 });
  });

  it('redeems the next code too', async () => {
    await postRedemption(venue.staff, await scanCurrentCode(), 10_000);
    testContext.clock.advanceTime(TIME_STEP_MS);

    await postRedemption(venue.staff, await scanCurrentCode(), 10_000);

    expect(await getVoucher(guest, venue)).toMatchObject({ balanceCop: 30_000 });
  });

  it('returns the first result to a retry', async () => {
    const scan = await scanCurrentCode();
    const headers = { 'idempotency-key': 'redemption' };
    const { body: redemption } = await postRedemption(venue.staff, scan, 10_000, headers);

    expect((await postRedemption(venue.staff, scan, 10_000, headers)).body).toEqual(redemption);
  });

  it('never overspends with a simultaneous payment by the guest', async () => {
    const scan = await scanCurrentCode();

    const responses = await Promise.all([
      postRedemption(venue.staff, scan, 30_000),
      postPayment(guest, venue, 30_000, { paidBalance: 0 }),
    ]);

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(await getVoucher(guest, venue)).toMatchObject({ balanceCop: 20_000 });
  });

  it("refuses another venue's staff", async () => {
    const { staff: otherStaff } = await insertStaffedVenue(testContext);

    expect((await postRedemption(otherStaff, await scanCurrentCode(), 10_000)).status).toBe(404);
  });
});
