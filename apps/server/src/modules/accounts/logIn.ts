import { ApiError, type LoginRequest, type Session } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';
import { users } from './tables';

export async function logIn(
  { database, clock }: Dependencies,
  { email, password }: LoginRequest,
): Promise<Session> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid) {
    throw new ApiError('invalid_credentials');
  }
  return createSession(database, user, clock.getNow());
}
