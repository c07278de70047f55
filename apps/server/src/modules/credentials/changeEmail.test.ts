import { beforeEach, expect, it } from 'vitest';
import {
  generateEmail,
  readEmailCode,
  signUpVerifiedUser,
  TEST_PASSWORD,
} from '../../../test/fixtures/accounts';
import { createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
let guest;

beforeEach(async () => {
  guest = await signUpVerifiedUser(testContext);
});

function postCodeRequest(newEmail, currentPassword = TEST_PASSWORD) {
  return guest.post('/me/email-change/code', { newEmail, currentPassword });
}

async function changeEmail(newEmail) {
  await postCodeRequest(newEmail);
  return guest.post('/me/email-change', { code: await readEmailCode(testContext, newEmail) });
}

it('needs the current password', async () => {
  const { body } = await postCodeRequest(generateEmail(), 'wrong password');

  expect(body.code).toBe('wrong_password');
});

it('keeps the previous address until the code is entered', async () => {
  await postCodeRequest(generateEmail());

  expect((await guest.get('/me')).body.email).toBe(guest.email);
});

it('applies the new address with its code', async () => {
  const { body } = await changeEmail('changed@example.com');

  expect(body).toMatchObject({ email: 'changed@example.com', emailVerified: true });
});

it('tells the previous address', async () => {
  await changeEmail(generateEmail());
  await testContext.runJobs();

  expect(testContext.mailer.getMailsTo(guest.email).at(-1).subject).toBe(
    'The email of your Cocuyo account was changed',
  );
});

it("does not reveal another account's address when a code is requested", async () => {
  const otherUser = await createTestUser(testContext);

  expect((await postCodeRequest(otherUser.email)).status).toBe(204);
});

it("refuses to apply another account's address", async () => {
  const otherUser = await createTestUser(testContext);

  expect((await changeEmail(otherUser.email)).body.code).toBe('email_taken');
});

it('revokes a reset code that the previous address received', async () => {
  await guest.post('/auth/password-reset/code', { email: guest.email });
  const code = await readEmailCode(testContext, guest.email);

  const { email } = (await changeEmail(generateEmail())).body;

  const response = await guest.post('/auth/password-reset', {
    email,
    code,
    newPassword: 'new password',
  });
  expect(response.body.code).toBe('invalid_email_code');
});
