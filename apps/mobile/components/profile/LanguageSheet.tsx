import { LANGUAGES } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useTranslation } from '../../hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import { ChoiceSheet, type SheetProps } from '../ui';

const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

export function LanguageSheet(props: Omit<SheetProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preference = useAppSelector((state) => state.preferences.language);
  return (
    <ChoiceSheet
      {...props}
      title={t('profile.language')}
      options={LANGUAGE_PREFERENCES.map((value) => ({
        value,
        label: t(`profile.languages.${value}`),
      }))}
      value={preference}
      onChange={(language) => dispatch(preferencesChanged({ language }))}
    />
  );
}
