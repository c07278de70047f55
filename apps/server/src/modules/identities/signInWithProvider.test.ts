import { generateKeyPairSync } from 'node:crypto';
import { decodeJwt, decodeProtectedHeader, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { FAKE_GOOGLE_CLIENT_IDS } from '../../../../../dev/server/identityProvider/FakeIdentityProvider';
import { createApiClient } from '../../../test/createApiClient';
import { generateEmail, postAppleSignIn, postGoogleSignIn } from '../../../test/fixtures/accounts';
import { setUpTestServer, TEST_START_TIME } from '../../../test/setUpTestServer';
import { createGoogleIdentityProvider } from '../../adapters/googleIdentityProvider';
import { buildServer } from '../../buildServer';

const testContext = setUpTestServer();
const anonymous = createApiClient(testContext);

function createClientWithProviders(identityProviders) {
  return createApiClient({
    server: buildServer({ ...testContext.dependencies, identityProviders }),
  });
}

describe.each([
  {
    provider: 'Google',
    postSignIn: postGoogleSignIn,
    issueIdToken: (claims) => testContext.identityProvider.issueGoogleIdToken(claims),
  },
  {
    provider: 'Apple',
    postSignIn: postAppleSignIn,
    issueIdToken: async (claims) =>
      (await testContext.identityProvider.issueAppleCredential(claims)).idToken,
  },
])('$provider token', ({ postSignIn, issueIdToken }) => {
  const INVALID_TOKEN = { status: 401, body: { code: 'invalid_identity_token' } };

  it.each([
    ['another audience', { aud: 'another.app' }],
    ['another issuer', { iss: 'https://issuer.example' }],
    ['a past expiry', { exp: Date.parse(TEST_START_TIME) / 1000 - 60 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('is refused with %s', async (_description, claims) => {
    expect(await postSignIn(testContext, claims)).toMatchObject(INVALID_TOKEN);
  });

  it('is refused when another key signed it', async () => {
    const claims = { sub: 'another-key', email: generateEmail() };
    const validToken = await issueIdToken(claims);
    const idToken = await new SignJWT(decodeJwt(validToken))
      .setProtectedHeader(decodeProtectedHeader(validToken))
      .sign(generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey);

    expect(await postSignIn(testContext, claims, { idToken })).toMatchObject(INVALID_TOKEN);
  });

  it('is refused when it is unsigned', async () => {
    const claims = { sub: 'unsigned', email: generateEmail() };
    const idToken = new UnsecuredJWT(decodeJwt(await issueIdToken(claims))).encode();

    expect(await postSignIn(testContext, claims, { idToken })).toMatchObject(INVALID_TOKEN);
  });

  it('finds the account by subject after the address changed', async () => {
    const first = await postSignIn(testContext, { sub: 'returning', email: generateEmail() });

    const second = await postSignIn(testContext, { sub: 'returning', email: generateEmail() });

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('cannot create an account without an address', async () => {
    const response = await postSignIn(testContext, { email: undefined });

    expect(response).toMatchObject({ status: 422, body: { code: 'identity_email_missing' } });
  });
});

describe('POST /auth/google', () => {
  it.each([
    ['the issuer without a scheme', { iss: 'accounts.google.com' }],
    ['the iOS client id', { aud: FAKE_GOOGLE_CLIENT_IDS.ios }],
  ])('accepts %s', async (_description, claims) => {
    expect((await postGoogleSignIn(testContext, claims)).status).toBe(200);
  });

  it.each([
    [true, { email: 'personal@gmail.com' }],
    [true, { email: 'hosted@example.com', hd: 'example.com' }],
    [false, { email: 'unverified@example.com', hd: 'example.com', email_verified: false }],
    [false, { email: 'not-hosted@example.com' }],
    [false, { email: 'similar@notgmail.com' }],
  ])('sets emailVerified to %s for %o', async (emailVerified, claims) => {
    const { body } = await postGoogleSignIn(testContext, claims);

    expect(body.user).toMatchObject({ email: claims.email, emailVerified });
  });

  it('reports unreadable keys as an outage, not as a bad token', async () => {
    const jwksUrl = `${testContext.url}/missing`;
    const google = createGoogleIdentityProvider({ jwksUrl, clientIds: [] });
    const idToken = await testContext.identityProvider.issueGoogleIdToken({ sub: 'outage' });

    const response = await createClientWithProviders({ google }).post('/auth/google', { idToken });

    expect(response).toMatchObject({
      status: 503,
      body: { code: 'identity_provider_unavailable' },
    });
  });
});

describe('POST /auth/apple', () => {
  it.each([
    [true, true],
    ['true', true],
    [false, false],
    ['false', false],
  ])('reads email_verified %j as %s', async (claim, emailVerified) => {
    const { body } = await postAppleSignIn(testContext, { email_verified: claim });

    expect(body.user.emailVerified).toBe(emailVerified);
  });

  it('accepts a relay address', async () => {
    const { body } = await postAppleSignIn(testContext, {
      email: 'k7x2m9@privaterelay.appleid.com',
    });

    expect(body.user.email).toBe('k7x2m9@privaterelay.appleid.com');
  });

  it('keeps the name from the first sign-in', async () => {
    await postAppleSignIn(testContext, { sub: 'named' }, { name: 'Samuel Ospina' });

    const { body } = await postAppleSignIn(testContext, { sub: 'named', email: undefined });

    expect(body.user.name).toBe('Samuel Ospina');
  });

  it('refuses a credential that was already used', async () => {
    const claims = { sub: 'replayed', email: generateEmail() };
    const credential = await testContext.identityProvider.issueAppleCredential(claims);
    await anonymous.post('/auth/apple', credential);

    expect((await anonymous.post('/auth/apple', credential)).status).toBe(401);
  });

  it("refuses another subject's authorization code", async () => {
    const { authorizationCode } = await testContext.identityProvider.issueAppleCredential({
      sub: 'other',
    });

    expect((await postAppleSignIn(testContext, {}, { authorizationCode })).status).toBe(401);
  });
});

describe('a provider that is not configured', () => {
  it('is missing from the options', async () => {
    const { google } = testContext.dependencies.identityProviders;

    const { body } = await createClientWithProviders({ google }).get('/auth/options');

    expect(body.providers).toEqual(['google']);
  });

  it('refuses sign-in', async () => {
    const { body } = await createClientWithProviders({}).post('/auth/google', { idToken: 'token' });

    expect(body.code).toBe('identity_provider_not_configured');
  });
});
