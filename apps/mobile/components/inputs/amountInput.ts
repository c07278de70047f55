import { formatInteger, type Language, parseTypedAmount } from '@cocuyo/core';
import { useField } from 'formik';
import { type AnyObjectSchema, object, string } from 'yup';
import type { Translator } from '../../locales';

/** The values of a form that has an `AmountField`. */
export interface AmountValues {
  amount: string;
}

interface AmountLimits {
  minCop: number;
  maxCop: number;
  /** Replaces the default message for an amount above `maxCop`. */
  maxMessage?: string;
}

export function createAmountSchema(
  { t, formatCop }: Translator,
  { minCop, maxCop, maxMessage }: AmountLimits,
): AnyObjectSchema {
  function findError(text: string): string | undefined {
    const amountCop = parseTypedAmount(text);
    if (amountCop === null) return t('amount.invalid');
    if (amountCop < minCop) return t('amount.belowMinimum', { amount: formatCop(minCop) });
    if (amountCop > maxCop)
      return maxMessage ?? t('amount.aboveMaximum', { amount: formatCop(maxCop) });
    return undefined;
  }

  return object({
    amount: string().test('amount', (text = '', context) => {
      const message = findError(text);
      return message === undefined || context.createError({ message });
    }),
  });
}

/** Returns 0 while the text is not an amount. */
export function getAmountCop({ amount }: AmountValues): number {
  return parseTypedAmount(amount) ?? 0;
}

/** Returns the amount typed so far in the enclosing form, or 0. */
export function useAmountCop(): number {
  const [{ value }] = useField<string>('amount');
  return getAmountCop({ amount: value });
}

function groupDigits(text: string, language: Language): string {
  const digits = text.replace(/\D/g, '');
  return digits && formatInteger(Number(digits), language);
}

/**
 * Keeps the thousands grouped while digits are added or deleted at the end. Any other edit, such as
 * a paste or a typed separator, is regrouped only once it is an amount, so `85.5` never becomes 855.
 */
export function formatAmountEdit(previousText: string, text: string, language: Language): string {
  const isDigitAppended = text.slice(0, -1) === previousText && /\d$/.test(text);
  const isLastCharacterDeleted = previousText.slice(0, -1) === text;
  const wasGrouped = previousText === groupDigits(previousText, language);
  if (wasGrouped && (isDigitAppended || isLastCharacterDeleted)) return groupDigits(text, language);

  const amountCop = parseTypedAmount(text);
  // Removing the `,0` of `85.500,00` would turn the next zero into 855.000.
  const hasIncompleteCents = /[.,]0$/.test(text);
  return amountCop === null || hasIncompleteCents ? text : formatInteger(amountCop, language);
}
