import { ApiError, type IdentityProviderName, type Language, MAX_NAME_LENGTH } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import type { ProviderIdentity } from '../../adapters/identityProviders';
import type { Executor } from '../../database/connectDatabase';
import type { Transaction } from '../../database/runTransaction';
import type { UserRow } from '../accounts/tables';
import { findUserByEmail, insertUser, lockUser } from '../accounts/users';
import { claimAccountByEmail } from '../credentials/claimAccountByEmail';
import { markEmailVerified } from '../credentials/markEmailVerified';
import { issueEmailCode } from '../emailCodes/issueEmailCode';
import { identities } from './tables';

export interface SignInIdentity extends ProviderIdentity {
  provider: IdentityProviderName;
  language: Language;
}

export async function findLinkedUserId(
  executor: Executor,
  { provider, subject }: SignInIdentity,
): Promise<string | undefined> {
  const [identity] = await executor
    .select()
    .from(identities)
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  return identity?.userId;
}

async function lockLinkedUser(
  transaction: Transaction,
  identity: SignInIdentity,
): Promise<UserRow | undefined> {
  const userId = await findLinkedUserId(transaction, identity);
  if (userId === undefined) {
    return undefined;
  }
  const user = await lockUser(transaction, userId);
  // The previous holder of the lock may have unlinked the identity.
  return (await findLinkedUserId(transaction, identity)) === userId ? user : undefined;
}

async function insertIdentityUser(
  transaction: Transaction,
  { email, isEmailProven, name = '', language }: SignInIdentity & { email: string },
  now: Date,
): Promise<UserRow> {
  const user = await insertUser(transaction, {
    name: name.slice(0, MAX_NAME_LENGTH),
    email,
    language,
    createdAt: now,
  });
  if (isEmailProven) {
    return markEmailVerified(transaction, user, now);
  }
  await issueEmailCode(transaction, { userId: user.id, purpose: 'verify_email', email }, now);
  return user;
}

/** Returns the user who is linked to `identity`, else the one with its address, else a new one. */
export async function resolveIdentityUser(
  transaction: Transaction,
  identity: SignInIdentity,
  now: Date,
): Promise<UserRow> {
  const linkedUser = await lockLinkedUser(transaction, identity);
  if (linkedUser) {
    return linkedUser;
  }

  const { email } = identity;
  if (email === null) {
    throw new ApiError('identity_email_missing');
  }
  const existingUser = await findUserByEmail(transaction, email);
  if (!existingUser) {
    return insertIdentityUser(transaction, { ...identity, email }, now);
  }

  const lockedUser = await lockUser(transaction, existingUser.id);
  if (!identity.isEmailProven || lockedUser.email !== email) {
    throw new ApiError('email_taken');
  }
  return claimAccountByEmail(transaction, lockedUser, now);
}
