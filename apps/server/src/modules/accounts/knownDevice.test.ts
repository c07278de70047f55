import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createApiClient } from '../../../test/createApiClient';
import {
  eraseAccount,
  findTablesContaining,
  generateEmail,
  postGoogleSignIn,
  readEmailCode,
  signUpTestUser,
  TEST_PASSWORD,
} from '../../../test/fixtures/accounts';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { hashToken } from './sessions';

const testContext = setUpTestServer();
const anonymous = createApiClient(testContext);

let deviceId, guest;

beforeEach(async () => {
  deviceId = randomUUID();
  guest = await signUpTestUser(testContext, { deviceId, email: generateEmail('gmail.com') });
});

function postLogin(fields) {
  return anonymous.post('/auth/login', { email: guest.email, password: TEST_PASSWORD, ...fields });
}

function postCodeRequest(fields) {
  return anonymous.post('/auth/password-reset/code', { email: guest.email, ...fields });
}

function postReset(fields) {
  const { email } = guest;
  return anonymous.post('/auth/password-reset', { email, newPassword: 'new password', ...fields });
}

function repeatRequest(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

it("signs in on the known device after a stranger's 10 wrong passwords", async () => {
  await repeatRequest(10, () => postLogin({ password: 'wrong password' }));

  expect((await postLogin({ deviceId })).status).toBe(200);
});

it("does not renew a stranger's attempts when the known device signs in", async () => {
  await repeatRequest(10, () => postLogin({ password: 'wrong password' }));

  await postLogin({ deviceId });

  expect((await postLogin({})).status).toBe(429);
});

it('shares 10 attempts among all unknown devices', async () => {
  await repeatRequest(10, () => postLogin({ deviceId: randomUUID(), password: 'wrong password' }));

  expect((await postLogin({ deviceId: randomUUID() })).status).toBe(429);
});

it('limits the known device to 10 wrong passwords', async () => {
  await repeatRequest(10, () => postLogin({ deviceId, password: 'wrong password' }));

  expect((await postLogin({ deviceId })).status).toBe(429);
});

it('knows the device that signed in last', async () => {
  const newDeviceId = randomUUID();
  await postLogin({ deviceId: newDeviceId });

  await repeatRequest(10, () => postLogin({ password: 'wrong password' }));

  expect((await postLogin({ deviceId: newDeviceId })).status).toBe(200);
});

it("resets the password on the known device after a stranger's 5 codes and 15 guesses", async () => {
  await repeatRequest(5, () => postCodeRequest({}));
  await repeatRequest(15, () => postReset({ code: '000000' }));
  await testContext.runJobs();

  expect((await postCodeRequest({ deviceId })).status).toBe(204);
  const code = await readEmailCode(testContext, guest.email);
  expect((await postReset({ deviceId, code })).status).toBe(200);
});

it("deletes the device of an unverified account that the address's owner claims", async () => {
  await postGoogleSignIn(testContext, { email: guest.email });

  expect(await findTablesContaining(testContext, hashToken(deviceId))).toEqual([]);
});

it('deletes the device on erasure', async () => {
  expect(await findTablesContaining(testContext, hashToken(deviceId))).toEqual(['users']);

  await eraseAccount(testContext, guest);

  expect(await findTablesContaining(testContext, hashToken(deviceId))).toEqual([]);
});
