import { DAY_MS } from '@cocuyo/core';
import { beforeEach, expect, it } from 'vitest';
import {
  getAuditEntries,
  getStatement,
  getVenueBalance,
  postPayout,
} from '../../../test/fixtures/backOffice';
import { insertStaffedVenue, postPayment } from '../../../test/fixtures/payments';
import { createTestAdmin, createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
let admin;
let venue;

beforeEach(async () => {
  admin = await createTestAdmin(testContext);
  venue = await insertStaffedVenue(testContext);
  await postPayment(await createTestUser(testContext, { balanceCop: 100_000 }), venue, 100_000);
});

it('leaves 70,000 of 100,000 owed after a payout of 30,000', async () => {
  await postPayout(admin, venue, 30_000);

  expect(await getVenueBalance(venue)).toMatchObject({ owedCop: 70_000 });
});

it('records one payout for two simultaneous requests with one Idempotency-Key', async () => {
  const headers = { 'idempotency-key': 'payout' };

  const [first, second] = await Promise.all([
    postPayout(admin, venue, 30_000, headers),
    postPayout(admin, venue, 30_000, headers),
  ]);

  expect(second.body).toEqual(first.body);
  expect((await admin.get(`/manage/venues/${venue.id}/payouts`)).body.items).toEqual([first.body]);
});

it('refuses 100,001 when 100,000 is owed', async () => {
  const { body } = await postPayout(admin, venue, 100_001);

  expect(body).toMatchObject({ code: 'payout_exceeds_owed', details: { owedCop: 100_000 } });
});

it('accepts one of five simultaneous payouts of 60,000', async () => {
  await Promise.all(Array.from({ length: 5 }, () => postPayout(admin, venue, 60_000)));

  expect(await getVenueBalance(venue)).toMatchObject({ owedCop: 40_000 });
});

it('owes a reversed payout again, once, from the night of the reversal', async () => {
  const { body: payout } = await postPayout(admin, venue, 30_000);
  testContext.clock.advanceTime(DAY_MS);

  await admin.post(`/admin/payouts/${payout.id}/reverse`);
  await admin.post(`/admin/payouts/${payout.id}/reverse`);

  expect(await getStatement(venue, '2027-01-09')).toMatchObject({
    openingOwedCop: 70_000,
    closingOwedCop: 100_000,
  });
});

it('records who made the payout', async () => {
  await postPayout(admin, venue, 30_000);

  expect(await getAuditEntries(venue)).toMatchObject([
    {
      action: 'payout_recorded',
      actorId: admin.id,
      actorName: 'Camilo Duarte',
      details: { amountCop: 30_000 },
    },
  ]);
});
