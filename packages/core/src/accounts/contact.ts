import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[a-z0-9_'+.-]+@(?:[a-z0-9-]+\.)+[a-z]{2,}$/;

/** Returns the trimmed, lowercase address, or `null` if `text` is not an email address. */
export function parseEmail(text: string): string | null {
  const email = text.trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}

/** Returns the E.164 number, or `null` if invalid. A number without a country code is Colombian. */
export function parsePhone(text: string): string | null {
  // Numbers copied from a phone's contacts carry invisible direction marks.
  const visibleText = text.replace(/[\u200e\u200f\u202a-\u202e]/g, '').trim();
  const phoneNumber = parsePhoneNumberFromString(visibleText.replace(/^\(\+/, '+('), {
    defaultCountry: 'CO',
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Groups the digits of an E.164 number for reading: `+57 300 1234567`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
