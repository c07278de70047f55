import {
  type ErrorResponse,
  formatBogotaDateTime,
  formatBogotaDay,
  formatCop,
  formatInBogota,
  formatInteger,
  getBusinessDateInterval,
  type Instant,
  type Language,
} from '@cocuyo/core';
import { I18n } from 'i18n-js';
import { getErrorResponse } from '../api/getErrorResponse';
import * as en from './en';
import * as es from './es';

type MessagePath<Section> = {
  [Key in keyof Section & string]: Section[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${MessagePath<Section[Key]>}`;
}[keyof Section & string];

export type TranslationKey = MessagePath<typeof en>;

export interface Translator {
  language: Language;
  /** Fills `%{name}` placeholders from `values`; `values.count` selects the plural form. */
  t: (key: TranslationKey, values?: Record<string, string | number>) => string;
  translateErrorResponse: (response: ErrorResponse) => string;
  /** Returns the message for anything that a request rejected with. */
  translateError: (error: unknown) => string;
  formatCop: (amountCop: number) => string;
  formatInteger: (value: number) => string;
  formatPercentage: (basisPoints: number) => string;
  /** `Friday, Jan 8` */
  formatNight: (businessDate: string) => string;
  /** `Friday, Jan 8 · 22:00` */
  formatDateTime: (instant: Instant) => string;
  /** `8 Jan 2027, 22:00` */
  formatTimestamp: (instant: Instant) => string;
}

const MESSAGES: Record<Language, typeof en> = { en: { ...en }, es: { ...es } };

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createTranslator(language: Language): Translator {
  const i18n = new I18n(MESSAGES, { locale: language });

  /** The API's own English text is used for a code that `apiErrors` does not list. */
  function translateErrorResponse({ code, error, details = {} }: ErrorResponse): string {
    if (!(code in MESSAGES[language].apiErrors)) {
      return error;
    }
    const values = Object.entries(details).map(([name, value]) => [
      name,
      name.endsWith('Cop') ? formatCop(Number(value), language) : value,
    ]);
    return i18n.t(`apiErrors.${code}`, Object.fromEntries(values));
  }

  return {
    language,
    t: (key, values) => i18n.t(key, values),
    translateErrorResponse,
    translateError(error) {
      const response = getErrorResponse(error);
      return response ? translateErrorResponse(response) : i18n.t('common.networkError');
    },
    formatCop: (amountCop) => formatCop(amountCop, language),
    formatInteger: (value) => formatInteger(value, language),
    formatPercentage: (basisPoints) => `${(basisPoints / 100).toLocaleString(language)}%`,
    formatNight: (businessDate) =>
      capitalizeText(formatBogotaDay(getBusinessDateInterval(businessDate).start, language)),
    formatDateTime: (instant) => capitalizeText(formatBogotaDateTime(instant, language)),
    formatTimestamp: (instant) => formatInBogota(instant, 'd MMM yyyy, HH:mm', language),
  };
}
