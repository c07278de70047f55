import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsStaff, useTranslation } from '../../hooks';
import { Group, ListRow } from '../ui';

/** Links to the staff screens, on Home and on Profile. */
export function StaffEntries(): ReactNode {
  const { t } = useTranslation();
  if (!useIsStaff()) return null;
  return (
    <Group>
      <ListRow
        icon="qrcode-scan"
        title={t('door.title')}
        subtitle={t('door.entryHint')}
        onPress={() => router.navigate('/door')}
      />
      <ListRow
        icon="cash-register"
        title={t('charge.title')}
        subtitle={t('charge.entryHint')}
        onPress={() => router.navigate('/charge')}
      />
    </Group>
  );
}
