import { type CreateAdminRequest, DEFAULT_LANGUAGE } from '@cocuyo/core';
import type { Database } from '../../database/connectDatabase';
import { runTransaction } from '../../database/runTransaction';
import { hashPassword } from '../accounts/passwords';
import { insertUser } from '../accounts/users';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';

/** Throws `email_taken` rather than promoting an account, which anyone could have registered. */
export async function createAdmin(
  database: Database,
  { name, email, password }: CreateAdminRequest,
  now: Date,
): Promise<void> {
  const passwordHash = await hashPassword(password);

  await runTransaction(database, async (transaction) => {
    const { id } = await insertUser(transaction, {
      name,
      email,
      passwordHash,
      role: 'admin',
      language: DEFAULT_LANGUAGE,
      emailVerifiedAt: now,
      createdAt: now,
    });
    await recordAuditEntry(transaction, {
      actorId: id,
      action: 'admin_created',
      targetId: id,
      createdAt: now,
    });
  });
}
