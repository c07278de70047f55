import { DEFAULT_LANGUAGE, LANGUAGES } from '@cocuyo/core';
import { useServices } from '../context/ServicesContext';
import { type Translator, TRANSLATORS } from '../locales';
import { useAppSelector } from '../store/hooks';

export function useTranslation(): Translator {
  const { localization } = useServices();
  const preference = useAppSelector((state) => state.preferences.language);
  const languageCode = preference === 'system' ? localization.languageCode : preference;
  return TRANSLATORS[LANGUAGES.find((language) => language === languageCode) ?? DEFAULT_LANGUAGE];
}
