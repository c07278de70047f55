import {
  type CorrectIdRequest,
  normalizeIdNumber,
  type Page,
  parseEmail,
  parseNit,
  parsePhone,
  type User,
  type UserDetails,
  type UserSearchQuery,
} from '@cocuyo/core';
import { and, desc, eq, isNull, or } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { getUserRow, toUser } from '../accounts/users';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { sumVoucherBalances } from '../vouchers/voucherBalance';
import { getWallet } from '../wallets/walletQueries';

/** Matches whole values only, so that every alternative uses an index. */
export async function searchUsers(
  executor: Executor,
  { search, cursor, limit }: UserSearchQuery,
): Promise<Page<User>> {
  const candidates = [
    [users.email, parseEmail(search)],
    [users.phone, parsePhone(search)],
    [users.idNumber, parseNit(search)],
    [users.idNumber, normalizeIdNumber(search)],
  ] as const;
  const matches = candidates.map(([column, value]) =>
    value === null ? undefined : eq(column, value),
  );

  const rows = await executor
    .select()
    .from(users)
    .where(and(or(...matches), isBeforeIdCursor(users.id, cursor)))
    .orderBy(desc(users.id))
    .limit(limit + 1);
  return createPage(rows.map(toUser), limit, (user) => user.id);
}

export async function getUserDetails(executor: Executor, userId: string): Promise<UserDetails> {
  const user = await getUserRow(executor, userId);

  return {
    ...toUser(user),
    isErased: user.erasedAt !== null,
    wallet: await getWallet(executor, userId),
    vouchersCop: await sumVoucherBalances(executor, userId),
  };
}

export function correctIdNumber(
  { database, clock }: Dependencies,
  actor: Actor,
  userId: string,
  { idType, idNumber }: CorrectIdRequest,
): Promise<UserDetails> {
  return runTransaction(database, async (transaction) => {
    const user = requireRow(
      await transaction
        .update(users)
        .set({ idType, idNumber })
        .where(and(eq(users.id, userId), isNull(users.erasedAt)))
        .returning({ id: users.id }),
    );
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      action: 'id_number_corrected',
      targetId: user.id,
      createdAt: clock.getNow(),
    });
    return getUserDetails(transaction, userId);
  });
}
