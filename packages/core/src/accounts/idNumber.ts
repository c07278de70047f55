export const ID_TYPES = ['CC', 'CE', 'PP', 'NIT'] as const;
export type IdType = (typeof ID_TYPES)[number];

const NIT_WEIGHTS = [3, 7, 13, 17, 19, 23, 29, 37, 41, 43, 47, 53, 59, 67, 71];

export function calculateNitCheckDigit(nit: string): number {
  const weightedSum = NIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(nit[nit.length - 1 - index] ?? 0),
    0,
  );
  const remainder = weightedSum % 11;
  return remainder < 2 ? remainder : 11 - remainder;
}

// A company's NIT has nine digits and starts with 8 or 9, so a tenth digit is its check digit.
const UNSEPARATED_COMPANY_NIT_PATTERN = /^([89]\d{8})(\d)$/;
const NIT_PATTERN = /^(\d{5,10})(?:[-–](\d))?$/;

/** Returns the NIT without its check digit, or `null` if it is malformed or that digit is wrong. */
export function parseNit(text: string): string | null {
  const compactText = text.replace(/[\s.,'’]/g, '');
  const [, nit, checkDigit] =
    UNSEPARATED_COMPANY_NIT_PATTERN.exec(compactText) ?? NIT_PATTERN.exec(compactText) ?? [];
  if (nit === undefined) {
    return null;
  }
  return checkDigit === undefined || Number(checkDigit) === calculateNitCheckDigit(nit)
    ? nit
    : null;
}

// Official sources disagree on lengths, so these patterns are deliberately loose.
const ID_NUMBER_PATTERNS = {
  CC: /^\d{5,10}$/,
  CE: /^[A-Z0-9]{3,15}$/,
  PP: /^[A-Z0-9]{3,15}$/,
};

/** Removes separators and converts letters to uppercase: `1.020.304.050` becomes `1020304050`. */
export function normalizeIdNumber(text: string): string {
  return text.replace(/[\s.,'’–-]/g, '').toUpperCase();
}

/** Returns the ID number as invoices carry it, or `null` if it is invalid for `idType`. */
export function parseIdNumber(idType: IdType, text: string): string | null {
  if (idType === 'NIT') {
    return parseNit(text);
  }
  const idNumber = normalizeIdNumber(text);
  return ID_NUMBER_PATTERNS[idType].test(idNumber) ? idNumber : null;
}
