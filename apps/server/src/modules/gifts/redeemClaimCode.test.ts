import { formatClaimCode } from '@cocuyo/core';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/createApiClient';
import { createTicketHolder, getGifts, postTicketGift } from '../../../test/fixtures/gifts';
import { createTestUser } from '../../../test/fixtures/users';
import { insertTicketType } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

async function sendPhoneGift() {
  const ticketType = await insertTicketType(testContext);
  const { guest: sender, ticket } = await createTicketHolder(testContext, ticketType);
  const recipient = await createTestUser(testContext, { phone: '+573105550101' });
  const { body: gift } = await postTicketGift(sender, ticket, '310 555 0101');
  return { sender, recipient, gift };
}

function postClaimCode(guest, claimCode) {
  return guest.post('/gifts/redeem-code', { claimCode });
}

describe('a phone gift', () => {
  it('cannot be seen or accepted with the matching number alone', async () => {
    const { recipient, gift } = await sendPhoneGift();

    expect(await getGifts(recipient)).toEqual([]);
    expect((await recipient.post(`/gifts/${gift.id}/accept`)).status).toBe(404);
  });

  it('cannot be redeemed with the code alone', async () => {
    const { gift } = await sendPhoneGift();
    const otherGuest = await createTestUser(testContext, { phone: '+573209999999' });

    expect((await postClaimCode(otherGuest, gift.claimCode)).body.code).toBe('invalid_claim_code');
  });

  it('can be accepted once its code is entered, in any case and with spaces', async () => {
    const { recipient, gift } = await sendPhoneGift();

    await postClaimCode(recipient, ` ${formatClaimCode(gift.claimCode).toLowerCase()} `);

    expect((await recipient.post(`/gifts/${gift.id}/accept`)).body.status).toBe('claimed');
  });

  it('looks unchanged to its sender, code included, after the code is entered', async () => {
    const { sender, recipient, gift } = await sendPhoneGift();

    await postClaimCode(recipient, gift.claimCode);

    expect(await getGifts(sender)).toEqual([gift]);
  });

  it('cannot be redeemed by a second account once it is accepted', async () => {
    const { recipient, gift } = await sendPhoneGift();
    await postClaimCode(recipient, gift.claimCode);
    await recipient.post(`/gifts/${gift.id}/accept`);
    const otherGuest = await createTestUser(testContext, { phone: recipient.phone });

    expect((await postClaimCode(otherGuest, gift.claimCode)).body.code).toBe('gift_not_pending');
  });

  it('refuses even the right code after 20 attempts in an hour', async () => {
    const { recipient, gift } = await sendPhoneGift();
    for (let attemptCount = 0; attemptCount < 20; attemptCount += 1) {
      await postClaimCode(recipient, '00000-00000');
    }

    expect((await postClaimCode(recipient, gift.claimCode)).status).toBe(429);
  });
});

describe('the claim page', () => {
  it('shows the code and a link that opens the app', async () => {
    const { gift } = await sendPhoneGift();

    const html = await (await fetch(gift.claimUrl)).text();

    expect(html).toContain(formatClaimCode(gift.claimCode));
    expect(html).toContain(`href="cocuyo://g/${gift.claimCode}"`);
  });

  it('does not echo text that is not a code', async () => {
    const response = await createApiClient(testContext).get('/g/%3Cscript%3E');

    expect(response.status).toBe(404);
    expect(response.body).not.toContain('script');
  });
});
