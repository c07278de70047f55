/** What a verified ID token says about its user. */
export interface ProviderIdentity {
  /** The token's `sub`: stable, whereas the address can change or be reassigned. */
  subject: string;
  email: string | null;
  /** Whether the provider guarantees that this user controls `email` now. */
  isEmailProven: boolean;
  name?: string;
}

export interface IdentityVerifier {
  /** Throws `invalid_identity_token`, or `identity_provider_unavailable` if keys cannot be read. */
  verifyIdToken(idToken: string, now: Date): Promise<ProviderIdentity>;
}

export interface AppleIdentityProvider extends IdentityVerifier {
  /** Exchanges a single-use code of `subject` for the refresh token that revocation needs. */
  exchangeAuthorizationCode(authorizationCode: string, subject: string, now: Date): Promise<string>;
  revokeRefreshToken(refreshToken: string, now: Date): Promise<void>;
}

/** A provider that the operator has not configured is absent. */
export interface IdentityProviders {
  google?: IdentityVerifier;
  apple?: AppleIdentityProvider;
}
