import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { hashToken } from '../../../../apps/server/src/modules/accounts/sessions';
import { createApiClient } from '../../../../apps/server/test/createApiClient';
import {
  createSessionClient,
  postAppleSignIn,
  postGoogleSignIn,
  postLogin,
  postSignUp,
  signUpTestUser,
} from '../../../../apps/server/test/fixtures/accounts';
import { expectError } from './expectError';

export function describeAccountRoutes(driver) {
  describe('POST /auth/signup', () => {
    it('returns a session for a guest with canonical details', async () => {
      const { status, body } = await postSignUp(driver, {
        email: ' Vale@Example.com',
        phone: '300 123 4567',
      });

      expect(status).toBe(201);
      expect(body).toEqual({
        token: expect.any(String),
        user: {
          id: expect.any(String),
          name: 'Valentina Rojas',
          email: 'vale@example.com',
          phone: '+573001234567',
          idType: 'CC',
          idNumber: '1020304050',
          role: 'guest',
          staffVenueId: null,
          language: 'en',
          emailVerified: false,
          hasPassword: true,
          profileComplete: true,
          biometricEnabled: false,
          erasureDueAt: null,
          createdAt: '2027-01-09T02:00:00.000Z',
        },
      });
    });

    it('refuses an email that has an account', async () => {
      const { email } = await driver.createUser();

      expectError(await postSignUp(driver, { email }), 409, 'email_taken');
    });

    it('names an invalid field', async () => {
      expectError(await postSignUp(driver, { phone: '12' }), 422, 'invalid_input', {
        field: 'phone',
      });
    });
  });

  describe('POST /auth/login', () => {
    it('returns a token that identifies the user', async () => {
      const { id, email } = await signUpTestUser(driver);

      const { status, body } = await postLogin(driver, email);

      expect(status).toBe(200);
      expect((await createSessionClient(driver, body).get('/me')).body.id).toBe(id);
    });

    it('refuses a wrong password', async () => {
      const { email } = await signUpTestUser(driver);

      expectError(await postLogin(driver, email, 'incorrect'), 401, 'invalid_credentials');
    });
  });

  describe.each([
    ['google', postGoogleSignIn],
    ['apple', postAppleSignIn],
  ])('POST /auth/%s', (_provider, postSignIn) => {
    it('creates a verified user with an incomplete profile', async () => {
      expect(await postSignIn(driver)).toMatchObject({
        status: 200,
        body: { user: { emailVerified: true, hasPassword: false, profileComplete: false } },
      });
    });

    it('returns the same user for the same subject', async () => {
      const claims = { sub: randomUUID() };
      const { body } = await postSignIn(driver, claims);

      expect((await postSignIn(driver, claims)).body.user.id).toBe(body.user.id);
    });

    it('returns a session that cannot top up before the profile is complete', async () => {
      const guest = createSessionClient(driver, (await postSignIn(driver)).body);

      expectError(await guest.post('/topups', {}), 403, 'profile_incomplete');
    });

    it("refuses another app's token", async () => {
      expectError(await postSignIn(driver, { aud: 'other-app' }), 401, 'invalid_identity_token');
    });
  });

  describe('a session', () => {
    it.each(['/venues', '/events', '/tickets', '/wallet', '/receipts'])(
      'is required for GET %s',
      async (url) => {
        expectError(await createApiClient(driver).get(url), 401, 'invalid_session');
      },
    );

    it('ends when the hash of its token is revoked', async () => {
      const guest = await driver.createUser();
      const tokenHash = hashToken(guest.token);

      await createApiClient(driver).post('/auth/revoke-session', { tokenHash });

      expectError(await guest.get('/wallet'), 401, 'invalid_session');
    });

    it('ends at logout', async () => {
      const guest = await driver.createUser();

      await guest.post('/auth/logout');

      expectError(await guest.get('/wallet'), 401, 'invalid_session');
    });
  });

  describe('the reads at launch', () => {
    it('report the server time and forbid caching', async () => {
      expect(await createApiClient(driver).get('/health')).toMatchObject({
        body: { status: 'ok' },
        headers: {
          'x-server-time': String(driver.clock.getNow().getTime()),
          'cache-control': 'no-store',
        },
      });
    });

    it('list the identity providers', async () => {
      const { body } = await createApiClient(driver).get('/auth/options');

      expect(body.providers.toSorted()).toEqual(['apple', 'google']);
    });

    it.each([
      '/gifts',
      '/notifications',
      '/payments',
      '/purchases',
      '/reservations',
      '/topups',
      '/vouchers',
    ])('return an empty page of %s to a new user', async (url) => {
      const guest = await driver.createUser();

      expect((await guest.get(url)).body).toEqual({ items: [], nextCursor: null });
    });
  });
}
