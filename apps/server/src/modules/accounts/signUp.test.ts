import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/createApiClient';
import { getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
const anonymous = createApiClient(testContext);

function postSignUp(overrides) {
  return anonymous.post('/auth/signup', {
    name: 'Valentina Rojas',
    email: `${randomUUID()}@example.com`,
    password: 'correct horse',
    idType: 'CC',
    idNumber: '1020304050',
    phone: '+573001234567',
    acceptedTerms: true,
    ...overrides,
  });
}

describe('POST /auth/signup', () => {
  it('signs in a new guest with an empty wallet', async () => {
    const { body } = await postSignUp();

    const wallet = await getWallet(createApiClient(testContext, body.token));
    expect(wallet).toMatchObject({ balanceCop: 0, coins: 0, pendingCoins: 0 });
  });

  it('stores the email, ID number and phone in canonical form', async () => {
    const { body } = await postSignUp({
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
    const { body } = await postSignUp({ role: 'admin' });

    expect(body.user.role).toBe('guest');
  });

  it('refuses an email that is already registered', async () => {
    await postSignUp({ email: 'taken@example.com' });

    const response = await postSignUp({ email: 'TAKEN@example.com' });

    expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  it.each([
    ['acceptedTerms', false],
    ['password', 'short'],
    ['idNumber', '12'],
    ['phone', '12345'],
    ['name', 'Vale\0ntina'],
  ])('refuses an invalid %s', async (field, value) => {
    const response = await postSignUp({ [field]: value });

    expect(response).toMatchObject({ status: 422, body: { details: { field } } });
  });
});

describe('POST /auth/login', () => {
  it('signs in with the password from sign-up', async () => {
    const { user } = (await postSignUp()).body;

    const response = await anonymous.post('/auth/login', {
      email: user.email.toUpperCase(),
      password: 'correct horse',
    });

    expect(response).toMatchObject({ status: 200, body: { user: { id: user.id } } });
  });

  it('gives the same response for a wrong password and an unknown email', async () => {
    const { user } = (await postSignUp()).body;

    const responses = await Promise.all(
      [user.email, 'unknown@example.com'].map((email) =>
        anonymous.post('/auth/login', { email, password: 'wrong password' }),
      ),
    );

    expect(responses[0]).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    expect(responses[1].body).toEqual(responses[0].body);
  });
});
