import type { NotificationType } from '@cocuyo/core';
import type { Transaction } from '../../database/runTransaction';
import { getUserRow } from '../accounts/users';
import { enqueueMail } from '../mail/enqueueMail';
import { createNotificationMail } from './notificationMail';
import { notifications } from './tables';

// A gift's email is sent by `deliverGiftJob`, because its recipient may have no account.
const EMAILED_TYPES: NotificationType[] = [
  'reservation_confirmed',
  'reservation_declined',
  'event_cancelled',
  'event_rescheduled',
  'card_refunded',
];

export type NewNotification = Omit<typeof notifications.$inferInsert, 'id' | 'readAt'>;

/** Adds a notification to a user's inbox, and emails it if its type is in `EMAILED_TYPES`. */
export async function notifyUser(
  transaction: Transaction,
  notification: NewNotification,
): Promise<void> {
  const { userId, content, createdAt } = notification;
  const user = await getUserRow(transaction, userId);
  if (user.erasedAt) {
    return;
  }
  const { rowCount } = await transaction
    .insert(notifications)
    .values(notification)
    .onConflictDoNothing();

  // An unverified address may be someone else's, and the mail says where the user will be.
  if (rowCount === 1 && EMAILED_TYPES.includes(content.type) && user.emailVerifiedAt) {
    const mail = createNotificationMail({ content, actorName: null }, user.language);
    await enqueueMail(transaction, { ...mail, to: user.email, userId }, createdAt);
  }
}
