import type { Language } from '../common/language';
import { formatEnglishNotification } from './formatEnglishNotification';
import { formatSpanishNotification } from './formatSpanishNotification';
import type { InboxNotification } from './schemas';

export type NotificationSource = Pick<InboxNotification, 'content' | 'actorName'>;

export interface NotificationText {
  title: string;
  body: string;
}

const FORMATTERS = { en: formatEnglishNotification, es: formatSpanishNotification };

/** Returns the text that the inbox, the system notification and the email all show. */
export function formatNotification(
  notification: NotificationSource,
  language: Language,
): NotificationText {
  return FORMATTERS[language](notification);
}
