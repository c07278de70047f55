import { beforeEach, describe, expect, it } from 'vitest';
import {
  createSessionClient,
  createWrongCode,
  generateEmail,
  postAppleSignIn,
  postGoogleSignIn,
  postLogin,
  readEmailCode,
  signUpTestUser,
  signUpVerifiedUser,
  TEST_PASSWORD,
} from '../../../test/fixtures/accounts';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

describe('a Google sign-in with the address of an unverified account', () => {
  let email;
  let unverifiedUser;

  beforeEach(async () => {
    email = generateEmail('gmail.com');
    unverifiedUser = await signUpTestUser(testContext, { email });
  });

  it('ends its sessions', async () => {
    await postGoogleSignIn(testContext, { email });

    expect((await unverifiedUser.get('/me')).status).toBe(401);
  });

  it('removes its password', async () => {
    await postGoogleSignIn(testContext, { email });

    expect((await postLogin(testContext, email)).status).toBe(401);
  });

  it('asks again for the ID, phone and consent', async () => {
    const { body } = await postGoogleSignIn(testContext, { email });

    expect(body.user).toMatchObject({
      id: unverifiedUser.id,
      idNumber: null,
      phone: null,
      profileComplete: false,
    });
  });

  it('revokes its pending email change', async () => {
    const newEmail = generateEmail();
    await unverifiedUser.post('/me/email-change/code', {
      newEmail,
      currentPassword: TEST_PASSWORD,
    });
    const code = await readEmailCode(testContext, newEmail);

    const { body } = await postGoogleSignIn(testContext, { email });

    const response = await createSessionClient(testContext, body).post('/me/email-change', {
      code,
    });
    expect(response.body.code).toBe('invalid_email_code');
  });

  it('cancels its deletion request', async () => {
    await unverifiedUser.post('/me/deletion');

    const { body } = await postGoogleSignIn(testContext, { email });

    expect(body.user.erasureDueAt).toBeNull();
  });
});

it('unlinks a Google account that never proved the address once someone else proves it', async () => {
  const unprovenClaims = { sub: 'unproven', email: generateEmail() };
  await postGoogleSignIn(testContext, unprovenClaims);

  await postAppleSignIn(testContext, { email: unprovenClaims.email });

  const response = await postGoogleSignIn(testContext, unprovenClaims);
  expect(response.body.code).toBe('email_proof_required');
});

it('links a verified account and keeps its password', async () => {
  const guest = await signUpVerifiedUser(testContext, { email: generateEmail('gmail.com') });

  const { body } = await postGoogleSignIn(testContext, { email: guest.email });

  expect(body.user).toMatchObject({ id: guest.id, hasPassword: true, profileComplete: true });
});

describe('linking an address that Google does not host', () => {
  it('asks for an emailed code', async () => {
    const { email } = await signUpVerifiedUser(testContext);

    const response = await postGoogleSignIn(testContext, { email });

    expect(response).toMatchObject({ status: 409, body: { code: 'email_proof_required' } });
  });

  it('succeeds with that code', async () => {
    const { id, email } = await signUpVerifiedUser(testContext);
    await postGoogleSignIn(testContext, { email });
    const code = await readEmailCode(testContext, email);

    const { body } = await postGoogleSignIn(testContext, { email }, { code });

    expect(body.user.id).toBe(id);
  });

  it('fails with a wrong code', async () => {
    const { email } = await signUpVerifiedUser(testContext);
    await postGoogleSignIn(testContext, { email });
    const code = createWrongCode(await readEmailCode(testContext, email));

    const { body } = await postGoogleSignIn(testContext, { email }, { code });

    expect(body.code).toBe('invalid_email_code');
  });
});
