import { LANGUAGES } from '@cocuyo/core';
import { SegmentedControl, useMantineColorScheme } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLanguageSetting } from '../locales/useLanguageSetting';
import { useTranslator } from '../locales/useTranslator';

const LANGUAGE_NAMES = { es: 'Español', en: 'English' };
const COLOR_SCHEMES = ['auto', 'light', 'dark'] as const;

export function LanguagePicker(): ReactNode {
  const { t } = useTranslator();
  const [language, setLanguage] = useLanguageSetting();

  return (
    <SegmentedControl
      aria-label={t('account.language')}
      value={language}
      onChange={setLanguage}
      data={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
    />
  );
}

export function ThemePicker(): ReactNode {
  const { t } = useTranslator();
  const { colorScheme, setColorScheme } = useMantineColorScheme();

  return (
    <SegmentedControl
      aria-label={t('account.theme')}
      value={colorScheme}
      onChange={setColorScheme}
      data={COLOR_SCHEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
    />
  );
}
