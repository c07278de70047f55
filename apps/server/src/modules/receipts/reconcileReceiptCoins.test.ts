import { DAY_MS, HOUR_MS } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  admitGuest,
  getVoucher,
  postPayment,
  postRedemption,
  postVoid,
  postVoucherPurchase,
  postVoucherScan,
} from '../../../test/fixtures/payments';
import {
  claimInvoice,
  createCreditNote,
  createPartialQr,
  createTestInvoice,
  createTestSale,
  getReceipts,
  insertIssuerVenue,
  postClaim,
  postConfirmation,
  uploadInvoice,
} from '../../../test/fixtures/receipts';
import { getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { auditLedger } from '../ledger/auditLedger';
import { settleRecentVisitsJob } from './settleRecentVisits';
import { receipts } from './tables';

const testContext = setUpTestServer();

describe('an invoice of 100,000', () => {
  it('earns 100 coins in all after a payment of 60,000 in the app', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await postPayment(guest, venue, 60_000);

    await claimInvoice(guest, invoice);

    expect(await getWallet(guest)).toMatchObject({ coins: 100, pendingCoins: 40 });
  });

  it('earns 100 coins in all before a payment of 60,000 in the app', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await claimInvoice(guest, invoice);

    await postPayment(guest, venue, 60_000);

    expect(await getWallet(guest)).toMatchObject({ coins: 100, pendingCoins: 40 });
  });

  it('earns in full once the payment is voided', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    const { body: payment } = await postPayment(guest, venue, 60_000);
    await claimInvoice(guest, invoice);

    await postVoid(venue.manager, payment);

    expect(await getReceipts(guest)).toMatchObject([{ coinsAwarded: 100 }]);
  });

  it('earns 70 coins after a voucher redemption of 30,000', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await postVoucherPurchase(guest, venue, 50_000);
    await claimInvoice(guest, invoice);
    const voucher = await getVoucher(guest, venue);
    const { body: scan } = await postVoucherScan(testContext, venue.staff, voucher);

    await postRedemption(venue.staff, scan, 30_000);

    expect(await getReceipts(guest)).toMatchObject([{ coinsAwarded: 70 }]);
  });

  it("is not reduced by the next night's payment", async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    testContext.clock.advanceTime(DAY_MS);
    await postPayment(guest, venue, 60_000);

    expect(await claimInvoice(guest, invoice)).toMatchObject({ coinsAwarded: 100 });
  });

  it('without a time is reduced by a payment of 60,000 at 01:00 on its date', async () => {
    testContext.clock.setTime('2027-01-09T01:00:00-05:00');
    const { venue, guest, invoice } = await createTestSale(testContext);
    await postPayment(guest, venue, 60_000);
    testContext.clock.setTime('2027-01-09T14:00:00-05:00');

    const { body } = await guest.post('/receipts/claim', {
      raw: createPartialQr(invoice, ['HorFac']),
    });

    expect(body.coins).toBe(40);
  });

  it('loses 30 coins to a credit note of 30,000', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await uploadInvoice(venue, invoice);
    await claimInvoice(guest, invoice);

    await uploadInvoice(venue, createCreditNote(invoice, 30_000));

    expect(await getWallet(guest)).toMatchObject({ coins: 70 });
  });

  it("is not reduced by another issuer's credit note", async () => {
    const { guest, invoice } = await createTestSale(testContext);
    const otherVenue = await insertIssuerVenue(testContext);
    const creditNote = { ...createCreditNote(invoice, 30_000), issuerTaxId: otherVenue.taxId };
    await claimInvoice(guest, invoice);

    await uploadInvoice(otherVenue, creditNote);

    expect(await getWallet(guest)).toMatchObject({ coins: 100 });
  });
});

describe('an invoice for exactly a ticket purchase of 40,000', () => {
  it('earns nothing', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 40_000 });
    await admitGuest(testContext, guest, venue);

    expect((await postClaim(guest, invoice)).body.coins).toBe(0);
  });

  it('earns nothing without a time, if the purchase was at 00:45 on its date', async () => {
    testContext.clock.setTime('2027-01-09T00:45:00-05:00');
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 40_000 });
    await admitGuest(testContext, guest, venue);
    testContext.clock.setTime('2027-01-09T14:00:00-05:00');

    const { body } = await guest.post('/receipts/claim', {
      raw: createPartialQr(invoice, ['HorFac']),
    });

    expect(body.coins).toBe(0);
  });

  it('earns nothing when it is cancelled and issued again', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 40_000 });
    await admitGuest(testContext, guest, venue);
    await uploadInvoice(venue, invoice);
    await uploadInvoice(venue, createCreditNote(invoice, 40_000));
    testContext.clock.advanceTime(HOUR_MS);

    await uploadInvoice(venue, createTestInvoice(testContext, venue, guest, { totalCop: 40_000 }));

    expect(await getReceipts(guest)).toMatchObject([{ coinsAwarded: 0 }, { coinsAwarded: 0 }]);
  });

  it('loses its coins if the purchase comes later', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext, { totalCop: 40_000 });
    await claimInvoice(guest, invoice);

    await admitGuest(testContext, guest, venue);
    await testContext.runJobs();

    expect(await getWallet(guest)).toMatchObject({ coins: 40, pendingCoins: 0 });
  });
});

