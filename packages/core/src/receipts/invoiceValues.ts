import { normalizeIdNumber, parseNit } from '../accounts/idNumber';

// Each parser reads the start of `text` and ignores the separator or fields that follow the value.

// Dots and commas are never both group separators, so `85,500.000` has three decimals.
const GROUPED_AMOUNT_PATTERN =
  /^([1-9]\d{0,2}(?:['’ ]\d{3})?(?:(?:\.\d{3}){1,3}|(?:,\d{3}){1,3}|(?:['’ ]\d{3}){1,3}))(?:[.,]\d{1,12})?(?![.,'’E]?\d)/;
// The exponent is how Java prints a double from ten million up: 1.25E7.
const PLAIN_AMOUNT_PATTERN = /^\d{1,15}(?:[.,]\d{1,20}(?:E\d)?)?(?![.,'’E]?\d)/;

/** Parses an amount in any locale to whole pesos. Three final digits are a group: `127.764`. */
export function parseInvoiceAmount(text: string): number | null {
  const amountText = text.replace(/^(?:COP)?\s?\$?\s?/i, '');
  const groupedDigits = GROUPED_AMOUNT_PATTERN.exec(amountText)?.[1];
  if (groupedDigits !== undefined) {
    return Number(groupedDigits.replace(/\D/g, ''));
  }
  const plainAmount = PLAIN_AMOUNT_PATTERN.exec(amountText)?.[0];
  return plainAmount === undefined ? null : Math.floor(Number(plainAmount.replace(',', '.')));
}

// Digits in groups of three, or letters and digits. A final `-5` is a check digit and is left out.
const PARTY_ID_PATTERN =
  /^(?:\d{1,3}(?:[.,'’ ]\d{3}){1,4}|(?:[A-Z]{1,3}-)?[A-Z\d]{3,20})(?![A-Z\d])/i;

// A separator must follow, because a passport number can start with the same letters.
const ID_TYPE_PREFIX_PATTERN = /^(?:C\.?[CE]|NIT)[.: ]{1,3}/i;

/** Parses a buyer's ID number to the form in which accounts store it. */
export function parsePartyId(text: string): string | null {
  const idText = text.replace(ID_TYPE_PREFIX_PATTERN, '');
  const idNumber = normalizeIdNumber(PARTY_ID_PATTERN.exec(idText)?.[0] ?? '');
  return /\d/.test(idNumber) ? (parseNit(idNumber) ?? idNumber) : null;
}

/** Parses an issuer's NIT, without its check digit. */
export function parseIssuerTaxId(text: string): string | null {
  return parseNit(parsePartyId(text) ?? '');
}
