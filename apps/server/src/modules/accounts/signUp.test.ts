import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/createApiClient';
import { postSignUp } from '../../../test/fixtures/accounts';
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
