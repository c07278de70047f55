import { hash, randomBytes } from 'node:crypto';
import { ApiError, DAY_MS, HOUR_MS, type Role, type Session } from '@cocuyo/core';
import { and, eq, lte, ne } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { type Placeholders, prepareStatement } from '../../database/prepareStatement';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { EVERY_HOUR, type RecurringJob } from '../../jobs/job';
import { sessions, type UserRow, users } from './tables';
import { isProfileComplete, lockUser, toUser } from './users';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

// `lastUsedAt` is written at most this often, so that most requests only read the session.
const LAST_USE_RESOLUTION_MS = HOUR_MS;

// The stored hash covers the prefix, so removing it invalidates the token.
const RESTRICTED_TOKEN_PREFIX = 'restricted.';

/** The user who makes a request. Role and venue are read from the database every time. */
export interface Actor {
  id: string;
  role: Role;
  staffVenueId: string | null;
  sessionTokenHash: string;
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'hex');
}

function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - SESSION_LIFETIME_MS);
}

/** Whether the session began before its user's ID, phone and consent were recorded. */
export function isRestrictedToken(token: string): boolean {
  return token.startsWith(RESTRICTED_TOKEN_PREFIX);
}

export async function createSession(
  executor: Executor,
  user: UserRow,
  now: Date,
): Promise<Session> {
  const prefix = isProfileComplete(user) ? '' : RESTRICTED_TOKEN_PREFIX;
  const token = `${prefix}${generateToken()}`;
  await executor
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId: user.id, lastUsedAt: now });
  return { token, user: toUser(user) };
}

const selectSession = prepareStatement(
  'select_session',
  (executor, { tokenHash }: Placeholders<{ tokenHash: string }>) =>
    executor
      .select({
        id: users.id,
        role: users.role,
        staffVenueId: users.staffVenueId,
        lastUsedAt: sessions.lastUsedAt,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, tokenHash)),
);

export async function authenticateSession(
  { database, clock }: Dependencies,
  token: string,
): Promise<Actor> {
  const now = clock.getNow();
  const tokenHash = hashToken(token);
  const [session] = await selectSession(database, { tokenHash });
  if (!session || session.lastUsedAt <= getExpiryCutoff(now)) {
    throw new ApiError('invalid_session');
  }
  const { id, role, staffVenueId, lastUsedAt } = session;
  if (now.getTime() - lastUsedAt.getTime() > LAST_USE_RESOLUTION_MS) {
    await database
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { id, role, staffVenueId, sessionTokenHash: tokenHash };
}

export async function deleteSession(executor: Executor, tokenHash: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteUserSessions(transaction: Transaction, user: UserRow): Promise<void> {
  await transaction.delete(sessions).where(eq(sessions.userId, user.id));
}

export async function deleteOtherSessions(transaction: Transaction, actor: Actor): Promise<void> {
  await transaction
    .delete(sessions)
    .where(and(eq(sessions.userId, actor.id), ne(sessions.tokenHash, actor.sessionTokenHash)));
}

/** Locks the actor's account, and throws if the session was revoked since the request began. */
export async function lockActor(transaction: Transaction, actor: Actor): Promise<UserRow> {
  const user = await lockUser(transaction, actor.id);
  if ((await transaction.$count(sessions, eq(sessions.tokenHash, actor.sessionTokenHash))) === 0) {
    throw new ApiError('invalid_session');
  }
  return user;
}

export const deleteExpiredSessionsJob: RecurringJob = {
  name: 'deleteExpiredSessions',
  schedule: EVERY_HOUR,
  async run({ database, clock }) {
    await database
      .delete(sessions)
      .where(lte(sessions.lastUsedAt, getExpiryCutoff(clock.getNow())));
  },
};
