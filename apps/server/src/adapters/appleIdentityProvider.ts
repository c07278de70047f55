import type { KeyObject } from 'node:crypto';
import { ApiError, MINUTE_MS } from '@cocuyo/core';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { createIdTokenReader } from './createIdTokenReader';
import type { AppleIdentityProvider } from './identityProviders';

/** The base URL of Apple's API, the issuer of its tokens and the audience of client secrets. */
export const APPLE_ID_URL = 'https://appleid.apple.com';

const REQUEST_TIMEOUT_MS = 8_000;
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS;

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

export interface AppleIdentityConfig {
  url: string;
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

function signClientSecret(config: AppleIdentityConfig, now: Date): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
    .setIssuer(config.teamId)
    .setSubject(config.clientId)
    .setAudience(APPLE_ID_URL)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + CLIENT_SECRET_LIFETIME_MS))
    .sign(config.privateKey);
}

export function createAppleIdentityProvider(config: AppleIdentityConfig): AppleIdentityProvider {
  const readIdToken = createIdTokenReader({
    jwksUrl: `${config.url}/auth/keys`,
    issuers: [APPLE_ID_URL],
    clientIds: [config.clientId],
  });

  async function postForm(
    path: string,
    fields: Record<string, string>,
    now: Date,
  ): Promise<Response> {
    const body = new URLSearchParams({
      ...fields,
      client_id: config.clientId,
      client_secret: await signClientSecret(config, now),
    });
    const response = await fetch(`${config.url}${path}`, {
      method: 'POST',
      body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(() => null);

    if (response?.status === 400) {
      // Every code except `invalid_grant` means that this server's configuration is wrong.
      const { error } = errorResponseSchema.parse(await response.json());
      throw error === 'invalid_grant'
        ? new ApiError('invalid_identity_token')
        : new Error(`Apple responded to ${path} with error ${error}`);
    }
    if (!response?.ok) {
      throw new ApiError('identity_provider_unavailable');
    }
    return response;
  }

  return {
    async verifyIdToken(idToken, now) {
      const claims = await readIdToken(idToken, now);
      return { subject: claims.sub, email: claims.email, isEmailProven: claims.email_verified };
    },

    async exchangeAuthorizationCode(authorizationCode, subject, now) {
      const fields = { grant_type: 'authorization_code', code: authorizationCode };
      const response = await postForm('/auth/token', fields, now);
      const tokens = tokenResponseSchema.parse(await response.json());
      if ((await readIdToken(tokens.id_token, now)).sub !== subject) {
        throw new ApiError('invalid_identity_token');
      }
      return tokens.refresh_token;
    },

    async revokeRefreshToken(refreshToken, now) {
      const fields = { token: refreshToken, token_type_hint: 'refresh_token' };
      await postForm('/auth/revoke', fields, now);
    },
  };
}
