import { DAY_MS } from '@cocuyo/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateWalletChange } from '../../../test/calculateWalletChange';
import { postTicketGift } from '../../../test/fixtures/gifts';
import { postVoucherPurchase } from '../../../test/fixtures/payments';
import { insertIssuerVenue } from '../../../test/fixtures/receipts';
import { buyTickets, postPurchase, postScan } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType } from '../../../test/fixtures/venues';
import { getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { WALLET_OPERATIONS } from '../../../test/walletOperations';
import { auditLedger } from './auditLedger';

const testContext = setUpTestServer();

const OPERATION_NAMES = Object.keys(WALLET_OPERATIONS);
const INITIAL_FUNDS = [
  { balanceCop: 600_000, coins: 3_000 },
  { balanceCop: 200_000, coins: 0 },
];
const TEST_TIMEOUT_MS = 240_000;

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...OPERATION_NAMES),
  guestIndex: fc.nat(1),
  venueIndex: fc.nat(1),
  amountCop: fc.integer({ min: 10_000, max: 90_000 }),
  index: fc.nat(11),
});

async function insertVenueWithTickets() {
  const venue = await insertIssuerVenue(testContext, { stampGoal: 2, stampRewardCop: 25_000 });
  const shortEvent = await insertEvent(testContext, { venueId: venue.id });
  const longEvent = await insertEvent(testContext, {
    venueId: venue.id,
    endsAt: testContext.clock.getTimeAfter(2 * DAY_MS),
  });
  const futureEvent = await insertEvent(testContext, {
    venueId: venue.id,
    startsAt: testContext.clock.getTimeAfter(5 * DAY_MS),
  });
  const ticketTypes = [
    await insertTicketType(testContext, { event: shortEvent, capacity: 4 }),
    await insertTicketType(testContext, { event: longEvent }),
    await insertTicketType(testContext, { event: futureEvent, priceCop: 33_500 }),
  ];
  return { ...venue, ticketTypes };
}

/** Each guest starts with a voucher, an admission, and two of four tickets that the first bought. */
async function createScenario() {
  const venues = [await insertVenueWithTickets(), await insertVenueWithTickets()];
  const guests = await Promise.all(
    INITIAL_FUNDS.map((funds) => createTestUser(testContext, funds)),
  );
  const [purchaser, friend] = guests;
  const { body: purchase } = await postPurchase(purchaser, venues[0].ticketTypes.at(-1), {
    quantity: 4,
    paidCoins: 1_001,
    paidBalance: 123_990,
  });
  for (const ticket of purchase.tickets.slice(0, 2)) {
    const { body: gift } = await postTicketGift(purchaser, ticket, friend.email);
    await friend.post(`/gifts/${gift.id}/accept`);
  }
  await postVoucherPurchase(purchaser, venues[0], 60_000);
  await postVoucherPurchase(friend, venues[1], 60_000);
  for (const guest of guests) {
    const [ticket] = await buyTickets(guest, venues[1].ticketTypes[1]);
    await postScan(testContext, venues[1].staff, ticket);
  }
  return { venues, guests };
}

async function expectInvariants({ guests }) {
  expect(await auditLedger(testContext.database)).toEqual([]);
  for (const [index, guest] of guests.entries()) {
    const change = await calculateWalletChange(testContext, guest);
    expect(await getWallet(guest)).toMatchObject({
      balanceCop: INITIAL_FUNDS[index].balanceCop + change.balanceCop,
      coins: INITIAL_FUNDS[index].coins + change.coins,
    });
  }
}

/** Runs one step, which may be refused but must not fail, and returns whether it succeeded. */
async function runStep({ guests, venues }, { operationName, guestIndex, venueIndex, ...values }) {
  const response = await WALLET_OPERATIONS[operationName]({
    testContext,
    guest: guests[guestIndex],
    otherGuest: guests[1 - guestIndex],
    venue: venues[venueIndex],
    ...values,
  });
  expect(response?.status ?? 0, operationName).toBeLessThan(500);
  return response?.status < 300;
}

it(
  'passes the audit, creates no coins and moves no balance between users, in any sequence',
  async () => {
    const succeededNames = new Set();

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }), async (steps) => {
        const scenario = await createScenario();
        for (const step of steps) {
          if (await runStep(scenario, step)) {
            succeededNames.add(step.operationName);
          }
          await expectInvariants(scenario);
        }
      }),
      { seed: 5, numRuns: 10, unbiased: true, endOnFailure: true },
    );

    // An operation that is always refused would make the property vacuous.
    expect([...succeededNames].sort()).toEqual(OPERATION_NAMES.toSorted());
  },
  TEST_TIMEOUT_MS,
);

it(
  'passes the audit, with no deadlock, when operations run eight at a time',
  async () => {
    const batchArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 8 });

    await fc.assert(
      fc.asyncProperty(
        fc.array(batchArbitrary, { minLength: 6, maxLength: 6 }),
        async (batches) => {
          const scenario = await createScenario();
          for (const steps of batches) {
            await Promise.all(steps.map((step) => runStep(scenario, step)));
            await expectInvariants(scenario);
          }
        },
      ),
      { seed: 6, numRuns: 5, unbiased: true, endOnFailure: true },
    );
  },
  TEST_TIMEOUT_MS,
);
