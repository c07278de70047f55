import { DAY_MS, HOUR_MS } from '@cocuyo/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { getStatement, getVenueBalance } from '../../../test/fixtures/backOffice';
import { insertVoucher } from '../../../test/fixtures/gifts';
import {
  admitGuest,
  postPayment,
  postVoid,
  postVoucherPurchase,
} from '../../../test/fixtures/payments';
import {
  claimInvoice,
  createTestBuyer,
  createTestInvoice,
  insertIssuerVenue,
  postConfirmation,
} from '../../../test/fixtures/receipts';
import { buyTickets, postScan } from '../../../test/fixtures/tickets';
import { createTestAdmin } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';

const testContext = setUpTestServer();
let venue;
let guest;

beforeEach(async () => {
  venue = await insertIssuerVenue(testContext, { commissionBasisPoints: 1_000 });
  guest = await createTestBuyer(testContext, { coins: 1_000 });
});

/** Buys 40,000 COP tickets for a five-hour event. */
async function buyEventTickets(quantity, startsAt) {
  const event = await insertEvent(testContext, { venueId: venue.id, startsAt });
  return buyTickets(guest, await insertTicketType(testContext, { event }), quantity);
}

async function setCommission(commissionBasisPoints) {
  const admin = await createTestAdmin(testContext);
  await admin.patch(`/admin/venues/${venue.id}`, { commissionBasisPoints });
  testContext.clock.advanceTime(HOUR_MS);
}

describe('tickets', () => {
  it('owes nothing before the event ends', async () => {
    await buyEventTickets(2);

    expect(await getVenueBalance(venue)).toEqual({ owedCop: 0, upcomingTicketsCop: 80_000 });
  });

  it("owes 80,000 less 10% on Saturday's night when its event ends at 03:00 on Sunday", async () => {
    await buyEventTickets(2, '2027-01-09T22:00:00-05:00');

    testContext.clock.setTime('2027-01-10T03:00:00-05:00');

    expect((await getStatement(venue, FRIDAY, '2027-01-31')).lines).toMatchObject([
      { businessDate: SATURDAY, ticketsCop: 80_000, commissionCop: -8_000, owedCop: 72_000 },
    ]);
  });

  it('owes nothing for a returned ticket', async () => {
    const [ticket] = await buyEventTickets(2, '2027-01-15T22:00:00-05:00');
    await guest.post(`/tickets/${ticket.id}/return`);

    testContext.clock.advanceTime(8 * DAY_MS);

    expect(await getVenueBalance(venue)).toMatchObject({ owedCop: 36_000 });
  });

  it('owes only the used ticket of a cancelled event', async () => {
    const [ticket] = await buyEventTickets(3);
    await postScan(testContext, venue.staff, ticket);
    await venue.manager.post(`/manage/events/${ticket.eventId}/cancel`);
    await testContext.runJobs();

    testContext.clock.advanceTime(DAY_MS);

    expect(await getVenueBalance(venue)).toMatchObject({ owedCop: 36_000 });
  });
});

