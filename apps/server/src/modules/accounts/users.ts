import { ApiError, type User } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import type { Transaction } from '../../database/runTransaction';
import { wallets } from '../wallets/tables';
import { type UserRow, users } from './tables';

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
    biometricEnabled: row.biometricEnabled,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getUserRow(executor: Executor, userId: string): Promise<UserRow> {
  return requireRow(await executor.select().from(users).where(eq(users.id, userId)));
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
