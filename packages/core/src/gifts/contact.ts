import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { parseEmail, parsePhone } from '../accounts/contact';

export function isEmailContact(contact: string): boolean {
  return contact.includes('@');
}

/** Returns the canonical email address or phone number, or `null` if `text` is neither. */
export function parseContact(text: string): string | null {
  return isEmailContact(text) ? parseEmail(text) : parsePhone(text);
}

/** `+57 300 1234567`, with non-breaking spaces. An email address is unchanged. */
export function formatContact(contact: string): string {
  const phoneNumber = parsePhoneNumberFromString(contact, { extract: false });
  return phoneNumber?.formatInternational().replace(/ /g, '\u00a0') ?? contact;
}

export function isOwnContact(
  user: { email: string; phone: string | null },
  contact: string,
): boolean {
  return contact === user.email || contact === user.phone;
}
