import { DAY_MS } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { getStatement, getVenueBalance, postPayout } from '../../../test/fixtures/backOffice';
import { insertStaffedVenue, postPayment, postVoid } from '../../../test/fixtures/payments';
import { buyTickets } from '../../../test/fixtures/tickets';
import { createTestAdmin, createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createSettlementCheckpointsJob } from './checkpoints';
import { settlementCheckpoints } from './tables';

const testContext = setUpTestServer();
let venue;
let guest;
let admin;

beforeEach(async () => {
  venue = await insertStaffedVenue(testContext, { commissionBasisPoints: 1_000 });
  guest = await createTestUser(testContext, { balanceCop: 1_000_000 });
  admin = await createTestAdmin(testContext);
});

/** Runs the checkpoint job on each of the next `dayCount` days. */
async function advanceDays(dayCount) {
  for (let day = 0; day < dayCount; day += 1) {
    testContext.clock.advanceTime(DAY_MS);
    await createSettlementCheckpointsJob.run(testContext.dependencies);
  }
}

/** Buys a 40,000 COP ticket for an event that starts in `dayCount` days. */
async function buyAdvanceTicket(dayCount) {
  const startsAt = testContext.clock.getTimeAfter(dayCount * DAY_MS);
  const event = await insertEvent(testContext, { venueId: venue.id, startsAt });
  const [ticket] = await buyTickets(guest, await insertTicketType(testContext, { event }));
  return ticket;
}

it("records Friday's 100,000 less 10% as Saturday's opening amount, once", async () => {
  await postPayment(guest, venue, 100_000);

  await advanceDays(2);
  await testContext.runJobs();

  const checkpoints = await testContext.database
    .select()
    .from(settlementCheckpoints)
    .where(eq(settlementCheckpoints.venueId, venue.id));
  expect(checkpoints).toMatchObject([{ businessDate: '2027-01-09', owedCop: 90_000 }]);
});

it('owes a ticket that was sold before a checkpoint for an event after it', async () => {
  await buyAdvanceTicket(4);

  await advanceDays(5);

  expect((await getVenueBalance(venue)).owedCop).toBe(36_000);
});

it('counts a payment once although it follows a ticket sale that is still open', async () => {
  await buyAdvanceTicket(10);
  await advanceDays(1);
  await postPayment(guest, venue, 100_000);

  await advanceDays(4);

  expect((await getVenueBalance(venue)).owedCop).toBe(90_000);
});

it('returns the original commission when a payment from before a checkpoint is voided', async () => {
  const { body: payment } = await postPayment(guest, venue, 100_000);
  await advanceDays(1);
  await admin.patch(`/admin/venues/${venue.id}`, { commissionBasisPoints: 500 });
  await advanceDays(3);

  await postVoid(venue.manager, payment);

  expect((await getVenueBalance(venue)).owedCop).toBe(0);
});

it("includes the checkpoint's amount in the admin's list of venues", async () => {
  await postPayment(guest, venue, 100_000);
  await advanceDays(3);
  await postPayment(guest, venue, 50_000);

  const { body } = await admin.get('/admin/venues');

  expect(body.items.find(({ id }) => id === venue.id).owedCop).toBe(135_000);
});

it('gives the same statement with and without checkpoints', async () => {
  for (let day = 0; day < 8; day += 1) {
    const { body: payment } = await postPayment(guest, venue, 10_005);
    const returnedTicket = await buyAdvanceTicket(4);
    await buyAdvanceTicket(3);
    await postPayment(guest, venue, 20_005);
    await postPayout(admin, venue, 5_000);
    await advanceDays(1);
    await postVoid(venue.manager, payment);
    await guest.post(`/tickets/${returnedTicket.id}/return`);
  }
  const statement = await getStatement(venue, '2027-01-12', '2027-01-15');

  await testContext.database.delete(settlementCheckpoints);

  expect(statement.lines).toHaveLength(4);
  expect(await getStatement(venue, '2027-01-12', '2027-01-15')).toEqual(statement);
});
