import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Group, ListRow } from '../ui';
import { useGifts } from './useGifts';

export function PendingGiftsLink(): ReactNode {
  const { t } = useTranslation();
  const count = useGifts().received.filter(({ status }) => status === 'sent').length;
  if (count === 0) return null;

  return (
    <Group>
      <ListRow
        icon="gift-outline"
        color="accent"
        title={t('gifts.waiting', { count })}
        onPress={() => router.navigate('/gifts')}
      />
    </Group>
  );
}
