import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@cocuyo/core';
import { useLocalStorage, type UseStorageReturnValue } from '@mantine/hooks';

/** The chosen language, which follows the browser until the user picks one. */
export function useLanguageSetting(): UseStorageReturnValue<Language> {
  const browserLanguage = LANGUAGES.find((language) => navigator.language.startsWith(language));
  return useLocalStorage<Language>({
    key: 'cocuyo.language',
    defaultValue: browserLanguage ?? DEFAULT_LANGUAGE,
    getInitialValueInEffect: false,
  });
}
