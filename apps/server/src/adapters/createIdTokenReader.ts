import { ApiError, parseEmail } from '@cocuyo/core';
import { createRemoteJWKSet, errors, type JWTVerifyGetKey, jwtVerify } from 'jose';
import { z } from 'zod';

const CLOCK_TOLERANCE_SECONDS = 30;

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().transform(parseEmail).default(null),
  // Apple sends a boolean or its string form.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  name: z.string().optional(),
  hd: z.string().optional(),
});

interface IdTokenRules {
  jwksUrl: string;
  issuers: string[];
  clientIds: string[];
}

type IdTokenReader = (idToken: string, now: Date) => Promise<z.infer<typeof claimsSchema>>;

/** Returns a function that checks a token's signature, issuer, audience and expiry. */
export function createIdTokenReader({ jwksUrl, issuers, clientIds }: IdTokenRules): IdTokenReader {
  const getRemoteKey = createRemoteJWKSet(new URL(jwksUrl));
  const getSigningKey: JWTVerifyGetKey = (header, token) =>
    getRemoteKey(header, token).catch((error: unknown) => {
      const isTokenAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenAtFault ? error : new ApiError('identity_provider_unavailable');
    });

  return async (idToken, now) => {
    try {
      const { payload } = await jwtVerify(idToken, getSigningKey, {
        algorithms: ['RS256'],
        issuer: issuers,
        audience: clientIds,
        requiredClaims: ['exp'],
        currentDate: now,
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return claimsSchema.parse(payload);
    } catch (error) {
      throw error instanceof ApiError ? error : new ApiError('invalid_identity_token');
    }
  };
}
