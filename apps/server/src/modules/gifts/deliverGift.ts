import { DAY_MS, formatBogotaDateTime, getGiftExpiryTime, type Language } from '@cocuyo/core';
import { and, eq, gt, isNotNull, lt } from 'drizzle-orm';
import type { Mail } from '../../adapters/mailer';
import type { Executor } from '../../database/connectDatabase';
import { runTransaction, type Transaction } from '../../database/runTransaction';
import type { Job } from '../../jobs/job';
import { users } from '../accounts/tables';
import { getUserRow } from '../accounts/users';
import { enqueueMail } from '../mail/enqueueMail';
import { createNotificationMail } from '../notifications/notificationMail';
import { notifyUser } from '../notifications/notifyUser';
import { getGiftRecord, type GiftRecord, toGiftItem } from './giftQueries';
import { gifts } from './tables';

const MAX_DAILY_MAILS_PER_ADDRESS = 10;

const CLAIM_INSTRUCTIONS: Record<Language, (deadline: string) => string> = {
  en: (deadline) =>
    `Open the Cocuyo app and accept it before ${deadline}. After that it goes back to the sender.\n\n` +
    'New to Cocuyo? Install the app, sign up with this email address and verify it: the gift will be in your account.',
  es: (deadline) =>
    `Abre la app de Cocuyo y acepta el regalo antes del ${deadline}. Después vuelve a quien lo envió.\n\n` +
    '¿Aún no usas Cocuyo? Instala la app, regístrate con este correo y verifícalo: el regalo quedará en tu cuenta.',
};

function createGiftMail(gift: GiftRecord, language: Language): Omit<Mail, 'to'> {
  const { subject, text } = createNotificationMail(
    { content: { type: 'gift_received', item: toGiftItem(gift) }, actorName: gift.fromName },
    language,
  );
  const deadline = formatBogotaDateTime(getGiftExpiryTime(gift), language);
  return { subject, text: `${text}\n\n${CLAIM_INSTRUCTIONS[language](deadline)}` };
}

/** Counts the gifts that anyone sent to `address` in the 24 hours before `gift`. */
function countPrecedingGifts(
  executor: Executor,
  gift: GiftRecord,
  address: string,
): Promise<number> {
  const cutoff = new Date(gift.createdAt.getTime() - DAY_MS);
  return executor.$count(
    gifts,
    and(eq(gifts.toContact, address), lt(gifts.id, gift.id), gt(gifts.createdAt, cutoff)),
  );
}

async function deliverGift(transaction: Transaction, giftId: string, now: Date): Promise<void> {
  const gift = await getGiftRecord(transaction, giftId);
  if (gift.status !== 'sent' || gift.toContact === null) {
    return;
  }

  const [recipient] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.email, gift.toContact), isNotNull(users.emailVerifiedAt)));
  if (recipient) {
    await notifyUser(transaction, {
      userId: recipient.id,
      actorId: gift.fromUserId,
      content: { type: 'gift_received', item: toGiftItem(gift) },
      deduplicationKey: `gift_received:${giftId}`,
      createdAt: now,
    });
  }

  const precedingGiftCount = await countPrecedingGifts(transaction, gift, gift.toContact);
  if (precedingGiftCount < MAX_DAILY_MAILS_PER_ADDRESS) {
    const { language } = recipient ?? (await getUserRow(transaction, gift.fromUserId));
    const mail = { ...createGiftMail(gift, language), to: gift.toContact, userId: gift.fromUserId };
    await enqueueMail(transaction, mail, now);
  }
}

/** Tells the recipient of an email gift: by email, and in the inbox of a verified account. */
export const deliverGiftJob: Job<{ giftId: string }> = {
  name: 'deliverGift',
  run: ({ database, clock }, { giftId }) =>
    runTransaction(database, (transaction) => deliverGift(transaction, giftId, clock.getNow())),
};