describe('the coins of a night', () => {
  const TEST_TIMEOUT_MS = 120_000;
  const VOUCHER_COP = 50_000;

  const STEPS = {
    claimFirstInvoice: ({ guest, invoice }) => postClaim(guest, invoice),
    claimInflatedSecondInvoice: ({ guest, secondInvoice }) =>
      postClaim(guest, { ...secondInvoice, totalCop: 900_000 }),
    uploadFirstInvoice: ({ venue, invoice }) => uploadInvoice(venue, invoice),
    uploadSecondInvoice: ({ venue, secondInvoice }) => uploadInvoice(venue, secondInvoice),
    uploadCreditNote: ({ venue, invoice, creditedCop }) =>
      uploadInvoice(venue, createCreditNote(invoice, creditedCop)),
    uploadVoucherInvoice: ({ venue, guest }) =>
      uploadInvoice(venue, createTestInvoice(testContext, venue, guest, { totalCop: VOUCHER_COP })),
    buyVoucher: ({ venue, guest }) => postVoucherPurchase(guest, venue, VOUCHER_COP),
    payVenue: ({ venue, guest, paidCop }) =>
      postPayment(guest, venue, paidCop, { useVoucher: false }),
    async payAndVoid({ venue, guest }) {
      const { body: payment } = await postPayment(guest, venue, 25_000, { useVoucher: false });
      await postVoid(venue.manager, payment);
    },
    async confirmClaims({ venue, guest }) {
      for (const receipt of await getReceipts(guest)) {
        await postConfirmation(venue.manager, receipt);
      }
    },
  };
  const STEP_NAMES = Object.keys(STEPS);

  const scenarioArbitrary = fc.record({
    stepNames: fc.shuffledSubarray(STEP_NAMES, { minLength: STEP_NAMES.length }),
    firstCop: fc.integer({ min: 60_000, max: 200_000 }),
    secondCop: fc.integer({ min: 60_000, max: 200_000 }),
    creditedCop: fc.nat(40_000),
    paidCop: fc.integer({ min: 1_000, max: 80_000 }),
  });

  async function runInOrder(steps) {
    for (const runStep of steps) {
      await runStep();
    }
  }

  function runConcurrently(steps) {
    return Promise.all(steps.map((runStep) => runStep()));
  }

  it.each([
    ['in any order', runInOrder, 25],
    ['concurrently', runConcurrently, 10],
  ])(
    'are the same when claims, uploads, reviews and payments run %s',
    async (_schedule, runSteps, numRuns) => {
      await fc.assert(
        fc.asyncProperty(scenarioArbitrary, async ({ stepNames, ...amounts }) => {
          const { firstCop, secondCop, creditedCop, paidCop } = amounts;
          const sale = await createTestSale(testContext, { totalCop: firstCop });
          const secondInvoice = createTestInvoice(testContext, sale.venue, sale.guest, {
            totalCop: secondCop,
          });
          const scenario = { ...sale, ...amounts, secondInvoice };

          await runSteps(stepNames.map((name) => () => STEPS[name](scenario)));
          await settleRecentVisitsJob.run(testContext.dependencies);

          const inAppCoins = VOUCHER_COP / 1_000 + Math.floor(paidCop / 1_000);
          const receiptCoins = Math.floor((firstCop + secondCop - creditedCop - paidCop) / 1_000);
          expect(await getWallet(sale.guest)).toMatchObject({
            coins: inAppCoins + receiptCoins,
            pendingCoins: 0,
          });
          expect(await auditLedger(testContext.database)).toEqual([]);
        }),
        { seed: 7, numRuns, unbiased: true, endOnFailure: true },
      );
    },
    TEST_TIMEOUT_MS,
  );
});

it("fails the ledger audit when a receipt's coins are altered", async ({ onTestFinished }) => {
  const { guest, invoice } = await createTestSale(testContext, { totalCop: 100_000 });
  const { id } = await claimInvoice(guest, invoice);
  async function setCoinsAwarded(coinsAwarded) {
    await testContext.database.update(receipts).set({ coinsAwarded }).where(eq(receipts.id, id));
  }
  onTestFinished(() => setCoinsAwarded(100));

  await setCoinsAwarded(101);

  expect(await auditLedger(testContext.database)).toEqual([
    { figure: 'receipt_pending_coins', id, stored: 101, expected: 100 },
  ]);
});
