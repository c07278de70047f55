import { ApiError, type User } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import { wallets } from '../wallets/tables';
import { lockWallet } from '../wallets/walletQueries';
import { type UserRow, users } from './tables';

export function isProfileComplete(user: UserRow): boolean {
  return user.idNumber !== null && user.phone !== null && user.acceptedTermsAt !== null;
}

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    name: row.name,
    email: row.email,
    phone: row.phone,
    idType: row.idType,
    idNumber: row.idNumber,
    role: row.role,
    staffVenueId: row.staffVenueId,
    language: row.language,
    emailVerified: row.emailVerifiedAt !== null,
    hasPassword: row.passwordHash !== null,
    profileComplete: isProfileComplete(row),
    biometricEnabled: row.biometricEnabled,
    erasureDueAt: row.erasureDueAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getUserRow(executor: Executor, userId: string): Promise<UserRow> {
  return requireRow(await executor.select().from(users).where(eq(users.id, userId)));
}

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}

/** Serializes changes to an account. The lock is its wallet's. */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  await lockWallet(transaction, userId);
  return getUserRow(transaction, userId);
}

export async function updateUser(
  transaction: Transaction,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  return requireRow(
    await transaction.update(users).set(changes).where(eq(users.id, userId)).returning(),
  );
}

/** Inserts a user with an empty wallet. */
export async function insertUser(
  transaction: Transaction,
  values: typeof users.$inferInsert,
): Promise<UserRow> {
  const [user] = await transaction
    .insert(users)
    .values(values)
    .onConflictDoNothing({ target: users.email })
    .returning();
  if (!user) {
    throw new ApiError('email_taken');
  }
  await transaction.insert(wallets).values({ userId: user.id, updatedAt: user.createdAt });
  return user;
}
