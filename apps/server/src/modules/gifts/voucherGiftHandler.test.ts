import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { insertVoucher } from '../../../test/fixtures/gifts';
import { createTestUser } from '../../../test/fixtures/users';
import { insertVenue } from '../../../test/fixtures/venues';
import { getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { auditLedger } from '../ledger/auditLedger';
import { vouchers } from '../vouchers/tables';
import { gifts } from './tables';

const testContext = setUpTestServer();

async function getVoucher(guest) {
  const [voucher] = await testContext.database
    .select()
    .from(vouchers)
    .where(eq(vouchers.ownerId, guest.id));
  return voucher;
}

function postVoucherGift(sender, voucher, recipient) {
  return sender.post('/gifts', {
    itemType: 'voucher',
    itemId: voucher.id,
    toContact: recipient.email,
  });
}

/** Sends a voucher of 50,000 purchased and 20,000 of reward, which has 3 stamps. */
async function sendVoucher() {
  const venue = await insertVenue(testContext);
  const sender = await createTestUser(testContext);
  const recipient = await createTestUser(testContext);
  await insertVoucher(testContext, sender, venue, {
    purchasedCop: 50_000,
    rewardCop: 20_000,
    stamps: 3,
  });
  const { body: gift } = await postVoucherGift(sender, await getVoucher(sender), recipient);
  return { venue, sender, recipient, gift };
}

describe('a voucher gift', () => {
  it("takes the sender's whole balance of 70,000 and leaves the stamps", async () => {
    const { sender, gift } = await sendVoucher();

    expect(gift.item).toMatchObject({ type: 'voucher', amountCop: 70_000 });
    expect(await getVoucher(sender)).toMatchObject({ purchasedCop: 0, rewardCop: 0, stamps: 3 });
  });

  it("adds each part to the recipient's voucher for that venue", async () => {
    const { venue, recipient, gift } = await sendVoucher();
    await insertVoucher(testContext, recipient, venue, { purchasedCop: 10_000 });

    await recipient.post(`/gifts/${gift.id}/accept`);

    expect(await getVoucher(recipient)).toMatchObject({
      purchasedCop: 60_000,
      rewardCop: 20_000,
      stamps: 0,
    });
  });

  it('gives the recipient no balance and no coins', async () => {
    const { recipient, gift } = await sendVoucher();

    await recipient.post(`/gifts/${gift.id}/accept`);

    expect(await getWallet(recipient)).toMatchObject({ balanceCop: 0, coins: 0 });
  });

  it('restores each part when it is cancelled', async () => {
    const { sender, gift } = await sendVoucher();

    await sender.post(`/gifts/${gift.id}/cancel`);

    expect(await getVoucher(sender)).toMatchObject({ purchasedCop: 50_000, rewardCop: 20_000 });
  });

  it('is refused for an empty voucher', async () => {
    const { sender, recipient } = await sendVoucher();

    const response = await postVoucherGift(sender, await getVoucher(sender), recipient);

    expect(response.body.code).toBe('gift_voucher_empty');
  });

  it("is refused for another user's voucher", async () => {
    const { sender, recipient } = await sendVoucher();

    expect((await postVoucherGift(recipient, await getVoucher(sender), sender)).status).toBe(404);
  });
});

describe('the ledger audit', () => {
  async function auditGift(gift) {
    return (await auditLedger(testContext.database)).filter(({ id }) => id === gift.id);
  }

  it('accepts the escrow of a pending gift', async () => {
    const { gift } = await sendVoucher();

    expect(await auditGift(gift)).toEqual([]);
  });

  it('reports escrow that an ended gift still holds', async () => {
    const { gift } = await sendVoucher();

    await testContext.database
      .update(gifts)
      .set({ status: 'expired' })
      .where(eq(gifts.id, gift.id));

    expect(await auditGift(gift)).toMatchObject([
      { figure: 'gift_purchased', stored: 0, expected: 50_000 },
      { figure: 'gift_reward', stored: 0, expected: 20_000 },
    ]);
  });
});
