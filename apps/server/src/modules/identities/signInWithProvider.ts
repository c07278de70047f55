import {
  ApiError,
  type AppleSignInRequest,
  type GoogleSignInRequest,
  type Session,
} from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { createSession } from '../accounts/sessions';
import { findUserByEmail } from '../accounts/users';
import { checkEmailCode, consumeEmailCode } from '../emailCodes/checkEmailCode';
import { requestEmailCode } from '../emailCodes/issueEmailCode';
import { findLinkedUserId, resolveIdentityUser, type SignInIdentity } from './resolveIdentityUser';
import { identities } from './tables';

/**
 * Linking to an existing account needs proof of its address. Where the provider gives none, a
 * request without `code` mails one and fails, and a request with it returns a proven identity.
 */
async function proveEmailForLinking(
  dependencies: Dependencies,
  identity: SignInIdentity,
  code: string | undefined,
): Promise<SignInIdentity> {
  const { database } = dependencies;
  const { email, isEmailProven } = identity;
  if (email === null || isEmailProven || (await findLinkedUserId(database, identity))) {
    return identity;
  }
  const user = await findUserByEmail(database, email);
  if (!user) {
    return identity;
  }
  if (code === undefined) {
    await requestEmailCode(dependencies, { userId: user.id, purpose: 'link_identity', email });
    throw new ApiError('email_proof_required', { details: { email } });
  }
  await consumeEmailCode(database, await checkEmailCode(dependencies, user, 'link_identity', code));
  return { ...identity, isEmailProven: true };
}

function createIdentitySession(
  { database, clock }: Dependencies,
  identity: SignInIdentity,
  appleRefreshToken: string | null,
): Promise<Session> {
  const { provider, subject } = identity;
  const now = clock.getNow();

  return runTransaction(database, async (transaction) => {
    const user = await resolveIdentityUser(transaction, identity, now);
    await transaction
      .insert(identities)
      .values({ provider, subject, userId: user.id, appleRefreshToken })
      .onConflictDoUpdate({
        target: [identities.provider, identities.subject],
        set: { appleRefreshToken },
      });
    return createSession(transaction, user, now);
  });
}

export async function signInWithGoogle(
  dependencies: Dependencies,
  { idToken, language, code }: GoogleSignInRequest,
): Promise<Session> {
  const { google } = dependencies.identityProviders;
  if (!google) {
    throw new ApiError('identity_provider_not_configured');
  }
  const claims = await google.verifyIdToken(idToken, dependencies.clock.getNow());
  const identity = await proveEmailForLinking(
    dependencies,
    { ...claims, provider: 'google', language },
    code,
  );
  return createIdentitySession(dependencies, identity, null);
}

export async function signInWithApple(
  dependencies: Dependencies,
  { idToken, authorizationCode, name, language, code }: AppleSignInRequest,
): Promise<Session> {
  const { apple } = dependencies.identityProviders;
  if (!apple) {
    throw new ApiError('identity_provider_not_configured');
  }
  const now = dependencies.clock.getNow();
  const claims = await apple.verifyIdToken(idToken, now);
  const identity = await proveEmailForLinking(
    dependencies,
    { ...claims, provider: 'apple', name, language },
    code,
  );
  // Exchanged last: a request that is repeated with `code` still needs the single-use value.
  const refreshToken = await apple.exchangeAuthorizationCode(
    authorizationCode,
    claims.subject,
    now,
  );
  return createIdentitySession(dependencies, identity, refreshToken);
}
