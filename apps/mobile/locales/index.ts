import {
  DEFAULT_LANGUAGE,
  type ErrorResponse,
  formatBogotaDateTime,
  formatCop,
  formatInteger,
  type Instant,
  type Language,
  LANGUAGES,
} from '@cocuyo/core';
import { I18n } from 'i18n-js';
import { isRequestError } from '../services/api/requestError';
import * as en from './en';
import * as es from './es';
import type { MessagePath } from './types';

export type TranslationKey = MessagePath<typeof en>;

export interface Translator {
  language: Language;
  /** Fills `%{name}` placeholders from `values`; `values.count` selects the plural form. */
  t: (key: TranslationKey, values?: Record<string, string | number>) => string;
  /** Returns the message for anything that a request rejected with. */
  translateError: (error: unknown) => string;
  formatCop: (amountCop: number) => string;
  /** `1,200 coins` */
  formatCoins: (coinCount: number) => string;
  /** `Friday, Jan 8 · 22:00`, in Bogotá time and capitalized. */
  formatDateTime: (instant: Instant) => string;
}

const SECTIONS: Record<Language, typeof en> = { en, es };

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Converts `2.4` to `2,4` in Spanish. */
export function localizeDecimal(decimal: number | string, language: Language): string {
  return language === 'es' ? String(decimal).replace('.', ',') : String(decimal);
}

function createTranslator(language: Language): Translator {
  const sections = SECTIONS[language];
  const apiErrors: Record<string, string> = Object.assign(
    {},
    ...Object.values(sections).map((section) => ('apiErrors' in section ? section.apiErrors : {})),
  );
  const i18n = new I18n({ [language]: { ...sections, apiErrors } }, { locale: language });
  const t: Translator['t'] = (key, values) => i18n.t(key, values);

  /** `details` fill the placeholders; those whose name ends in `Cop` are formatted as pesos. */
  function translateApiError({ code, error, details = {} }: ErrorResponse): string {
    if (!(code in apiErrors)) return error;
    const values = Object.entries(details).map(([name, value]) => [
      name,
      name.endsWith('Cop') ? formatCop(Number(value), language) : value,
    ]);
    return i18n.t(`apiErrors.${code}`, Object.fromEntries(values));
  }

  return {
    language,
    t,
    translateError(error) {
      if (!isRequestError(error) || error.kind === 'discarded')
        return t('common.errors.unexpected');
      return error.kind === 'api' ? translateApiError(error) : t(`common.errors.${error.kind}`);
    },
    formatCop: (amountCop) => formatCop(amountCop, language),
    formatCoins: (count) => t('common.coins', { count, amount: formatInteger(count, language) }),
    formatDateTime: (instant) => capitalizeText(formatBogotaDateTime(instant, language)),
  };
}

export const TRANSLATORS: Record<Language, Translator> = {
  en: createTranslator('en'),
  es: createTranslator('es'),
};

export function getTranslator(
  preference: Language | 'system',
  deviceLanguageCode: string | null,
): Translator {
  const languageCode = preference === 'system' ? deviceLanguageCode : preference;
  return TRANSLATORS[LANGUAGES.find((language) => language === languageCode) ?? DEFAULT_LANGUAGE];
}
