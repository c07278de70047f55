import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { createTranslator } from './createTranslator';
import { useLanguageSetting } from './useLanguageSetting';
import { TranslatorContext } from './useTranslator';

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const [language] = useLanguageSetting();
  const translator = useMemo(() => createTranslator(language), [language]);

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}
