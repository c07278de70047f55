import { expect, it } from 'vitest';
import { createWrongCode, readEmailCode, signUpTestUser } from '../../../test/fixtures/accounts';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

it('verifies the address with the code that sign-up mailed', async () => {
  const guest = await signUpTestUser(testContext);
  const code = await readEmailCode(testContext, guest.email);

  const { body } = await guest.post('/me/email-verification', { code });

  expect(body.emailVerified).toBe(true);
});

it('leaves the address unverified after a wrong code', async () => {
  const guest = await signUpTestUser(testContext);
  const code = createWrongCode(await readEmailCode(testContext, guest.email));

  await guest.post('/me/email-verification', { code });

  expect((await guest.get('/me')).body.emailVerified).toBe(false);
});

it('mails another code on request', async () => {
  const guest = await signUpTestUser(testContext);
  await testContext.runJobs();

  await guest.post('/me/email-verification/code');
  await testContext.runJobs();

  expect(testContext.mailer.getMailsTo(guest.email)).toHaveLength(2);
});

it.each([
  ['es', 'Tu código de Cocuyo para verificar tu correo'],
  ['en', 'Your Cocuyo code to verify your email'],
])('writes to a user whose language is %s', async (language, subject) => {
  const guest = await signUpTestUser(testContext, { language });

  await testContext.runJobs();

  expect(testContext.mailer.getMailsTo(guest.email)).toMatchObject([{ subject }]);
});

it('mails a working code once an SMTP outage ends', async () => {
  const guest = await signUpTestUser(testContext);
  testContext.mailer.isAvailable = false;
  await testContext.runJobs();

  testContext.mailer.isAvailable = true;
  await testContext.skipJobBackoff();

  const code = await readEmailCode(testContext, guest.email);
  expect((await guest.post('/me/email-verification', { code })).body.emailVerified).toBe(true);
});
