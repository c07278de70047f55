import { addBusinessDates, DAY_MS, HOUR_MS, parseBogotaDateTime } from '@cocuyo/core';
import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { getStatement, getVenueBalance, postPayout } from '../../../test/fixtures/backOffice';
import {
  admitGuest,
  getVenueFunds,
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
import { buyTickets } from '../../../test/fixtures/tickets';
import { createTestAdmin } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const MONTH = ['2027-03-01', '2027-03-31'];
// The last period runs past the month, until every event that was sold in it has ended.
const PERIODS = [
  ['2027-03-01', '2027-03-07'],
  ['2027-03-08', '2027-03-08'],
  ['2027-03-09', '2027-03-20'],
  ['2027-03-21', '2027-03-31'],
  ['2027-04-01', '2027-04-05'],
];
const VENUE_INDEXES = [0, 1];
const GUEST_COUNT = 6;
const STEPS_PER_NIGHT = 8;

const testContext = setUpTestServer();
const venues = [];
const guests = [];
let admin;

async function buyAdvanceTickets({ venue, guest, amountCop }) {
  const startsAt = testContext.clock.getTimeAfter(3 * DAY_MS);
  const event = await insertEvent(testContext, { venueId: venue.id, startsAt });
  const terms = { event, priceCop: amountCop, creditCop: 0 };
  return buyTickets(guest, await insertTicketType(testContext, terms), 2);
}

async function payWithEveryTender({ venue, guest, amountCop }) {
  const { creditCop, voucherCop } = await getVenueFunds(guest, venue);
  const totalCop = creditCop + voucherCop + 1_000 + amountCop;
  const response = await postPayment(guest, venue, totalCop, {
    paidBalance: amountCop,
    paidCoins: 100,
  });
  venue.voidablePayments.push(response.body);
  return response;
}

/** Each operation returns the response to its last request. */
const OPERATIONS = {
  payWithEveryTender,
  async admitAndPay(step) {
    await admitGuest(testContext, step.guest, step.venue);
    return payWithEveryTender(step);
  },
  async payAndVoidOldestPayment(step) {
    await payWithEveryTender(step);
    return postVoid(step.venue.manager, step.venue.voidablePayments.shift());
  },
  async buyAndReturnTicket(step) {
    const [ticket] = await buyAdvanceTickets(step);
    return step.guest.post(`/tickets/${ticket.id}/return`);
  },
  async sellAndCancelEvent(step) {
    const [ticket] = await buyAdvanceTickets(step);
    return step.venue.manager.post(`/manage/events/${ticket.eventId}/cancel`);
  },
  buyVoucher: ({ venue, guest, amountCop }) => postVoucherPurchase(guest, venue, amountCop),
  async claimAndConfirmReceipt({ venue, guest, amountCop }) {
    const invoice = createTestInvoice(testContext, venue, guest, { totalCop: 10 * amountCop });
    return postConfirmation(venue.manager, await claimInvoice(guest, invoice));
  },
  async payAndRecordPayout(step) {
    await payWithEveryTender(step);
    const { owedCop } = await getVenueBalance(step.venue);
    return postPayout(admin, step.venue, Math.floor(owedCop / 10));
  },
  changeCommission({ venue, basisPoints }) {
    venue.rates.push({ basisPoints, startsAt: testContext.clock.getNow() });
    return admin.patch(`/admin/venues/${venue.id}`, { commissionBasisPoints: basisPoints });
  },
};

const remainingSteps = fc.sample(
  fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
    venueIndex: fc.constantFrom(...VENUE_INDEXES),
    guestIndex: fc.nat(GUEST_COUNT - 1),
    amountCop: fc.integer({ min: 10_000, max: 90_000 }),
    basisPoints: fc.nat(2_000),
  }),
  { seed: 2027, numRuns: 31 * STEPS_PER_NIGHT, unbiased: true },
);

async function generateNight(businessDate) {
  testContext.clock.setTime(parseBogotaDateTime(businessDate, '21:00'));
  for (const step of remainingSteps.splice(0, STEPS_PER_NIGHT)) {
    const actors = { venue: venues[step.venueIndex], guest: guests[step.guestIndex] };
    const { status, body } = await OPERATIONS[step.operation]({ ...step, ...actors });
    expect(status, `${step.operation}: ${body.code}`).toBeLessThan(300);
    testContext.clock.advanceTime(HOUR_MS);
  }
  await testContext.runJobs();
}

