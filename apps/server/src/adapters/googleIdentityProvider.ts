import { createIdTokenReader } from './createIdTokenReader';
import type { IdentityVerifier } from './identityProviders';

export const GOOGLE_JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export interface GoogleIdentityConfig {
  jwksUrl: string;
  /** A token's audience is the web client id or the iOS one, depending on the platform. */
  clientIds: string[];
}

export function createGoogleIdentityProvider(config: GoogleIdentityConfig): IdentityVerifier {
  const readIdToken = createIdTokenReader({ ...config, issuers: GOOGLE_ISSUERS });

  return {
    async verifyIdToken(idToken, now) {
      const claims = await readIdToken(idToken, now);
      // For any other address, `email_verified` means only that it was verified at some past time.
      const isHostedByGoogle = Boolean(claims.email?.endsWith('@gmail.com') || claims.hd);
      return {
        subject: claims.sub,
        email: claims.email,
        isEmailProven: claims.email_verified && isHostedByGoogle,
        name: claims.name,
      };
    },
  };
}
