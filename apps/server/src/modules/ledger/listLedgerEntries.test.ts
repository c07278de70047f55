import { expect, it } from 'vitest';
import {
  insertStaffedVenue,
  postPayment,
  postVoucherPurchase,
} from '../../../test/fixtures/payments';
import { createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

it('lists signed entries with their venue and reference, newest first', async () => {
  const venue = await insertStaffedVenue(testContext);
  const guest = await createTestUser(testContext, { balanceCop: 100_000 });
  const { body: payment } = await postPayment(guest, venue, 85_500);

  const { body } = await guest.get('/wallet/ledger');

  const reference = { venueId: venue.id, venueName: 'La Tumbadora', refId: payment.id };
  expect(body.items).toMatchObject([
    { type: 'earn', account: 'coins', amountCop: 0, coins: 85, ...reference },
    { type: 'pay', account: 'balance', amountCop: -85_500, coins: 0, ...reference },
    { type: 'topup', account: 'balance', amountCop: 100_000, coins: 0, venueId: null },
  ]);
});

it('shows the part of a purchase that a card paid', async () => {
  const venue = await insertStaffedVenue(testContext);
  const guest = await createTestUser(testContext, { balanceCop: 10_000, coins: 1_000 });
  const tenders = { paidBalance: 10_000, paidCoins: 1_000 };
  const { body: purchase } = await postVoucherPurchase(guest, venue, 50_000, tenders);
  await testContext.cardProcessor.completePayment(purchase.id, 'approved');

  const { body } = await guest.get('/wallet/ledger');

  expect(body.items.filter(({ refId }) => refId === purchase.id)).toMatchObject([
    { type: 'voucher_load', account: 'voucher', amountCop: 50_000 },
    { type: 'earn', account: 'coins', coins: 40 },
    { type: 'pay', account: 'card', amountCop: -30_000 },
    { type: 'pay', account: 'balance', amountCop: -10_000 },
    { type: 'spend', account: 'coins', coins: -1_000 },
  ]);
});

it('continues after the cursor without repeating an entry', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 100_000 });
  await postPayment(guest, await insertStaffedVenue(testContext), 5_000);

  const { body: firstPage } = await guest.get('/wallet/ledger?limit=2');
  const { body: lastPage } = await guest.get(
    `/wallet/ledger?limit=2&cursor=${firstPage.nextCursor}`,
  );

  expect(firstPage.items).toMatchObject([{ type: 'earn' }, { type: 'pay' }]);
  expect(lastPage).toMatchObject({ items: [{ type: 'topup' }], nextCursor: null });
});

it("omits other users' entries", async () => {
  await createTestUser(testContext, { balanceCop: 100_000 });
  const guest = await createTestUser(testContext);

  expect((await guest.get('/wallet/ledger')).body.items).toEqual([]);
});
