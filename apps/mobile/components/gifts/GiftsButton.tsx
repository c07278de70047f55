import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { IconButton } from '../ui';

export function GiftsButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="gift-outline"
      accessibilityLabel={t('gifts.title')}
      onPress={() => router.navigate('/gifts')}
    />
  );
}
