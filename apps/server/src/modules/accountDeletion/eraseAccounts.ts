import { and, eq, lte } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../database/runTransaction';
import { enqueueJob, EVERY_HOUR, type Job, type RecurringJob } from '../../jobs/job';
import { type UserRow, users } from '../accounts/tables';
import { lockUser, updateUser } from '../accounts/users';
import { cardPayments } from '../cardPayments/tables';
import { ERASURE_STEPS } from './erasureSteps';
import { getAccountHoldings } from './getAccountHoldings';

/** Erasure waits for the user's tickets to end, and for a card payment that may issue more. */
async function isReadyForErasure(
  transaction: Transaction,
  user: UserRow,
  now: Date,
): Promise<boolean> {
  if (user.erasureDueAt === null || user.erasureDueAt > now) {
    return false;
  }
  const { upcomingTicketCount } = await getAccountHoldings(transaction, user.id, now);
  const openPaymentCount = await transaction.$count(
    cardPayments,
    and(eq(cardPayments.status, 'open'), eq(cardPayments.userId, user.id)),
  );
  return upcomingTicketCount === 0 && openPaymentCount === 0;
}

/** The row stays, without personal data, because tickets, receipts and the ledger refer to it. */
async function anonymizeUser(transaction: Transaction, userId: string, now: Date): Promise<void> {
  await updateUser(transaction, userId, {
    name: '',
    // Unique, and not an address, so that no request can name this account.
    email: `erased:${userId}`,
    emailVerifiedAt: null,
    passwordHash: null,
    knownDeviceHash: null,
    phone: null,
    idType: null,
    idNumber: null,
    role: 'guest',
    staffVenueId: null,
    biometricEnabled: false,
    erasureDueAt: null,
    erasedAt: now,
  });
}

export const eraseAccountJob: Job<{ userId: string }> = {
  name: 'eraseAccount',
  async run({ database, clock }, { userId }) {
    const now = clock.getNow();
    await runTransaction(database, async (transaction) => {
      const user = await lockUser(transaction, userId);
      if (!(await isReadyForErasure(transaction, user, now))) {
        return;
      }
      for (const runErasureStep of ERASURE_STEPS) {
        await runErasureStep(transaction, user, now);
      }
      await anonymizeUser(transaction, userId, now);
    });
  },
};

export const enqueueDueErasuresJob: RecurringJob = {
  name: 'enqueueDueErasures',
  schedule: EVERY_HOUR,
  async run({ database, clock }) {
    const dueUsers = await database
      .select({ id: users.id })
      .from(users)
      .where(lte(users.erasureDueAt, clock.getNow()));
    for (const { id } of dueUsers) {
      await enqueueJob(database, eraseAccountJob, { userId: id }, id);
    }
  },
};
