import { randomUUID } from 'node:crypto';
import {
  generateEmail,
  readEmailCode,
  signUpTestUser,
  TEST_PASSWORD,
} from '../../fixtures/accounts';
import { createTestUser } from '../../fixtures/users';
import { defineRequests } from '../requestBuilder';

const NEW_PASSWORD = 'battery staple';
const PROFILE = {
  name: 'Valentina Rojas',
  idType: 'CC',
  idNumber: '1020304050',
  phone: '+573001234567',
  acceptedTerms: true,
};

/** Also delivers the verification code, so that the next code is the newest mail. */
async function signUpCaller(testContext) {
  const caller = await signUpTestUser(testContext);
  await testContext.runJobs();
  return { caller };
}
const EMPTY_PROFILE = { idType: null, idNumber: null, phone: null, acceptedTermsAt: null };

export const ACCOUNT_REQUESTS = [
  ...defineRequests(() => ({ email: generateEmail('gmail.com'), sub: randomUUID() }), {
    'POST /auth/signup': (user, { email }) =>
      user.post('/auth/signup', { ...PROFILE, email, password: TEST_PASSWORD }),
    'POST /auth/google': async (user, claims, { identityProvider }) =>
      user.post('/auth/google', { idToken: await identityProvider.issueGoogleIdToken(claims) }),
    'POST /auth/apple': async (user, claims, { identityProvider }) =>
      user.post('/auth/apple', await identityProvider.issueAppleCredential(claims)),
  }),

  ...defineRequests(signUpCaller, {
    'POST /auth/login': (user, { caller }) =>
      user.post('/auth/login', { email: caller.email, password: TEST_PASSWORD }),
    'POST /auth/password-reset/code': (user, { caller }) =>
      user.post('/auth/password-reset/code', { email: caller.email }),
    'POST /auth/password-reset': async (user, { caller }, testContext) => {
      const { email } = caller;
      await caller.post('/auth/password-reset/code', { email });
      const code = await readEmailCode(testContext, email);
      return user.post('/auth/password-reset', { email, code, newPassword: NEW_PASSWORD });
    },
    'POST /auth/revoke-session': (user) =>
      user.post('/auth/revoke-session', { tokenHash: 'a'.repeat(64) }),
    'PATCH /me': (user) => user.patch('/me', { name: 'Sara Gil' }),
    'POST /me/password': (user) =>
      user.post('/me/password', { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD }),
    'POST /me/email-verification': async (user, { caller }, testContext) =>
      user.post('/me/email-verification', { code: await readEmailCode(testContext, caller.email) }),
    'POST /me/email-change/code': (user) =>
      user.post('/me/email-change/code', {
        currentPassword: TEST_PASSWORD,
        newEmail: generateEmail(),
      }),
    'POST /me/email-change': async (user, { caller }, testContext) => {
      const newEmail = generateEmail();
      await caller.post('/me/email-change/code', { currentPassword: TEST_PASSWORD, newEmail });
      return user.post('/me/email-change', { code: await readEmailCode(testContext, newEmail) });
    },
  }),

  ...defineRequests(
    async (testContext) => ({
      caller: await createTestUser(testContext, EMPTY_PROFILE),
    }),
    { 'POST /me/complete-profile': (user) => user.post('/me/complete-profile', PROFILE) },
  ),
];
