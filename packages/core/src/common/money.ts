import type { Language } from './language';

/** Upper bound of any single amount; it fits a PostgreSQL `integer`. */
export const MAX_AMOUNT_COP = 1_000_000_000;

const THOUSANDS_SEPARATORS: Record<Language, string> = { es: '.', en: ',' };

/** Groups thousands: `30.000` in Spanish, `30,000` in English. */
export function formatInteger(value: number, language: Language): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, THOUSANDS_SEPARATORS[language]);
}

/** Formats pesos: `$30.000` in Spanish, `30,000 COP` in English. */
export function formatCop(amountCop: number, language: Language): string {
  const sign = amountCop < 0 ? '-' : '';
  const digits = formatInteger(Math.abs(amountCop), language);
  return language === 'es' ? `${sign}$${digits}` : `${sign}${digits} COP`;
}

// Plain digits or groups of three, then optional zero cents. Colombians write millions as 1'200.000.
const TYPED_AMOUNT_PATTERN = /^(\d{1,12}|\d{1,3}(?:[.,'’\s]\d{3}){1,3})(?:[.,]0{1,2})?$/;

/**
 * Parses whole pesos as people type them: `85500`, `85.500`, `85,500`, `$ 85.500`.
 * Returns `null` for anything else, including the ambiguous `85.5`.
 */
export function parseTypedAmount(text: string): number | null {
  const amountText = text.replace(/\$|cop|pesos/gi, '').trim();
  const integerPart = TYPED_AMOUNT_PATTERN.exec(amountText)?.[1];
  return integerPart === undefined ? null : Number(integerPart.replace(/\D/g, ''));
}
