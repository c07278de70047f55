import { DAY_MS } from '@cocuyo/core';
import { eq, lte, or } from 'drizzle-orm';
import type { Mail } from '../../adapters/mailer';
import { generateId } from '../../database/columns';
import type { Transaction } from '../../database/runTransaction';
import { enqueueJob, EVERY_HOUR, type Job, type RecurringJob } from '../../jobs/job';
import type { UserRow } from '../accounts/tables';
import { outgoingMails } from './tables';

const UNDELIVERED_MAIL_RETENTION_MS = 3 * DAY_MS;

interface OutgoingMail extends Mail {
  /** The user who causes the mail or is named in it. Erasing that user deletes it. */
  userId: string;
}

// The payload is only an id, because the queue keeps the payloads of failed jobs indefinitely.
export const sendMailJob: Job<{ mailId: string }> = {
  name: 'sendMail',
  workerPool: 'mail',
  async run({ database, mailer }, { mailId }) {
    const isThisMail = eq(outgoingMails.id, mailId);
    const [mail] = await database.select().from(outgoingMails).where(isThisMail);
    if (mail) {
      await mailer.sendMail({ to: mail.recipient, subject: mail.subject, text: mail.text });
      await database.delete(outgoingMails).where(isThisMail);
    }
  },
};

export const deleteUndeliveredMailJob: RecurringJob = {
  name: 'deleteUndeliveredMail',
  schedule: EVERY_HOUR,
  async run({ database, clock }) {
    const cutoff = new Date(clock.getNow().getTime() - UNDELIVERED_MAIL_RETENTION_MS);
    await database.delete(outgoingMails).where(lte(outgoingMails.createdAt, cutoff));
  },
};

/** Sends the mail, with retries, once `transaction` commits. */
export async function enqueueMail(
  transaction: Transaction,
  { to, ...mail }: OutgoingMail,
  now: Date,
): Promise<void> {
  const mailId = generateId();
  await transaction
    .insert(outgoingMails)
    .values({ ...mail, id: mailId, recipient: to, createdAt: now });
  await enqueueJob(transaction, sendMailJob, { mailId });
}

export async function eraseOutgoingMail(transaction: Transaction, user: UserRow): Promise<void> {
  await transaction
    .delete(outgoingMails)
    .where(or(eq(outgoingMails.userId, user.id), eq(outgoingMails.recipient, user.email)));
}
