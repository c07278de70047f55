import { formatNotification, type Language, type NotificationSource } from '@cocuyo/core';
import type { Mail } from '../../adapters/mailer';

/** The subject is fixed text: what users wrote appears only in the plain-text body, on one line. */
export function createNotificationMail(
  notification: NotificationSource,
  language: Language,
): Omit<Mail, 'to'> {
  const { title, body } = formatNotification(notification, language);
  return { subject: `${title} · Cocuyo`, text: body.replace(/\s+/g, ' ') };
}
