import { DAY_MS } from '@cocuyo/core';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  admitGuest,
  getVoucher,
  insertStaffedVenue,
  postPayment,
  postVoid,
  postVoucherPurchase,
} from '../../../test/fixtures/payments';
import { buyTickets, postScan } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { runTransaction } from '../../database/runTransaction';
import { grantStamp } from './grantStamp';

const testContext = setUpTestServer();
let venue;
let guest;

beforeEach(async () => {
  venue = await insertStaffedVenue(testContext, {
    stampGoal: 3,
    stampMinimumCop: 20_000,
    stampRewardCop: 15_000,
  });
  guest = await createTestUser(testContext, { balanceCop: 2_000_000 });
});

async function payFromBalance(totalCop) {
  return (await postPayment(guest, venue, totalCop, { useVoucher: false })).body;
}

/** Pays the stamp minimum on each of the next `dayCount` days, and returns the payments. */
async function payDaily(dayCount) {
  const payments = [];
  while (payments.length < dayCount) {
    testContext.clock.advanceTime(DAY_MS);
    payments.push(await payFromBalance(20_000));
  }
  return payments;
}

describe('granting', () => {
  it('stamps on admission', async () => {
    await admitGuest(testContext, guest, venue);

    expect(await getVoucher(guest, venue)).toMatchObject({
      stamps: 1,
      stampGoal: 3,
      status: 'empty',
    });
  });

  it.each([
    [19_999, false],
    [20_000, true],
  ])('for a payment of %i, stampEarned is %s', async (totalCop, stampEarned) => {
    expect(await payFromBalance(totalCop)).toMatchObject({ stampEarned });
  });

  it.each([
    ['2027-01-09T05:59:00-05:00', 1],
    ['2027-01-09T06:00:00-05:00', 2],
  ])('after a Friday admission and a payment at %s, the card has %i', async (time, stamps) => {
    await admitGuest(testContext, guest, venue);
    testContext.clock.setTime(time);

    await payFromBalance(20_000);

    expect(await getVoucher(guest, venue)).toMatchObject({ stamps });
  });

  it('adds the reward and starts a new card at the goal', async () => {
    const payments = await payDaily(3);

    expect(payments.map(({ stampRewardCop }) => stampRewardCop)).toEqual([0, 0, 15_000]);
    expect(await getVoucher(guest, venue)).toMatchObject({ stamps: 0, balanceCop: 15_000 });
  });

  it('spends the reward before the purchased part', async () => {
    await postVoucherPurchase(guest, venue, 50_000);
    await payDaily(3);

    await postPayment(guest, venue, 18_000, { paidBalance: 0 });

    expect(await getVoucher(guest, venue)).toMatchObject({ rewardCop: 0, purchasedCop: 47_000 });
  });

  it('stamps an earlier business date once, after a later one', async () => {
    const visit = { userId: guest.id, venueId: venue.id, occurredAt: testContext.clock.getNow() };
    await payDaily(1);

    await runTransaction(testContext.database, (transaction) => grantStamp(transaction, visit));
    await runTransaction(testContext.database, (transaction) => grantStamp(transaction, visit));

    expect(await getVoucher(guest, venue)).toMatchObject({ stamps: 2 });
  });

  it("gives one stamp and no deadlock for one guest's simultaneous admissions and payments", async () => {
    const event = await insertEvent(testContext, { venueId: venue.id });
    const tickets = await buyTickets(
      guest,
      await insertTicketType(testContext, { event, creditCop: 0 }),
      10,
    );
    await postVoucherPurchase(guest, venue, 200_000);

    const responses = await Promise.all(
      tickets.flatMap((ticket) => [
        postScan(testContext, venue.staff, ticket),
        postPayment(guest, venue, 20_000, { paidBalance: 0 }),
      ]),
    );

    expect(new Set(responses.map(({ body }) => body.result ?? body.status))).toEqual(
      new Set(['ADMIT', 'paid']),
    );
    expect(await getVoucher(guest, venue)).toMatchObject({ stamps: 1 });
  });
});

describe('voiding', () => {
  it('removes a stamp that only the voided payment earned', async () => {
    await payFromBalance(19_999);

    await postVoid(venue.manager, await payFromBalance(20_000));

    expect(await getVoucher(guest, venue)).toMatchObject({ stamps: 0 });
  });

  it('keeps a stamp that an admission also earned', async () => {
    const payment = await payFromBalance(20_000);
    await admitGuest(testContext, guest, venue);

    await postVoid(venue.manager, payment);

    expect(await getVoucher(guest, venue)).toMatchObject({ stamps: 1 });
  });

  it('keeps a stamp until the last payment that earned it is voided', async () => {
    const firstPayment = await payFromBalance(20_000);
    const secondPayment = await payFromBalance(25_000);

    await postVoid(venue.manager, firstPayment);
    expect(await getVoucher(guest, venue)).toMatchObject({ stamps: 1 });

    await postVoid(venue.manager, secondPayment);
    expect(await getVoucher(guest, venue)).toMatchObject({ stamps: 0 });
  });

  it('reopens the card and takes back the reward that the stamp completed', async () => {
    const payments = await payDaily(3);

    await postVoid(venue.manager, payments[2]);

    expect(await getVoucher(guest, venue)).toMatchObject({ stamps: 2, balanceCop: 0 });
  });

  it('keeps the reward if the remaining stamps still fill a card', async () => {
    const payments = await payDaily(4);

    await postVoid(venue.manager, payments[2]);

    expect(await getVoucher(guest, venue)).toMatchObject({ stamps: 0, balanceCop: 15_000 });
  });

  describe('after 10,000 of the 15,000 reward was spent', () => {
    let rewardPayment;

    beforeEach(async () => {
      await postVoucherPurchase(guest, venue, 50_000);
      const payments = await payDaily(3);
      rewardPayment = (await postPayment(guest, venue, 10_000, { paidBalance: 0 })).body;
      await postVoid(venue.manager, payments[2]);
    });

    it('takes back the unspent 5,000 and none of the purchased part', async () => {
      expect(await getVoucher(guest, venue)).toMatchObject({ rewardCop: 0, purchasedCop: 50_000 });
    });

    it('pays only 5,000 when the card is completed again', async () => {
      expect(await payFromBalance(20_000)).toMatchObject({ stampRewardCop: 5_000 });
    });

    it('takes back the rest if the payment that spent it is voided too', async () => {
      await postVoid(venue.manager, rewardPayment);

      expect(await getVoucher(guest, venue)).toMatchObject({
        rewardCop: 0,
        stamps: 2,
        stampRewardCop: 15_000,
      });
    });
  });
});