describe('payments', () => {
  it('owes 50,000 of balance and 10,000 of coins at once', async () => {
    await postPayment(guest, venue, 60_000, { paidBalance: 50_000, paidCoins: 1_000 });

    expect((await getStatement(venue, FRIDAY)).totals).toMatchObject({
      paymentsCop: 60_000,
      receiptCoinsCop: 0,
    });
  });

  it('owes nothing for 30,000 of cover credit', async () => {
    await admitGuest(testContext, guest, venue, { creditCop: 30_000 });

    await postPayment(guest, venue, 50_000, { paidBalance: 20_000 });

    expect((await getStatement(venue, FRIDAY)).totals.paymentsCop).toBe(20_000);
  });

  it('owes nothing for a voucher that is not spent', async () => {
    const purchase = await postVoucherPurchase(guest, venue, 50_000);

    expect(purchase.status).toBe(201);
    expect(await getVenueBalance(venue)).toMatchObject({ owedCop: 0 });
  });

  it('owes the 10,000 of a voucher payment that its 20,000 reward did not cover', async () => {
    await insertVoucher(testContext, guest, venue, { purchasedCop: 50_000, rewardCop: 20_000 });

    await postPayment(guest, venue, 30_000, { paidBalance: 0 });

    expect((await getStatement(venue, FRIDAY)).totals).toMatchObject({
      vouchersCop: 10_000,
      paymentsCop: 0,
    });
  });

  it('changes the business date at 06:00 in Bogotá', async () => {
    testContext.clock.setTime('2027-01-09T05:59:59-05:00');
    await postPayment(guest, venue, 10_000);
    testContext.clock.setTime('2027-01-09T06:00:00-05:00');
    await postPayment(guest, venue, 20_000);

    expect((await getStatement(venue, FRIDAY, SATURDAY)).lines).toMatchObject([
      { businessDate: FRIDAY, paymentsCop: 10_000 },
      { businessDate: SATURDAY, paymentsCop: 20_000 },
    ]);
  });

  it("puts the void of Friday's payment in Saturday's statement", async () => {
    const { body: payment } = await postPayment(guest, venue, 50_000);
    testContext.clock.advanceTime(DAY_MS);

    await postVoid(venue.manager, payment);

    expect(await getStatement(venue, SATURDAY)).toMatchObject({
      openingOwedCop: 45_000,
      totals: { paymentsCop: -50_000, commissionCop: 5_000 },
      closingOwedCop: 0,
    });
  });
});

describe('receipt coins', () => {
  it('charges nothing for pending coins', async () => {
    await claimInvoice(guest, createTestInvoice(testContext, venue, guest));

    expect(await getVenueBalance(venue)).toMatchObject({ owedCop: 0 });
  });

  it('charges 1,000 COP, without commission, for 100 confirmed coins', async () => {
    const invoice = createTestInvoice(testContext, venue, guest, { totalCop: 100_000 });

    await postConfirmation(venue.manager, await claimInvoice(guest, invoice));

    expect(await getStatement(venue, FRIDAY)).toMatchObject({
      totals: { receiptCoinsCop: -1_000, commissionCop: 0 },
      closingOwedCop: -1_000,
    });
  });
});

describe('a commission change', () => {
  it('charges each payment the rate of its time: 10%, 20%, then 5%', async () => {
    await postPayment(guest, venue, 100_000);
    await setCommission(2_000);
    await postPayment(guest, venue, 10_000);
    await setCommission(500);
    await postPayment(guest, venue, 1_000);

    expect((await getStatement(venue, FRIDAY)).totals.commissionCop).toBe(-10_000 - 2_000 - 50);
  });

  it('returns the original commission when a payment is voided after it', async () => {
    const { body: payment } = await postPayment(guest, venue, 33_335);
    await setCommission(2_000);
    testContext.clock.advanceTime(DAY_MS);

    await postVoid(venue.manager, payment);

    expect(await getStatement(venue, SATURDAY)).toMatchObject({
      totals: { commissionCop: 3_334 },
      closingOwedCop: 0,
    });
  });
});

describe('sales by night', () => {
  it("counts a payment on its night and a ticket on its event's night", async () => {
    await postPayment(guest, venue, 25_000);
    await buyEventTickets(2, '2027-01-11T00:30:00-05:00');

    const { body } = await venue.manager.get(
      `/manage/venues/${venue.id}/sales?from=${FRIDAY}&to=2027-01-10`,
    );

    expect(body.items).toMatchObject([
      { businessDate: FRIDAY, paymentsCop: 25_000, ticketsCop: 0 },
      { businessDate: SATURDAY, paymentsCop: 0, ticketsCop: 0 },
      { businessDate: '2027-01-10', ticketCount: 2, ticketsCop: 80_000 },
    ]);
  });
});

it.each([
  [SATURDAY, FRIDAY],
  ['2026-01-01', FRIDAY],
  [FRIDAY, '2027-02-30'],
])('refuses the period from %s to %s', async (from, to) => {
  expect(await getStatement(venue, from, to)).toMatchObject({
    code: 'invalid_input',
    details: { field: 'to' },
  });
});
