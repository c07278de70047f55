import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector, useTranslation } from '../../hooks';
import { Button, ButtonRow } from '../ui';

export function DoorFooter(): ReactNode {
  const { t } = useTranslation();
  const conflictCount = useAppSelector((state) => state.door.conflictCount);

  return (
    <ButtonRow>
      <Button
        label={t('door.lookup.entry')}
        icon="account-search-outline"
        variant="onMedia"
        size="compact"
        onPress={() => router.navigate('/door-lookup')}
      />
      {conflictCount > 0 && (
        <Button
          label={t('door.conflicts.entry', { count: conflictCount })}
          icon="alert-outline"
          size="compact"
          onPress={() => router.navigate('/door-conflicts')}
        />
      )}
    </ButtonRow>
  );
}
