import { MAX_AMOUNT_COP } from '@cocuyo/core';
import { InvoiceFileError } from './InvoiceFileError';
import { findText, type XmlElement } from './xmlDocument';

const XSD_DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

export function throwInvalidField(path: string, requirement: string, text: string): never {
  const message = `${path} must be ${requirement}, received "${text}"`;
  throw new InvoiceFileError('invalid_field', message, { field: path });
}

/** Returns `null` unless the element is a decimal whose magnitude is at most `MAX_AMOUNT_COP`. */
export function readDecimal(element: XmlElement, ...paths: string[]): number | null {
  const text = findText(element, ...paths);
  const isValid = XSD_DECIMAL_PATTERN.test(text) && Math.abs(Number(text)) <= MAX_AMOUNT_COP;
  return isValid ? Number(text) : null;
}

/** Reads a required amount in whole pesos. In XML a dot is always the decimal point. */
export function readAmount(element: XmlElement, path: string): number {
  const amount = readDecimal(element, path);
  if (amount === null || amount < 0) {
    throwInvalidField(path, `a decimal between 0 and ${MAX_AMOUNT_COP}`, findText(element, path));
  }
  return Math.floor(amount);
}

/** Reads text as one line without the control characters and surrogates that jsonb rejects. */
export function readLabel(element: XmlElement, path: string, maxLength: number): string {
  return findText(element, path)
    .slice(0, maxLength)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}
