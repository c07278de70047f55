import { describe, expect, it } from 'vitest';
import {
  createSessionClient,
  postLogin,
  readEmailCode,
  signUpTestUser,
  signUpVerifiedUser,
  TEST_PASSWORD,
} from '../../../test/fixtures/accounts';
import { createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

function postPasswordChange(guest, proof = { currentPassword: TEST_PASSWORD }) {
  return guest.post('/me/password', { ...proof, newPassword: 'new password' });
}

it('replaces the password', async () => {
  const guest = await signUpTestUser(testContext);

  await postPasswordChange(guest);

  expect((await postLogin(testContext, guest.email, TEST_PASSWORD)).status).toBe(401);
  expect((await postLogin(testContext, guest.email, 'new password')).status).toBe(200);
});

it('ends every session but the current one', async () => {
  const guest = await signUpTestUser(testContext);
  const otherPhone = createSessionClient(
    testContext,
    (await postLogin(testContext, guest.email)).body,
  );

  await postPasswordChange(guest);

  expect((await otherPhone.get('/me')).status).toBe(401);
  expect((await guest.get('/me')).status).toBe(200);
});

it('tells the verified address', async () => {
  const guest = await signUpVerifiedUser(testContext);

  await postPasswordChange(guest);
  await testContext.runJobs();

  expect(testContext.mailer.getMailsTo(guest.email).at(-1).subject).toBe(
    'Your Cocuyo password was changed',
  );
});

it.each([{ currentPassword: 'wrong password' }, {}])('refuses the proof %o', async (proof) => {
  const response = await postPasswordChange(await signUpTestUser(testContext), proof);

  expect(response).toMatchObject({ status: 422, body: { code: 'wrong_password' } });
});

it('refuses even the right password after 10 wrong ones', async () => {
  const guest = await signUpTestUser(testContext);
  await Promise.all(
    Array.from({ length: 10 }, () => postPasswordChange(guest, { currentPassword: 'wrong' })),
  );

  expect((await postPasswordChange(guest)).status).toBe(429);
});

describe('an account without a password', () => {
  it('cannot set one with its session alone', async () => {
    const response = await postPasswordChange(await createTestUser(testContext), {});

    expect(response.body.code).toBe('invalid_email_code');
  });

  it('sets one with an emailed code', async () => {
    const guest = await createTestUser(testContext);
    await guest.post('/me/reauthentication/code');
    const code = await readEmailCode(testContext, guest.email);

    const { body } = await postPasswordChange(guest, { code });

    expect(body.hasPassword).toBe(true);
  });
});
