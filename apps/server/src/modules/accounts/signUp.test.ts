import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../../../test/createApiClient';
import { postSignUp } from '../../../test/fixtures/accounts';
import { createTestUser } from '../../../test/fixtures/users';
import { getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

describe('POST /auth/signup', () => {
  it('signs in a new guest with an empty wallet', async () => {
    const { body } = await postSignUp(testContext);

    const wallet = await getWallet(createApiClient(testContext, body.token));
    expect(wallet).toMatchObject({ balanceCop: 0, coins: 0, pendingCoins: 0 });
  });

  it('stores the email, ID number and phone in canonical form', async () => {
    const { body } = await postSignUp(testContext, {
      email: ' Typed@Example.com',
      idNumber: '1.020.304.050',
      phone: '300 123 4567',
    });

    expect(body.user).toMatchObject({
      email: 'typed@example.com',
      idNumber: '1020304050',
      phone: '+573001234567',
    });
  });

  it('ignores a role in the request', async () => {
    const { body } = await postSignUp(testContext, { role: 'admin' });

    expect(body.user.role).toBe('guest');
  });

  it('refuses an email that is already registered', async () => {
    await postSignUp(testContext, { email: 'taken@example.com' });

    const response = await postSignUp(testContext, { email: 'TAKEN@example.com' });

    expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  it("refuses a device's 11th sign-up in an hour", async () => {
    const deviceId = randomUUID();
    await Promise.all(Array.from({ length: 10 }, () => postSignUp(testContext, { deviceId })));

    expect((await postSignUp(testContext, { deviceId })).status).toBe(429);
    expect((await postSignUp(testContext, { deviceId: randomUUID() })).status).toBe(201);
  });

  it('mails a password reset code before the codes of earlier sign-ups', async () => {
    const { email } = await createTestUser(testContext);
    await postSignUp(testContext);
    await createApiClient(testContext).post('/auth/password-reset/code', { email });
    const sendMail = vi.spyOn(testContext.mailer, 'sendMail');

    await testContext.runJobs();

    expect(sendMail).toHaveBeenNthCalledWith(1, expect.objectContaining({ to: email }));
  });

  it.each([
    ['acceptedTerms', false],
    ['password', 'short'],
    ['idNumber', '12'],
    ['phone', '12345'],
    ['name', 'Vale\0ntina'],
  ])('refuses an invalid %s', async (field, value) => {
    const response = await postSignUp(testContext, { [field]: value });

    expect(response).toMatchObject({ status: 422, body: { details: { field } } });
  });
});
