import { ApiError, type Session } from '@cocuyo/core';
import {
  appleSignInRequestSchema,
  authOptionsSchema,
  googleSignInRequestSchema,
  IDENTITY_PROVIDERS,
  loginRequestSchema,
  sessionRevocationRequestSchema,
  sessionSchema,
  signUpRequestSchema,
  userSchema,
} from '@cocuyo/core/schemas';
import { hashToken } from '@cocuyo/server/modules/accounts/sessions';
import type { SignInIdentity } from '@cocuyo/server/modules/identities/resolveIdentityUser';
import type { FakeRoutePlugin } from '../dependencies';
import { createSession, getBearerToken, insertUser } from '../sessions';

const config = { access: 'public' } as const;

export const accountRoutes: FakeRoutePlugin = async (server, dependencies) => {
  const { store, clock, identityProviders, settings } = dependencies;

  function signInWithIdentity(identity: SignInIdentity): Session {
    const { provider, subject, email, isEmailProven, name = '', language } = identity;
    if (email === null) {
      throw new ApiError('identity_email_missing');
    }
    const identityKey = `${provider}:${subject}`;
    const user =
      store.usersByIdentity.get(identityKey) ??
      insertUser(store, { name, email, language, emailVerified: isEmailProven }, clock.getNow());
    store.usersByIdentity.set(identityKey, user);
    return createSession(store, user);
  }

  server.post(
    '/auth/signup',
    { config, schema: { body: signUpRequestSchema, response: { 201: sessionSchema } } },
    async ({ body }, reply) =>
      reply.status(201).send(createSession(store, insertUser(store, body, clock.getNow()))),
  );

  server.post(
    '/auth/login',
    { config, schema: { body: loginRequestSchema, response: { 200: sessionSchema } } },
    ({ body }) => {
      const user = store.users.find(({ email }) => email === body.email);
      if (user?.password !== body.password) {
        throw new ApiError('invalid_credentials');
      }
      return createSession(store, user);
    },
  );

  server.post(
    '/auth/google',
    { config, schema: { body: googleSignInRequestSchema, response: { 200: sessionSchema } } },
    async ({ body: { idToken, language } }) => {
      const claims = await identityProviders.google.verifyIdToken(idToken, clock.getNow());
      return signInWithIdentity({ ...claims, provider: 'google', language });
    },
  );

  server.post(
    '/auth/apple',
    { config, schema: { body: appleSignInRequestSchema, response: { 200: sessionSchema } } },
    async ({ body: { idToken, name, language } }) => {
      const claims = await identityProviders.apple.verifyIdToken(idToken, clock.getNow());
      return signInWithIdentity({ ...claims, provider: 'apple', name, language });
    },
  );

  server.post('/auth/logout', { config: { access: 'any_session' } }, ({ headers }, reply) => {
    store.usersByToken.delete(getBearerToken(headers));
    return reply.status(204).send();
  });

  server.post(
    '/auth/revoke-session',
    { config, schema: { body: sessionRevocationRequestSchema } },
    ({ body }, reply) => {
      for (const token of store.usersByToken.keys()) {
        if (hashToken(token) === body.tokenHash) store.usersByToken.delete(token);
      }
      return reply.status(204).send();
    },
  );

  server.get('/auth/options', { config, schema: { response: { 200: authOptionsSchema } } }, () => ({
    ...settings,
    providers: [...IDENTITY_PROVIDERS],
  }));

  server.get('/me', { schema: { response: { 200: userSchema } } }, ({ fakeUser }) => fakeUser);
};
