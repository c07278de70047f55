import { generateKeyPairSync, type KeyPairKeyObjectResult, randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { createAppleIdentityProvider } from '@cocuyo/server/adapters/appleIdentityProvider';
import type { Clock } from '@cocuyo/server/adapters/clock';
import { createGoogleIdentityProvider } from '@cocuyo/server/adapters/googleIdentityProvider';
import type { IdentityProviders } from '@cocuyo/server/adapters/identityProviders';
import formBody from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';

const SIGNING_KEY_ID = 'fake-signing-key';
const TOKEN_LIFETIME_SECONDS = 600;
const APPLE_ISSUER = 'https://appleid.apple.com';
const APPLE_CLIENT = { clientId: 'co.cocuyo.app', teamId: 'FAKETEAM01', keyId: 'FAKEKEY001' };

export const FAKE_GOOGLE_CLIENT_IDS = { web: 'web.fake-google', ios: 'ios.fake-google' };

interface AppleCredential {
  idToken: string;
  authorizationCode: string;
}

interface AppleFormRoute {
  Body: Record<'client_id' | 'client_secret' | 'grant_type' | 'code' | 'token', string>;
}

/** Signs ID tokens as Google and Apple do, and serves their keys and Apple's token endpoints. */
export class FakeIdentityProvider {
  /** The subject of each Apple refresh token that has not been revoked. */
  readonly subjectsByRefreshToken = new Map<string, unknown>();

  private readonly claimsByAuthorizationCode = new Map<string, JWTPayload>();
  private readonly appleClientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly server = Fastify({ forceCloseConnections: true });
  private readonly clock: Clock;
  private signingKeys?: KeyPairKeyObjectResult;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Starts listening, and returns the production adapters, configured for this server. */
  async start(): Promise<Required<IdentityProviders>> {
    await this.server.register(formBody);
    await this.server.register(async (scope) => this.registerAppleTokenRoutes(scope));
    this.server.get('/auth/keys', () => {
      const key = this.getSigningKeys().publicKey.export({ format: 'jwk' });
      return { keys: [{ ...key, kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' }] };
    });
    await this.server.listen({ host: '127.0.0.1', port: 0 });

    const url = `http://127.0.0.1:${(this.server.server.address() as AddressInfo).port}`;
    const { privateKey } = this.appleClientKeys;
    return {
      google: createGoogleIdentityProvider({
        jwksUrl: `${url}/auth/keys`,
        clientIds: Object.values(FAKE_GOOGLE_CLIENT_IDS),
      }),
      apple: createAppleIdentityProvider({ ...APPLE_CLIENT, url, privateKey }),
    };
  }

  async stop(): Promise<void> {
    await this.server.close();
  }

  issueGoogleIdToken(claims: JWTPayload): Promise<string> {
    const defaults = { iss: 'https://accounts.google.com', aud: FAKE_GOOGLE_CLIENT_IDS.web };
    return this.signIdToken({ ...defaults, email_verified: true, ...claims });
  }

  async issueAppleCredential(claims: JWTPayload): Promise<AppleCredential> {
    const defaults = { iss: APPLE_ISSUER, aud: APPLE_CLIENT.clientId, email_verified: 'true' };
    const authorizationCode = randomUUID();
    this.claimsByAuthorizationCode.set(authorizationCode, { ...defaults, sub: claims.sub });
    return { idToken: await this.signIdToken({ ...defaults, ...claims }), authorizationCode };
  }

  // Generated on first use: it is slow, and most test servers verify no token.
  private getSigningKeys(): KeyPairKeyObjectResult {
    this.signingKeys ??= generateKeyPairSync('rsa', { modulusLength: 2048 });
    return this.signingKeys;
  }

  private signIdToken(claims: JWTPayload): Promise<string> {
    const issuedAt = Math.floor(this.clock.getNow().getTime() / 1000);
    return new SignJWT({ iat: issuedAt, exp: issuedAt + TOKEN_LIFETIME_SECONDS, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign(this.getSigningKeys().privateKey);
  }

  private registerAppleTokenRoutes(server: FastifyInstance): void {
    server.addHook<AppleFormRoute>('preHandler', async ({ body }, reply) => {
      await jwtVerify(body.client_secret, this.appleClientKeys.publicKey, {
        issuer: APPLE_CLIENT.teamId,
        subject: body.client_id,
        audience: APPLE_ISSUER,
        requiredClaims: ['iat', 'exp'],
        currentDate: this.clock.getNow(),
      }).catch(() => reply.status(400).send({ error: 'invalid_client' }));
    });

    server.post<AppleFormRoute>('/auth/token', async ({ body }, reply) => {
      const claims = this.claimsByAuthorizationCode.get(body.code);
      if (!claims || body.grant_type !== 'authorization_code') {
        return reply.status(400).send({ error: 'invalid_grant' });
      }
      this.claimsByAuthorizationCode.delete(body.code);
      const refreshToken = randomUUID();
      this.subjectsByRefreshToken.set(refreshToken, claims.sub);
      return { refresh_token: refreshToken, id_token: await this.signIdToken(claims) };
    });

    server.post<AppleFormRoute>('/auth/revoke', async ({ body }, reply) => {
      this.subjectsByRefreshToken.delete(body.token);
      return reply.send();
    });
  }
}
