import { HOUR_MS } from '@cocuyo/core';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  admitGuest,
  getVenueFunds,
  insertStaffedVenue,
  postPayment,
  postVoucherPurchase,
} from '../../../test/fixtures/payments';
import { buyTickets, getTickets } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType } from '../../../test/fixtures/venues';
import { getTransfers, getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
let venue;
let guest;

beforeEach(async () => {
  venue = await insertStaffedVenue(testContext);
  guest = await createTestUser(testContext, { balanceCop: 200_000 });
});

it('gives no credit before admission', async () => {
  const event = await insertEvent(testContext, { venueId: venue.id });
  await buyTickets(guest, await insertTicketType(testContext, { event, creditCop: 30_000 }));

  expect(await getVenueFunds(guest, venue)).toMatchObject({ creditCop: 0 });
});

it('gives 90,000 for three admitted tickets with 30,000 each', async () => {
  for (const creditCop of [30_000, 30_000, 30_000]) {
    await admitGuest(testContext, guest, venue, { creditCop });
  }

  expect(await getVenueFunds(guest, venue)).toMatchObject({ creditCop: 90_000 });
});

it('first spends the credit that lapses first', async () => {
  const { clock } = testContext;
  const lateTicket = await admitGuest(testContext, guest, venue, {
    endsAt: clock.getTimeAfter(6 * HOUR_MS),
  });
  const earlyTicket = await admitGuest(testContext, guest, venue, {
    endsAt: clock.getTimeAfter(3 * HOUR_MS),
  });

  await postPayment(guest, venue, 40_000, { paidBalance: 0 });

  expect(await getTickets(guest)).toMatchObject([
    { id: earlyTicket.id, creditRemainingCop: 0 },
    { id: lateTicket.id, creditRemainingCop: 20_000 },
  ]);
});

describe('at endsAt', () => {
  beforeEach(async () => {
    const ticket = await admitGuest(testContext, guest, venue, { creditCop: 30_000 });
    testContext.clock.setTime(ticket.event.endsAt);
  });

  it('refuses a payment that counted on the credit, before the job has run', async () => {
    const { body } = await postPayment(guest, venue, 50_000, { paidBalance: 20_000 });

    expect(body).toMatchObject({ code: 'payment_changed', details: { paidBalance: 50_000 } });
    expect(await getWallet(guest)).toMatchObject({ balanceCop: 160_000 });
  });

  it('refuses to take 50,000 from a voucher that the guest agreed would pay 20,000', async () => {
    await postVoucherPurchase(guest, venue, 50_000);

    const { body } = await postPayment(guest, venue, 50_000, {
      paidVoucher: 20_000,
      paidBalance: 0,
    });

    expect(body).toMatchObject({ code: 'payment_changed', details: { paidVoucher: 50_000 } });
    expect(await getVenueFunds(guest, venue)).toMatchObject({ voucherCop: 50_000 });
  });

  it('shows no credit on the ticket, before the job has run', async () => {
    expect(await getTickets(guest)).toMatchObject([{ creditRemainingCop: 0 }]);
  });

  it('records the lapse once, however often the job runs', async () => {
    await testContext.runJobs();
    await testContext.runJobs();

    const transfers = await getTransfers(testContext, guest);
    expect(transfers.filter(({ type }) => type === 'credit_lapse')).toMatchObject([
      { amount: 30_000, destinationKind: 'venue_promotions' },
    ]);
  });
});
