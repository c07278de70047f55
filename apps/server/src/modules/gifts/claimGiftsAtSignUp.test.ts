import { describe, expect, it } from 'vitest';
import {
  createSessionClient,
  generateEmail,
  postGoogleSignIn,
  postLogin,
  postSignUp,
  signUpTestUser,
  signUpVerifiedUser,
} from '../../../test/fixtures/accounts';
import {
  createTicketHolder,
  getGifts,
  getNotifications,
  postTicketGift,
} from '../../../test/fixtures/gifts';
import { getTickets } from '../../../test/fixtures/tickets';
import { insertTicketType } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

async function sendTicketTo(toContact) {
  const ticketType = await insertTicketType(testContext);
  const { guest, ticket } = await createTicketHolder(testContext, ticketType, {
    phone: '+573105550101',
  });
  return { sender: guest, gift: (await postTicketGift(guest, ticket, toContact)).body };
}

describe('an email gift to a contact with no account', () => {
  it('is claimed when sign-up verifies the address, however the sender typed it', async () => {
    const { gift } = await sendTicketTo(' Guest@Example.com');

    const newUser = await signUpVerifiedUser(testContext, { email: 'guest@example.com' });

    expect(await getTickets(newUser)).toMatchObject([{ id: gift.itemId, status: 'active' }]);
  });

  it('is claimed when Google proves the address', async () => {
    const email = generateEmail('gmail.com');
    await sendTicketTo(email);

    const { body: session } = await postGoogleSignIn(testContext, { email });
    await testContext.runJobs();

    expect(await getTickets(createSessionClient(testContext, session))).toHaveLength(1);
  });

  it('is hidden from an account that has not verified the address', async () => {
    const newUser = await signUpTestUser(testContext);
    const { gift } = await sendTicketTo(newUser.email);

    await testContext.runJobs();

    expect(await getGifts(newUser)).toEqual([]);
    expect(await getNotifications(newUser)).toEqual([]);
    expect((await newUser.post(`/gifts/${gift.id}/accept`)).status).toBe(404);
  });
});

describe('a claim code at sign-up', () => {
  it('claims the gift, however the sender typed the number', async () => {
    const { gift } = await sendTicketTo('300 123 4567');

    const newUser = await signUpTestUser(testContext, {
      phone: '+573001234567',
      giftClaimCode: gift.claimCode,
    });

    expect(await getTickets(newUser)).toMatchObject([{ id: gift.itemId, status: 'active' }]);
  });

  it('creates no account if it does not match the number', async () => {
    const { gift } = await sendTicketTo('300 123 4567');
    const email = generateEmail();

    const { body } = await postSignUp(testContext, {
      email,
      phone: '+573009999999',
      giftClaimCode: gift.claimCode,
    });

    expect(body).toMatchObject({ code: 'invalid_claim_code', details: { field: 'giftClaimCode' } });
    expect((await postLogin(testContext, email)).status).toBe(401);
  });

  it('is refused if the sender cancelled the gift', async () => {
    const { sender, gift } = await sendTicketTo('300 123 4567');
    await sender.post(`/gifts/${gift.id}/cancel`);

    const { body } = await postSignUp(testContext, { giftClaimCode: gift.claimCode });

    expect(body.code).toBe('gift_not_pending');
  });
});
