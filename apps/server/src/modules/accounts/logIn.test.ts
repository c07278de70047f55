import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@cocuyo/core';
import { expect, it } from 'vitest';
import { createApiClient } from '../../../test/createApiClient';
import {
  findTablesContaining,
  generateEmail,
  postLogin,
  signUpTestUser,
} from '../../../test/fixtures/accounts';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

function postWrongPasswords(email, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => postLogin(testContext, email, 'wrong password')),
  );
}

it('signs in with the password from sign-up', async () => {
  const guest = await signUpTestUser(testContext);

  const response = await postLogin(testContext, guest.email.toUpperCase());

  expect(response).toMatchObject({ status: 200, body: { user: { id: guest.id } } });
});

it('gives the same response for a wrong password and an unknown email', async () => {
  const guest = await signUpTestUser(testContext);

  const known = await postLogin(testContext, guest.email, 'wrong password');
  const unknown = await postLogin(testContext, generateEmail(), 'wrong password');

  expect(known).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  expect(unknown.body).toEqual(known.body);
});

it('refuses even the right password after 10 wrong ones', async () => {
  const guest = await signUpTestUser(testContext);
  await postWrongPasswords(guest.email, 10);

  expect(await postLogin(testContext, guest.email)).toMatchObject({
    status: 429,
    body: { code: 'rate_limited', details: { retryAfterMinutes: 15 } },
  });
});

it('accepts the right password again 15 minutes later', async () => {
  const guest = await signUpTestUser(testContext);
  await postWrongPasswords(guest.email, 11);

  testContext.clock.advanceTime(15 * MINUTE_MS);

  expect((await postLogin(testContext, guest.email)).status).toBe(200);
});

it('restarts the count after a successful sign-in', async () => {
  const guest = await signUpTestUser(testContext);
  await postWrongPasswords(guest.email, 9);

  await postLogin(testContext, guest.email);

  expect((await postLogin(testContext, guest.email)).status).toBe(200);
});

it('checks only 10 of 25 concurrent attempts, for an unknown email too', async () => {
  const responses = await postWrongPasswords(generateEmail(), 25);

  expect(responses.filter(({ status }) => status !== 429)).toHaveLength(10);
});

it('checks only 10 of 25 concurrent attempts from different devices', async () => {
  const credentials = { email: generateEmail(), password: 'wrong password' };

  const responses = await Promise.all(
    Array.from({ length: 25 }, () =>
      createApiClient(testContext).post('/auth/login', { ...credentials, deviceId: randomUUID() }),
    ),
  );

  expect(responses.filter(({ status }) => status !== 429)).toHaveLength(10);
});

it('accepts 25 concurrent attempts with the right password', async () => {
  const guest = await signUpTestUser(testContext);

  const responses = await Promise.all(
    Array.from({ length: 25 }, () => postLogin(testContext, guest.email)),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(25);
});

it('does not store the address that it limits', async () => {
  await postWrongPasswords('limited@example.com', 1);

  expect(await findTablesContaining(testContext, 'limited@example.com')).toEqual([]);
});
