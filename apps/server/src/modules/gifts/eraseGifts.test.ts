import { DAY_MS } from '@cocuyo/core';
import { describe, expect, it } from 'vitest';
import { eraseAccount, findTablesContaining } from '../../../test/fixtures/accounts';
import {
  createAcceptedGift,
  createTicketHolder,
  getGifts,
  getNotifications,
  insertVoucher,
  postTicketGift,
} from '../../../test/fixtures/gifts';
import { getTickets } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType, insertVenue } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { listNotifications } from '../notifications/inbox';

const testContext = setUpTestServer();

/** Creates a user whose erasure is due, and will happen at the next `runJobs`. */
async function createUserDueForErasure(overrides = {}) {
  const guest = await createTestUser(testContext, overrides);
  await guest.post('/me/deletion');
  testContext.clock.advanceTime(7 * DAY_MS);
  return guest;
}

async function sendTicketTo(toContact) {
  const event = await insertEvent(testContext, { startsAt: '2027-03-01T22:00:00-05:00' });
  const { guest, ticket } = await createTicketHolder(
    testContext,
    await insertTicketType(testContext, { event }),
  );
  await postTicketGift(guest, ticket, toContact);
  return guest;
}

describe('erasing an account', () => {
  it('removes its address from the gifts that it received', async () => {
    const { recipient } = await createAcceptedGift(
      testContext,
      await insertTicketType(testContext),
    );

    await eraseAccount(testContext, recipient);

    expect(await findTablesContaining(testContext, recipient.email)).toEqual([]);
  });

  it("removes its name from other users' notifications", async () => {
    const { sender, recipient } = await createAcceptedGift(
      testContext,
      await insertTicketType(testContext),
    );

    await eraseAccount(testContext, recipient);

    expect(await getNotifications(sender)).toMatchObject([{ actorName: '' }]);
  });

  it('deletes its inbox', async () => {
    const { sender } = await createAcceptedGift(testContext, await insertTicketType(testContext));

    await eraseAccount(testContext, sender);

    const inbox = await listNotifications(testContext.database, sender.id, { limit: 10 });
    expect(inbox.items).toEqual([]);
  });

  it('cancels the voucher gift that it has pending', async () => {
    const sender = await createUserDueForErasure();
    const recipient = await createTestUser(testContext);
    const voucher = await insertVoucher(testContext, sender, await insertVenue(testContext), {
      purchasedCop: 50_000,
    });
    await sender.post('/gifts', {
      itemType: 'voucher',
      itemId: voucher.id,
      toContact: recipient.email,
    });
    expect(await getGifts(recipient, 'status=sent')).toHaveLength(1);

    await testContext.runJobs();

    expect(await getGifts(recipient, 'status=sent')).toEqual([]);
  });

  it('gives a gift that is pending for its verified address back to the sender', async () => {
    const recipient = await createUserDueForErasure();
    const sender = await sendTicketTo(recipient.email);

    await testContext.runJobs();
    await testContext.runJobs();

    expect(await getTickets(sender)).toMatchObject([{ status: 'active' }]);
  });

  it('keeps a gift that is pending for its unverified phone number', async () => {
    await createUserDueForErasure({ phone: '+573105550101' });
    const sender = await sendTicketTo('+573105550101');

    await testContext.runJobs();
    await testContext.runJobs();

    expect(await getGifts(sender)).toMatchObject([{ status: 'sent', toContact: '+573105550101' }]);
  });
});
