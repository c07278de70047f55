import { expect, it } from 'vitest';
import { createTestUser } from '../../../apps/server/test/fixtures/users';
import { getWallet, postTopUp } from '../../../apps/server/test/fixtures/wallets';
import { setUpTestServer } from '../../../apps/server/test/setUpTestServer';

const testContext = setUpTestServer();

it.each(['application/x-www-form-urlencoded', 'application/json'])(
  'approves a payment on an empty POST with Content-Type %s',
  async (contentType) => {
    const guest = await createTestUser(testContext);
    const { body: topUp } = await postTopUp(guest, 50_000);

    await fetch(`${topUp.checkoutUrl}/approve`, {
      method: 'POST',
      headers: { 'content-type': contentType },
    });

    expect(await getWallet(guest)).toMatchObject({ balanceCop: 50_000 });
  },
);