beforeAll(async () => {
  testContext.clock.setTime(parseBogotaDateTime(MONTH[0], '12:00'));
  admin = await createTestAdmin(testContext);
  for (const commissionBasisPoints of [850, 1_225]) {
    const venue = await insertIssuerVenue(testContext, { commissionBasisPoints, stampGoal: 3 });
    const rates = [{ basisPoints: commissionBasisPoints, startsAt: venue.createdAt }];
    venues.push({ ...venue, rates, voidablePayments: [], statements: [] });
  }
  while (guests.length < GUEST_COUNT) {
    guests.push(await createTestBuyer(testContext, { balanceCop: 4_000_000, coins: 20_000 }));
  }

  for (const [from, to] of PERIODS) {
    for (let date = from; date <= to; date = addBusinessDates(date, 1)) {
      await generateNight(date);
    }
    testContext.clock.setTime(parseBogotaDateTime(addBusinessDates(to, 1), '06:00'));
    for (const venue of venues) {
      venue.statements.push(await getStatement(venue, from, to));
    }
  }
}, 600_000);

beforeEach(() => testContext.clock.setTime('2027-04-10T12:00:00-05:00'));

async function queryRows(text, values) {
  return (await testContext.database.$client.query(text, values)).rows;
}

async function sumLedgerAccounts(venue, kind) {
  const [{ balance }] = await queryRows(
    `select sum(case $2 when destination_kind then amount when source_kind then -amount end)::integer as balance
    from ledger_transfers where venue_id = $1`,
    [venue.id, kind],
  );
  return balance;
}

function sumStatements(venue, column) {
  return venue.statements.reduce((total, statement) => total + statement.totals[column], 0);
}

describe.each(VENUE_INDEXES)('the consecutive statements of venue %i', (venueIndex) => {
  it('add up to the ledger accounts', async () => {
    const venue = venues[venueIndex];

    expect({
      ticketsCop: sumStatements(venue, 'ticketsCop'),
      venueSalesCop: sumStatements(venue, 'paymentsCop') + sumStatements(venue, 'vouchersCop'),
      receiptCoinsCop: sumStatements(venue, 'receiptCoinsCop'),
      payoutsCop: sumStatements(venue, 'payoutsCop'),
    }).toEqual({
      ticketsCop: await sumLedgerAccounts(venue, 'event_sales'),
      venueSalesCop: await sumLedgerAccounts(venue, 'venue_sales'),
      receiptCoinsCop: 10 * (await sumLedgerAccounts(venue, 'venue_coins')),
      payoutsCop: await sumLedgerAccounts(venue, 'venue_payouts'),
    });
  });

  it('charge each event and each payment that stands the rate of its time', async () => {
    const venue = venues[venueIndex];
    const sales = await queryRows(
      `select ends_at as "owedAt", sum(price_cop)::integer as "amountCop"
      from tickets join events on events.id = event_id
      where events.venue_id = $1 and tickets.status <> 'returned' group by events.id
      union all
      select payment.created_at, sum(amount)::integer
      from venue_payments as payment join ledger_transfers on ref_id = payment.id
      where payment.venue_id = $1 and status = 'paid' and destination_kind = 'venue_sales'
      group by payment.id`,
      [venue.id],
    );

    const expectedCop = sales.reduce((total, { owedAt, amountCop }) => {
      const { basisPoints } = venue.rates.findLast(({ startsAt }) => startsAt < owedAt);
      return total - Math.round((amountCop * basisPoints) / 10_000);
    }, 0);
    expect(sumStatements(venue, 'commissionCop')).toBe(expectedCop);
  });

  it('open with the previous closing amount, from 0 to what is owed now', async () => {
    const venue = venues[venueIndex];
    const { owedCop } = await getVenueBalance(venue);

    const openingAmounts = venue.statements.map((statement) => statement.openingOwedCop);
    const closingAmounts = venue.statements.map((statement) => statement.closingOwedCop);
    expect([...openingAmounts, owedCop]).toEqual([0, ...closingAmounts]);
  });

  it('close with the opening amount plus their totals', () => {
    for (const { openingOwedCop, totals, closingOwedCop } of venues[venueIndex].statements) {
      expect(Object.values(totals).reduce((sum, total) => sum + total, openingOwedCop)).toBe(
        closingOwedCop,
      );
    }
  });

  it('are not changed by later voids, payouts and commission changes', async () => {
    const venue = venues[venueIndex];

    const statements = await Promise.all(PERIODS.map((period) => getStatement(venue, ...period)));

    expect(statements).toEqual(venue.statements);
  });

  it('have activity in every column', async () => {
    const { totals } = await getStatement(venues[venueIndex], ...MONTH);

    expect(Object.values(totals)).not.toContain(0);
  });
});
