import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { parseEmail, parsePhone } from '../accounts/contact';

export function isEmailContact(contact: string): boolean {
  return contact.includes('@');
}

/** Returns the canonical email address or phone number, or `null` if `text` is neither. */
export function parseContact(text: string): string | null {
  return isEmailContact(text) ? parseEmail(text) : parsePhone(text);
}

/** `+57 300 1234567` for a phone number; an email address is unchanged. */
export function formatContact(contact: string): string {
  return isEmailContact(contact)
    ? contact
    : (parsePhoneNumberFromString(contact)?.formatInternational() ?? contact);
}

export function isOwnContact(
  user: { email: string; phone: string | null },
  contact: string,
): boolean {
  return contact === user.email || contact === user.phone;
}
