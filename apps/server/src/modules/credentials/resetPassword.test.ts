import { HOUR_MS, MINUTE_MS } from '@cocuyo/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/createApiClient';
import {
  createWrongCode,
  generateEmail,
  postLogin,
  readEmailCode,
  signUpTestUser,
} from '../../../test/fixtures/accounts';
import { createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { emailCodes } from '../emailCodes/tables';

const testContext = setUpTestServer();
const anonymous = createApiClient(testContext);

const INVALID_CODE = { status: 422, body: { code: 'invalid_email_code' } };
let guest;

beforeEach(async () => {
  guest = await createTestUser(testContext);
});

function postCodeRequest(email) {
  return anonymous.post('/auth/password-reset/code', { email });
}

async function requestCode(email) {
  await postCodeRequest(email);
  return readEmailCode(testContext, email);
}

function postReset(email, code) {
  return anonymous.post('/auth/password-reset', { email, code, newPassword: 'new password' });
}

function postWrongCodes(email, code, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => postReset(email, createWrongCode(code))),
  );
}

async function getStoredCode(user) {
  const rows = await testContext.database.select().from(emailCodes);
  return rows.find((row) => row.userId === user.id);
}

describe('a reset', () => {
  it('sets the password', async () => {
    await postReset(guest.email, await requestCode(guest.email));

    expect((await postLogin(testContext, guest.email, 'new password')).status).toBe(200);
  });

  it('ends the other sessions', async () => {
    await postReset(guest.email, await requestCode(guest.email));

    expect((await guest.get('/me')).status).toBe(401);
  });

  it('verifies the address and drops the profile entered before that', async () => {
    const { email } = await signUpTestUser(testContext);
    await testContext.runJobs();

    const { body } = await postReset(email, await requestCode(email));

    expect(body.user).toMatchObject({ emailVerified: true, profileComplete: false });
  });
});

describe('an unknown address', () => {
  it('gets the same response to a code request', async () => {
    const responses = [await postCodeRequest(guest.email), await postCodeRequest(generateEmail())];

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it('gets the same response to a wrong code', async () => {
    const wrongCode = createWrongCode(await requestCode(guest.email));

    const known = await postReset(guest.email, wrongCode);
    const unknown = await postReset(generateEmail(), wrongCode);

    expect(unknown).toMatchObject({ status: known.status, body: known.body });
  });

  it('gets no mail', async () => {
    expect(await requestCode(generateEmail())).toBeUndefined();
  });

  it('is also limited to 5 code requests an hour', async () => {
    const email = generateEmail();

    const responses = await Promise.all(Array.from({ length: 8 }, () => postCodeRequest(email)));

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(5);
  });
});

describe('a code', () => {
  it('is stored as an Argon2 hash', async () => {
    await requestCode(guest.email);

    expect((await getStoredCode(guest)).codeHash).toMatch(/^\$argon2id\$/);
  });

  it('is accepted with a space in it', async () => {
    const code = await requestCode(guest.email);

    expect((await postReset(guest.email, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  it('works once, even for concurrent requests', async () => {
    const code = await requestCode(guest.email);

    const responses = await Promise.all([
      postReset(guest.email, code),
      postReset(guest.email, code),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('expires after 15 minutes', async () => {
    const code = await requestCode(guest.email);

    testContext.clock.advanceTime(15 * MINUTE_MS);

    expect(await postReset(guest.email, code)).toMatchObject(INVALID_CODE);
  });

  it('does not work for another purpose', async () => {
    const { email } = await signUpTestUser(testContext);
    const verificationCode = await readEmailCode(testContext, email);

    expect(await postReset(email, verificationCode)).toMatchObject(INVALID_CODE);
  });

  it('still works after 4 wrong guesses', async () => {
    const code = await requestCode(guest.email);
    await postWrongCodes(guest.email, code, 4);

    expect((await postReset(guest.email, code)).status).toBe(200);
  });

  it('stops working after 5 wrong guesses', async () => {
    const code = await requestCode(guest.email);
    await postWrongCodes(guest.email, code, 5);

    expect(await postReset(guest.email, code)).toMatchObject(INVALID_CODE);
  });

  it('is compared with only 5 of 15 concurrent guesses', async () => {
    await postWrongCodes(guest.email, await requestCode(guest.email), 15);

    expect((await getStoredCode(guest)).attemptCount).toBe(5);
  });

  it('allows 15 guesses a day, however many codes are requested', async () => {
    for (let codeIndex = 0; codeIndex < 3; codeIndex += 1) {
      await postWrongCodes(guest.email, await requestCode(guest.email), 5);
      testContext.clock.advanceTime(2 * HOUR_MS);
    }

    const response = await postReset(guest.email, await requestCode(guest.email));

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });
});
