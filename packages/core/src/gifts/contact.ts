import { parseEmail, parsePhone } from '../accounts/contact';

export function isEmailContact(contact: string): boolean {
  return contact.includes('@');
}

/** Returns the canonical email address or phone number, or `null` if `text` is neither. */
export function parseContact(text: string): string | null {
  return isEmailContact(text) ? parseEmail(text) : parsePhone(text);
}

export function isOwnContact(
  user: { email: string; phone: string | null },
  contact: string,
): boolean {
  return contact === user.email || contact === user.phone;
}
