import { type ReactNode, useState } from 'react';
import { useAppDispatch, useAppSelector, useTranslation } from '../../hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import { ChoiceSheet, Group, ListRow } from '../ui';
import { LanguageSheet } from './LanguageSheet';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export function PreferenceRows(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  const [openSheet, setOpenSheet] = useState<'language' | 'theme'>();

  return (
    <>
      <Group>
        <ListRow
          icon="web"
          title={t('profile.language')}
          value={t(`profile.languages.${preferences.language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="theme-light-dark"
          title={t('profile.theme')}
          value={t(`profile.themes.${preferences.theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
      </Group>
      <LanguageSheet isOpen={openSheet === 'language'} onClose={() => setOpenSheet(undefined)} />
      <ChoiceSheet
        isOpen={openSheet === 'theme'}
        onClose={() => setOpenSheet(undefined)}
        title={t('profile.theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => dispatch(preferencesChanged({ theme }))}
      />
    </>
  );
}
